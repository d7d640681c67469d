import { selectLoadStatus } from '../selectors/storageSelectors.js';
import { loadStatusChanged } from '../slices/storageSlice.js';
import { deleteUnreferencedAudio } from './audioThunks.js';
import { recoverInterruptedNotes } from './dictationThunks.js';

export function loadStoredData() {
  return async (dispatch, getState, { loadPersistedState, audioPlayer }) => {
    if (['loading', 'loaded'].includes(selectLoadStatus(getState()))) return;
    dispatch(loadStatusChanged('loading'));
    try {
      await loadPersistedState();
    } catch {
      dispatch(loadStatusChanged('failed'));
      return;
    }
    await dispatch(recoverInterruptedNotes());
    dispatch(loadStatusChanged('loaded'));
    // Stopping deletes a playback file that a killed app left in the cache.
    audioPlayer.stop();
    await dispatch(deleteUnreferencedAudio());
  };
}

export function flushStoredData() {
  return (dispatch, getState, { flushPersistedState }) => flushPersistedState();
}
