import sortBy from 'lodash/sortBy.js';

/** Writes rows to `storage` one at a time. A row's latest value wins, and stays queued until it is written. */
export function createWriteQueue(storage, keyOrder) {
  const pendingValues = new Map();
  let lastFlush = Promise.resolve(true);

  async function writePendingValues() {
    for (const [key, value] of sortBy([...pendingValues], ([rowKey]) => keyOrder.indexOf(rowKey))) {
      try {
        await storage.setItem(key, value);
      } catch {
        return false;
      }
      if (pendingValues.get(key) === value) pendingValues.delete(key);
    }
    return true;
  }

  /** Resolves to whether every value queued so far is stored. */
  function flush() {
    lastFlush = lastFlush.then(writePendingValues);
    return lastFlush;
  }

  async function setItem(key, value) {
    pendingValues.set(key, value);
    await flush();
  }

  return { setItem, flush };
}
