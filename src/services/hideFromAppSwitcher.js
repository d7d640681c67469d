import * as ScreenCapture from 'expo-screen-capture';
import uniqueId from 'lodash/uniqueId.js';
import { Platform } from 'react-native';

const FULL_BLUR_INTENSITY = 1;

/** Call on every mount of the app. On Android it sets FLAG_SECURE, which also blocks screenshots. */
export function hideFromAppSwitcher() {
  if (Platform.OS === 'ios') {
    return ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR_INTENSITY);
  }
  // A recreated activity has a new window without the flag, and the library ignores a repeated key.
  return ScreenCapture.preventScreenCaptureAsync(uniqueId('activity-'));
}
