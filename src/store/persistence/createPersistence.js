import { getStoredState, KEY_PREFIX, persistReducer, persistStore } from 'redux-persist';

import { createWriteQueue } from './createWriteQueue.js';

const STORAGE_VERSION = 1;

/**
 * Keeps slices in `storage`, one row for each.
 *
 * redux-persist writes the initial state over a row that it fails to read. So `load` reads every
 * row first and starts redux-persist only when all reads succeed; after a failure nothing can be
 * written, and `load` can be called again.
 */
export function createPersistence(storage, sliceKeys) {
  const writeQueue = createWriteQueue(
    storage,
    sliceKeys.map((key) => KEY_PREFIX + key),
  );
  const storedStates = new Map();
  const unreadableKeys = new Set();
  let persistor = null;

  function persistSlice(key, reducer) {
    storedStates.set(key, undefined);
    const config = {
      key,
      storage: writeQueue,
      version: STORAGE_VERSION,
      timeout: 0,
      getStoredState: async () => storedStates.get(key),
    };
    return persistReducer(config, reducer);
  }

  // After a failed read, iOS reports the row as absent until the app restarts.
  async function readRow(key) {
    const hasFailedBefore = unreadableKeys.has(key);
    unreadableKeys.add(key);
    const state = await getStoredState({ key, storage });
    if (!state && hasFailedBefore) throw new Error(`Row "${key}" is absent after a failed read`);
    unreadableKeys.delete(key);
    return state;
  }

  async function load(store) {
    for (const key of storedStates.keys()) {
      storedStates.set(key, await readRow(key));
    }
    await new Promise((resolve) => {
      persistor = persistStore(store, null, resolve);
    });
  }

  /** Resolves to whether the current state is stored. */
  async function flush() {
    if (!persistor) return false;
    await persistor.flush();
    return writeQueue.flush();
  }

  return { persistSlice, load, flush };
}
