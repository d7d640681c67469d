import isEqual from 'lodash/isEqual.js';
import omit from 'lodash/omit.js';
import { KEY_PREFIX, persistReducer, persistStore } from 'redux-persist';

import { selectHasWriteFailure } from '../selectors/storageSelectors.js';
import { writeFailureChanged } from '../slices/storageSlice.js';
import { createWriteQueue } from './createWriteQueue.js';
import { readStoredData } from './readStoredData.js';
import { MAX_ARCHIVE_ROW_LENGTH, MAX_SLICE_ROW_LENGTH } from './sizeLimits.js';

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
    hasChanges: () => isWritable && listChangedSlices(store.getState()).length > 0,
    writeChanges,
  });
  const sliceReducers = {};
  let store = null;
  let isWritable = false;
  // What each slice's row is known to hold.
  let storedStates = {};

  function isFileBacked(sliceKey) {
    return rowStorage.isFileBacked(KEY_PREFIX + sliceKey);
  }

  // redux-persist passes each slice to `setItem` on its own timer, so an ended shift could be
  // cleared before it is listed. A write therefore takes all slices from one state of the store.
  // An unpadded row counts as changed, so the first write after loading moves it to a file.
  function listChangedSlices(rootState) {
    return sliceKeys
      .map((sliceKey) => [sliceKey, omit(rootState[sliceKey], '_persist')])
      .filter(
        ([sliceKey, state]) => !isEqual(state, storedStates[sliceKey]) || !isFileBacked(sliceKey),
      );
  }

  /** Writes `[sliceKey, state]` pairs until one fails. Resolves to whether all are stored. */
  async function writeSlices(slices, maxLength) {
    try {
      for (const [sliceKey, state] of slices) {
        // Replacing a file is atomic. Any other rejected write can leave either value in the row.
        if (!isFileBacked(sliceKey)) delete storedStates[sliceKey];
        await rowStorage.writeRow(KEY_PREFIX + sliceKey, state, maxLength);
        storedStates[sliceKey] = state;
      }
      return true;
    } catch {
      return false;
    }
  }

  async function writeChanges() {
    if (!isWritable) return false;
    const hasFailed = !(await writeSlices(
      listChangedSlices(store.getState()),
      MAX_SLICE_ROW_LENGTH,
    ));
    if (hasFailed !== selectHasWriteFailure(store.getState())) {
      store.dispatch(writeFailureChanged(hasFailed));
    }
    return !hasFailed;
  }

  async function writeAndDispatchActions({ sliceKey, actions, isApplicable }) {
    const rootState = store.getState();
    if (!isWritable || !isApplicable(rootState)) return false;
    const nextState = actions.reduce(
      sliceReducers[sliceKey],
      omit(rootState[sliceKey], '_persist'),
    );
    // The active row must not be written before the list. Other rows are left out: in a full
    // database they are unwritable until this change is stored.
    const slices = listChangedSlices({ ...rootState, [sliceKey]: nextState }).filter(
      ([changedKey]) => changedKey === sliceKey || changedKey === 'pastShifts',
    );
    // The higher limit lets a deletion bring an oversized shift down to a size that can be ended.
    const isStored = await writeSlices(slices, MAX_ARCHIVE_ROW_LENGTH);
    if (!isStored || !isApplicable(store.getState())) return false;
    actions.forEach((action) => store.dispatch(action));
    return true;
  }

  /**
   * Dispatches `actions` only after the row of `sliceKey` holds their result, and only if
   * `isApplicable(rootState)` is true before and after that write. Resolves to whether it did.
   */
  async function commitActions({ sliceKey, actions, isApplicable = () => true }) {
    const isCommitted = await enqueueTask(() =>
      writeAndDispatchActions({ sliceKey, actions, isApplicable }),
    );
    // Writes the later rows, or rolls back the row of `sliceKey`.
    flushChanges();
    return isCommitted;
  }

  function persistSlice(key, reducer) {
    sliceReducers[key] = reducer;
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
    commitActions,
    areSlicesFileBacked: () => sliceKeys.every(isFileBacked),
    loadState: (targetStore) => enqueueTask(() => loadState(targetStore)),
    revokeKey: () => enqueueTask(revokeKey),
    /** Undefined while the content of the slice's row is unknown. */
    getStoredState: (sliceKey) => storedStates[sliceKey],
  };
}
