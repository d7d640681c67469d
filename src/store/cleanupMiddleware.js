import difference from 'lodash/difference.js';

import { selectArchiveIds, selectReferencedAudioUris } from './selectors/storageSelectors.js';
import { writeFailureChanged } from './slices/storageSlice.js';
import { deleteArchives, deleteUnreferencedAudio, retryCleanup } from './thunks/cleanupThunks.js';

function listRemovedValues(selectValues, previousState, state) {
  const previousValues = selectValues(previousState);
  const values = selectValues(state);
  return values === previousValues ? [] : difference(previousValues, values);
}

/** Deletes the audio and archive rows that an action leaves unreferenced. */
export function cleanupMiddleware({ dispatch, getState }) {
  return (next) => (action) => {
    const previousState = getState();
    const result = next(action);
    const audioUris = listRemovedValues(selectReferencedAudioUris, previousState, getState());
    const archiveIds = listRemovedValues(selectArchiveIds, previousState, getState());
    if (audioUris.length > 0) dispatch(deleteUnreferencedAudio());
    if (archiveIds.length > 0) dispatch(deleteArchives(archiveIds));
    const hasWriteRecovered = writeFailureChanged.match(action) && !action.payload;
    if (hasWriteRecovered) dispatch(retryCleanup());
    return result;
  };
}
