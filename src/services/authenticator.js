import * as LocalAuthentication from 'expo-local-authentication';

/** The phone's own face, fingerprint or passcode check. */
export const authenticator = {
  async hasScreenLock() {
    return (
      (await LocalAuthentication.getEnrolledLevelAsync()) !== LocalAuthentication.SecurityLevel.NONE
    );
  },
  async authenticateUser(promptMessage) {
    return (await LocalAuthentication.authenticateAsync({ promptMessage })).success;
  },
};
