import isEqual from 'lodash/isEqual.js';
import omit from 'lodash/omit.js';
import { KEY_PREFIX, persistReducer, persistStore } from 'redux-persist';

import { selectHasWriteFailure } from '../selectors/storageSelectors.js';
import { writeFailureChanged } from '../slices/storageSlice.js';
import { createWriteQueue } from './createWriteQueue.js';
import { readStoredData } from './readStoredData.js';
import { MAX_SLICE_ROW_LENGTH } from './sizeLimits.js';

/**
 * Keeps slices in `rowStorage`, one row for each, written in the order of `sliceKeys`.
 *
 * redux-persist writes the initial state over a row that it fails to read. So `loadState` reads
 * every row first and starts redux-persist only when all reads succeed; after a failure nothing
 * can be written, and `loadState` can be called again.
 */
export function createPersistence(services, sliceKeys) {
  const { rowStorage, encryption } = services;
  const { enqueueTask, requestWrite, flushChanges } = createWriteQueue({
    hasChanges: () => isWritable && listChangedSlices().length > 0,
    writeChanges,
  });
  let store = null;
  let isWritable = false;
  // What each slice's row is known to hold.
  let storedStates = {};

  // redux-persist passes each slice to `setItem` on its own timer, so an ended shift could be
  // cleared before it is listed. A write therefore takes all slices from one state of the store.
  function listChangedSlices() {
    return sliceKeys
      .map((sliceKey) => [sliceKey, omit(store.getState()[sliceKey], '_persist')])
      .filter(([sliceKey, state]) => !isEqual(state, storedStates[sliceKey]));
  }

  async function writeChanges() {
    if (!isWritable) return false;
    let hasFailed = false;
    try {
      for (const [sliceKey, state] of listChangedSlices()) {
        // A rejected write can leave either value in the row.
        delete storedStates[sliceKey];
        await rowStorage.writeRow(KEY_PREFIX + sliceKey, state, MAX_SLICE_ROW_LENGTH);
        storedStates[sliceKey] = state;
      }
    } catch {
      hasFailed = true;
    }
    if (hasFailed !== selectHasWriteFailure(store.getState())) {
      store.dispatch(writeFailureChanged(hasFailed));
    }
    return !hasFailed;
  }

  function persistSlice(key, reducer) {
    const config = {
      key,
      storage: { setItem: async () => requestWrite() },
      serialize: false,
      timeout: 0,
      getStoredState: async () => storedStates[key],
    };
    return persistReducer(config, reducer);
  }

  /** Resolves to the ids of the stored archives. Only the first success fills `targetStore`. */
  async function loadState(targetStore) {
    const { sliceStates, archiveIds } = await readStoredData(services, sliceKeys);
    storedStates = sliceStates;
    if (!store) {
      store = targetStore;
      await new Promise((resolve) => persistStore(store, null, resolve));
    }
    isWritable = true;
    return archiveIds;
  }

  /** Makes all data undecryptable, and blocks writes until `loadState` has deleted it. */
  async function revokeKey() {
    await encryption.revokeKey();
    isWritable = false;
    storedStates = {};
  }

  return {
    persistSlice,
    enqueueTask,
    flushChanges,
    loadState: (targetStore) => enqueueTask(() => loadState(targetStore)),
    revokeKey: () => enqueueTask(revokeKey),
    /** Undefined before the slice's first write, and after a failed one. */
    getStoredState: (sliceKey) => storedStates[sliceKey],
  };
}
