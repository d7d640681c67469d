import difference from 'lodash/difference.js';

import { LoadError } from '../persistence/LoadError.js';
import { selectPatientRecord } from '../selectors/patientSelectors.js';
import {
  selectActiveShift,
  selectDeletedShiftIds,
  selectPastShifts,
} from '../selectors/shiftSelectors.js';
import {
  selectArchiveIds,
  selectLoadStatus,
  selectReferencedAudioUris,
} from '../selectors/storageSelectors.js';
import { deletedShiftIdsPruned } from '../slices/pastShiftsSlice.js';
import { activeShiftCleared } from '../slices/shiftSlice.js';
import { allDataDeleted, loadFailed, loadStarted, loadSucceeded } from '../slices/storageSlice.js';
import { deleteArchives, deleteUnreferencedAudio } from './cleanupThunks.js';
import { recoverInterruptedNotes, stopDictation } from './dictationThunks.js';

/** An app stopped between the two writes of ending a shift still has it in the active row. */
function finishInterruptedShiftEnd() {
  return (dispatch, getState) => {
    const activeShiftId = selectActiveShift(getState())?.id;
    const isEnded = selectPastShifts(getState()).some(({ id }) => id === activeShiftId);
    const isDeleted = selectDeletedShiftIds(getState()).includes(activeShiftId);
    if (isEnded || isDeleted) dispatch(activeShiftCleared());
    dispatch(deletedShiftIdsPruned(activeShiftId));
  };
}

/** Loads the state and repairs what a stopped app left. Resolves to whether it loaded. */
function restoreState() {
  return async (dispatch, getState, { loadPersistedState, audioPlayer }) => {
    let storedArchiveIds;
    try {
      storedArchiveIds = await loadPersistedState();
    } catch (error) {
      dispatch(loadFailed(error instanceof LoadError ? error.reason : 'unreadable'));
      return false;
    }
    const orphanArchiveIds = difference(storedArchiveIds, selectArchiveIds(getState()));
    dispatch(finishInterruptedShiftEnd());
    await dispatch(recoverInterruptedNotes());
    dispatch(loadSucceeded());
    // Stopping deletes a playback file that a killed app left in the cache.
    audioPlayer.stop();
    await dispatch(deleteArchives(orphanArchiveIds));
    await dispatch(deleteUnreferencedAudio());
    return true;
  };
}

export function loadStoredData() {
  return async (dispatch, getState) => {
    if (['loading', 'loaded'].includes(selectLoadStatus(getState()))) return;
    dispatch(loadStarted());
    await dispatch(restoreState());
  };
}

export function flushStoredData() {
  return (dispatch, getState, { flushPersistedState }) => flushPersistedState();
}

/**
 * Deletes every row, audio file and the key, and leaves a loaded fresh install. Resolves to whether
 * it succeeded. Revoking the key is the commit point: a failure or stop before it changes nothing,
 * and after it every load continues the deletion.
 */
export function deleteAllData() {
  return async (dispatch, getState, { revokeStorageKey, audioStore }) => {
    try {
      await revokeStorageKey();
    } catch {
      return false;
    }
    const audioUris = selectReferencedAudioUris(getState());
    dispatch(stopDictation());
    dispatch(allDataDeleted());
    // The selector holds its last record in memory until it is called again.
    selectPatientRecord(getState(), null);
    // Loading deletes only the recordings on disk, which omits one that has yet to write a segment.
    await Promise.allSettled(audioUris.map((audioUri) => audioStore.deleteRecording(audioUri)));
    return dispatch(restoreState());
  };
}
