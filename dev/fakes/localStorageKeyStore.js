const ITEM_NAME = 'previewEncryptionKey';

/** The browser preview's key store. The key is stored beside the rows, so it protects nothing. */
export const localStorageKeyStore = {
  readKey: async () => localStorage.getItem(ITEM_NAME),
  writeKey: async (key) => localStorage.setItem(ITEM_NAME, key),
};
