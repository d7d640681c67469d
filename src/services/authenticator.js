import * as LocalAuthentication from 'expo-local-authentication';
import { Platform } from 'react-native';

async function hasScreenLock() {
  try {
    const securityLevel = await LocalAuthentication.getEnrolledLevelAsync();
    return securityLevel !== LocalAuthentication.SecurityLevel.NONE;
  } catch {
    // False would unlock the app without a prompt.
    return true;
  }
}

async function authenticateUser(promptMessage) {
  try {
    // Android never settles a prompt that starts while the activity is stopped, and the module
    // refuses every later prompt until that one is cancelled.
    if (Platform.OS === 'android') await LocalAuthentication.cancelAuthenticate();
    return (await LocalAuthentication.authenticateAsync({ promptMessage })).success;
  } catch {
    return false;
  }
}

/** The phone's own face, fingerprint or passcode check. Neither function rejects. */
export const authenticator = { hasScreenLock, authenticateUser };
