/** Returns an authenticator whose `mode` is "accepting", "rejecting" or "no passcode". */
export function createFakeAuthenticator({ mode = 'accepting' } = {}) {
  return {
    hasScreenLock: async () => mode !== 'no passcode',
    authenticateUser: async () => mode === 'accepting',
  };
}
