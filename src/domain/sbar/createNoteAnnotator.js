import memoize from 'lodash/memoize.js';

import { annotateNote } from '../vitals/parser/annotateNote.js';

/**
 * Returns `getNoteAnnotation(note)`, which annotates each Note object once. Create one for each
 * report, so that the cached text is released with it.
 */
export function createNoteAnnotator() {
  return memoize((note) => annotateNote(note.text));
}
