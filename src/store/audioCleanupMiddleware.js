import { selectReferencedAudioUris } from './selectors/dictationSelectors.js';
import { deleteUnreferencedAudio } from './thunks/audioThunks.js';

/** Deletes audio after any action that transcribes or deletes a note that had some. */
export function audioCleanupMiddleware({ dispatch, getState }) {
  return (next) => (action) => {
    const previousCount = selectReferencedAudioUris(getState()).length;
    const result = next(action);
    if (selectReferencedAudioUris(getState()).length < previousCount)
      dispatch(deleteUnreferencedAudio());
    return result;
  };
}
