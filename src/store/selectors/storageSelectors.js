import { createSelector } from '@reduxjs/toolkit';

import { listAudioUris } from '../../domain/notes/voiceNotes.js';
import { selectActiveNotes } from './dictationSelectors.js';
import { selectPastShifts } from './shiftSelectors.js';

export const selectLoadStatus = (state) => state.storage.loadStatus;

export const selectArchiveIds = createSelector([selectPastShifts], (shifts) =>
  shifts.map(({ archiveId }) => archiveId),
);

const selectArchivedAudioUris = createSelector([selectPastShifts], (shifts) =>
  shifts.flatMap(({ audioUris }) => audioUris),
);

export const selectReferencedAudioUris = createSelector(
  [selectActiveNotes, selectArchivedAudioUris],
  (notes, archivedUris) => [...listAudioUris(notes), ...archivedUris],
);
