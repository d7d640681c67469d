/** Returns an in-memory implementation of AsyncStorage that starts with `initialItems`. */
export function createMemoryStorage(initialItems = {}) {
  const items = new Map(Object.entries(initialItems));

  return {
    async getItem(key) {
      return items.get(key) ?? null;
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
    async multiGet(keys) {
      return keys.map((key) => [key, items.get(key) ?? null]);
    },
    async multiSet(entries) {
      for (const [key, value] of entries) items.set(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) items.delete(key);
    },
    async clear() {
      items.clear();
    },
  };
}
