const INLINE_VALUE_THRESHOLD = 1024;

/**
 * Models AsyncStorage 2.2.0 on iOS (RNCAsyncStorage.mm) without its cache, which the system can
 * empty at any time. The manifest maps a key to its value, or to null when the value is in a file.
 * Add `readFile`, `writeFile` or `writeManifest` to `failingOperations` to make that operation fail.
 */
export function createIosStorage() {
  const failingOperations = new Set();
  const files = new Map();
  let storedManifest = new Map();
  let manifest = new Map();

  function throwIfFailing(operation) {
    if (failingOperations.has(operation)) throw new Error(`Injected failure of ${operation}`);
  }

  function writeManifest() {
    throwIfFailing('writeManifest');
    storedManifest = new Map(manifest);
  }

  function hasFile(key) {
    return manifest.get(key) === null;
  }

  const storage = {
    async getItem(key) {
      if (!hasFile(key)) return manifest.get(key) ?? null;
      if (failingOperations.has('readFile') || !files.has(key)) manifest.delete(key);
      throwIfFailing('readFile');
      return files.get(key) ?? null;
    },
    async setItem(key, value) {
      if (value.length <= INLINE_VALUE_THRESHOLD) {
        if (hasFile(key)) files.delete(key);
        manifest.set(key, value);
        writeManifest();
        return;
      }
      throwIfFailing('writeFile');
      files.set(key, value);
      if (hasFile(key)) return;
      manifest.set(key, null);
      writeManifest();
    },
    async removeItem(key) {
      if (hasFile(key)) files.delete(key);
      if (manifest.delete(key)) writeManifest();
    },
    async getAllKeys() {
      return [...manifest.keys()];
    },
    async clear() {
      [manifest, storedManifest, files].forEach((entries) => entries.clear());
    },
  };

  /** Discards the manifest in memory, as a new process does. */
  function reloadManifest() {
    manifest = new Map(storedManifest);
  }

  return { storage, failingOperations, reloadManifest };
}
