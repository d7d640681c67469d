import difference from 'lodash/difference.js';

import { MAX_INLINE_ROW_LENGTH } from './sizeLimits.js';

const MANIFEST_WRITE_TRIGGER_KEY = 'manifestWriteTrigger';

/**
 * Wraps AsyncStorage so that a failed read or write cannot drop a row from its iOS manifest.
 * Calls must not overlap, and each written value must exceed `MAX_INLINE_ROW_LENGTH`.
 *
 * RNCAsyncStorage.mm removes a key from the manifest in memory when reading the key's file fails,
 * and only a restart restores it. Every write saves that manifest, except one that replaces a file.
 * So while a key is missing, only files are replaced, and adding or removing a row rejects.
 */
export function createGuardedStorage(storage) {
  const expectedKeys = new Set();
  const fileBackedKeys = new Set();
  let hasUnsavedManifest = false;

  async function getAllKeys() {
    const keys = await storage.getAllKeys();
    keys.forEach((key) => expectedKeys.add(key));
    return keys;
  }

  async function assertCompleteManifest() {
    const missingKeys = difference([...expectedKeys], await storage.getAllKeys());
    if (missingKeys.length > 0) {
      throw new Error(`Saving the manifest would drop the keys ${missingKeys.join(', ')}`);
    }
  }

  /** Resolves to null only for a key that was never listed, written or unreadable. */
  async function getItem(key) {
    const value = await storage.getItem(key).catch(() => {
      expectedKeys.add(key);
      return null;
    });
    if (value === null && expectedKeys.has(key)) throw new Error(`Key "${key}" is unreadable`);
    if (value?.length > MAX_INLINE_ROW_LENGTH) fileBackedKeys.add(key);
    return value;
  }

  async function addFileBackedItem(key, value) {
    await assertCompleteManifest();
    // After a failed manifest write, the retry would succeed by replacing a file that the stored
    // manifest does not list. Writing an inline value always saves the manifest.
    if (hasUnsavedManifest) await storage.setItem(MANIFEST_WRITE_TRIGGER_KEY, '1');
    hasUnsavedManifest = true;
    await storage.setItem(key, value);
    hasUnsavedManifest = false;
    expectedKeys.add(key);
    fileBackedKeys.add(key);
  }

  function setItem(key, value) {
    return fileBackedKeys.has(key) ? storage.setItem(key, value) : addFileBackedItem(key, value);
  }

  async function removeItem(key) {
    await assertCompleteManifest();
    // iOS removes the key from the manifest in memory even when the call rejects.
    expectedKeys.delete(key);
    fileBackedKeys.delete(key);
    await storage.removeItem(key);
  }

  // Unlike `removeItem`, this also deletes the files of keys that the manifest lacks.
  async function clear() {
    await storage.clear();
    expectedKeys.clear();
    fileBackedKeys.clear();
  }

  return {
    getAllKeys,
    getItem,
    setItem,
    removeItem,
    clear,
    isFileBacked: (key) => fileBackedKeys.has(key),
  };
}
