const CURSOR_WINDOW_BYTE_LENGTH = 2 * 1024 * 1024;

/**
 * Returns an in-memory implementation of AsyncStorage.
 * As on Android, an oversized row can be written but never read.
 */
export function createMemoryStorage() {
  const items = new Map();

  return {
    async getItem(key) {
      if (!items.has(key)) return null;
      if (new TextEncoder().encode(key + items.get(key)).length > CURSOR_WINDOW_BYTE_LENGTH) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return items.get(key);
    },
    async setItem(key, value) {
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
    async getAllKeys() {
      return [...items.keys()];
    },
    async clear() {
      items.clear();
    },
  };
}
