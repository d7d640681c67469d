import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import isObject from 'lodash/isObject.js';
import sumBy from 'lodash/sumBy.js';

import { listAudioUris } from '../../domain/notes/voiceNotes.js';
import { FULL_SHIFT_BYTE_LENGTH } from '../persistence/sizeLimits.js';
import { selectActiveNotes } from './dictationSelectors.js';
import { selectPastShifts } from './shiftSelectors.js';

export const selectLoadStatus = (state) => state.storage.loadStatus;

/**
 * `unreadable`, `corrupt`, `missingKey`, `migrationFailed`, `newerVersion` or `deletionFailed`,
 * from a failed load until a load succeeds. Otherwise null.
 */
export const selectLoadFailureReason = (state) => state.storage.loadFailureReason;

/** True from a failed write until the whole state is stored. */
export const selectHasWriteFailure = (state) => state.storage.hasWriteFailure;

// Memoised by entity, so a keystroke measures only the entity that it changed.
const getEntityByteLength = weakMapMemoize(
  (entity) => new TextEncoder().encode(JSON.stringify(entity)).length,
);

export const selectIsShiftFull = createSelector([(state) => state.activeShift], (records) => {
  const entities = Object.values(records)
    .flatMap((slice) => Object.values(slice ?? {}).flat())
    .filter(isObject);
  return sumBy(entities, getEntityByteLength) >= FULL_SHIFT_BYTE_LENGTH;
});

export const selectArchiveIds = createSelector([selectPastShifts], (shifts) =>
  shifts.map(({ archiveId }) => archiveId),
);

export const selectActiveAudioUris = createSelector([selectActiveNotes], listAudioUris);

export const selectArchivedAudioUris = createSelector([selectPastShifts], (shifts) =>
  shifts.flatMap(({ audioUris }) => audioUris),
);

export const selectReferencedAudioUris = createSelector(
  [selectActiveAudioUris, selectArchivedAudioUris],
  (activeUris, archivedUris) => [...activeUris, ...archivedUris],
);
