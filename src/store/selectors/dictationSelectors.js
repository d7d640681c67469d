import { createSelector } from '@reduxjs/toolkit';

export const selectDictation = (state) => state.dictation;

export const selectActiveNotes = createSelector(
  [(state) => state.activeShift.notes],
  (notesByPatientId) => Object.values(notesByPatientId).flat(),
);

/** Searches every patient, because a note can be moved while its transcript is outstanding. */
export function selectActiveNote(state, noteId) {
  return selectActiveNotes(state).find(({ id }) => id === noteId);
}
