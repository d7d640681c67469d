import { listNotesWithText } from '../notes/listNotesWithText.js';

/** Returns whether the record has the note or vitals entry that a report requires. */
export function hasLoggedEntries({ notes, vitals }) {
  return vitals.length > 0 || listNotesWithText(notes).length > 0;
}
