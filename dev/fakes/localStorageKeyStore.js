export const PREVIEW_KEY_ITEM_NAME = 'previewEncryptionKey';

/** The browser preview's key store. The key is stored beside the rows, so it protects nothing. */
export const localStorageKeyStore = {
  readKey: async () => localStorage.getItem(PREVIEW_KEY_ITEM_NAME),
  writeKey: async (key) => localStorage.setItem(PREVIEW_KEY_ITEM_NAME, key),
};
