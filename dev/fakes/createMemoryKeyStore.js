export function createMemoryKeyStore(initialKey = null) {
  let storedKey = initialKey;

  return {
    readKey: async () => storedKey,
    async writeKey(key) {
      storedKey = key;
    },
  };
}
