import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR_INTENSITY = 1;

/** On Android the only way is FLAG_SECURE, which also blocks screenshots. */
export function hideFromAppSwitcher() {
  return Platform.OS === 'ios'
    ? ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR_INTENSITY)
    : ScreenCapture.preventScreenCaptureAsync();
}
