import * as SecureStore from 'expo-secure-store';

const ITEM_NAME = 'encryptionKey';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** `readKey` resolves to null when no key is stored, and rejects when the store is unavailable. */
export const keyStore = {
  readKey: () => SecureStore.getItemAsync(ITEM_NAME, OPTIONS),
  writeKey: (key) => SecureStore.setItemAsync(ITEM_NAME, key, OPTIONS),
};
