import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEFAULT_API_PORT = 8787;

/** Returns EXPO_PUBLIC_API_URL, or else the backend's URL on the host that served the bundle. */
export function getApiUrl() {
  const port = process.env.EXPO_PUBLIC_API_PORT || DEFAULT_API_PORT;
  return process.env.EXPO_PUBLIC_API_URL || `http://${getBundlerHostname()}:${port}`;
}

function getBundlerHostname() {
  if (Platform.OS === 'web') return window.location.hostname;
  return new URL(`http://${Constants.expoConfig.hostUri}`).hostname;
}
