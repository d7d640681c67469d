import difference from 'lodash/difference.js';

import {
  selectActiveAudioUris,
  selectArchivedAudioUris,
  selectArchiveIds,
  selectReferencedAudioUris,
} from './selectors/storageSelectors.js';
import { writeFailureChanged } from './slices/storageSlice.js';
import { deleteArchives, deleteUnreferencedAudio, retryCleanup } from './thunks/cleanupThunks.js';

function listRemovedValues(selectValues, previousState, state) {
  const previousValues = selectValues(previousState);
  const values = selectValues(state);
  return values === previousValues ? [] : difference(previousValues, values);
}

function hasRemovedAudio(previousState, state) {
  const hasRemovedValues = (selectValues) =>
    listRemovedValues(selectValues, previousState, state).length > 0;
  // The full list grows with each past shift, so it is compared only when one of its parts shrank.
  return (
    [selectActiveAudioUris, selectArchivedAudioUris].some(hasRemovedValues) &&
    hasRemovedValues(selectReferencedAudioUris)
  );
}

/** Deletes the audio and archive rows that an action leaves unreferenced. */
export function cleanupMiddleware({ dispatch, getState }) {
  return (next) => (action) => {
    const previousState = getState();
    const result = next(action);
    const archiveIds = listRemovedValues(selectArchiveIds, previousState, getState());
    if (hasRemovedAudio(previousState, getState())) dispatch(deleteUnreferencedAudio());
    if (archiveIds.length > 0) dispatch(deleteArchives(archiveIds));
    const hasWriteRecovered = writeFailureChanged.match(action) && !action.payload;
    if (hasWriteRecovered) dispatch(retryCleanup());
    return result;
  };
}
