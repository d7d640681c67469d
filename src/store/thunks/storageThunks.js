import { selectActiveShift, selectPastShifts } from '../selectors/shiftSelectors.js';
import { selectLoadStatus } from '../selectors/storageSelectors.js';
import { activeShiftCleared } from '../slices/shiftSlice.js';
import { allDataDeleted, loadFailed, loadStarted, loadSucceeded } from '../slices/storageSlice.js';
import { deleteUnreferencedAudio } from './cleanupThunks.js';
import { recoverInterruptedNotes } from './dictationThunks.js';

/** An app stopped between the two writes of ending a shift has it both listed and active. */
function finishInterruptedEnd() {
  return (dispatch, getState) => {
    const activeShiftId = selectActiveShift(getState())?.id;
    if (selectPastShifts(getState()).some(({ id }) => id === activeShiftId))
      dispatch(activeShiftCleared());
  };
}

export function loadStoredData() {
  return async (dispatch, getState, { loadPersistedState, audioPlayer }) => {
    if (['loading', 'loaded'].includes(selectLoadStatus(getState()))) return;
    dispatch(loadStarted());
    try {
      await loadPersistedState();
    } catch (error) {
      dispatch(loadFailed(error.reason ?? 'unreadable'));
      return;
    }
    dispatch(finishInterruptedEnd());
    await dispatch(recoverInterruptedNotes());
    dispatch(loadSucceeded());
    // Stopping deletes a playback file that a killed app left in the cache.
    audioPlayer.stop();
    await dispatch(deleteUnreferencedAudio());
  };
}

export function flushStoredData() {
  return (dispatch, getState, { flushPersistedState }) => flushPersistedState();
}

/** Resolves to whether all data was deleted. */
export function deleteAllData() {
  return (dispatch) => {
    dispatch(allDataDeleted());
    return dispatch(flushStoredData());
  };
}
