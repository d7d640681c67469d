import difference from 'lodash/difference.js';

import { selectReferencedAudioUris } from '../selectors/storageSelectors.js';

/** Deletes each recording that no note refers to, once the state without it is stored. */
export function deleteUnreferencedAudio() {
  return async (dispatch, getState, { audioStore, flushPersistedState }) => {
    try {
      const storedUris = await audioStore.listAudioUris();
      const unreferencedUris = difference(storedUris, selectReferencedAudioUris(getState()));
      if (unreferencedUris.length === 0 || !(await flushPersistedState())) return;
      await Promise.all(unreferencedUris.map((audioUri) => audioStore.deleteRecording(audioUri)));
    } catch {
      // The next start runs this again.
    }
  };
}

/** Deletes archive rows, once the list of shifts without them is stored. */
export function deleteArchives(archiveIds) {
  return async (dispatch, getState, { shiftArchive, flushPersistedState }) => {
    archiveIds.forEach((archiveId) => shiftArchive.discardRecords(archiveId));
    await flushPersistedState();
    await shiftArchive.deleteDiscardedRecords();
  };
}

/** Repeats the deletions that a failed write postponed. */
export function retryCleanup() {
  return async (dispatch, getState, { shiftArchive }) => {
    await shiftArchive.deleteDiscardedRecords();
    await dispatch(deleteUnreferencedAudio());
  };
}
