import { sortOldestFirst } from '../time/sortByTime.js';

/** Returns the notes that have text, oldest first. An untranscribed voice note has none. */
export function listNotesWithText(notes) {
  const notesWithText = notes.filter((note) => note.text.trim() !== '');
  return sortOldestFirst(notesWithText, 'createdAt');
}
