import { annotateNote } from '../vitals/parser/annotateNote.js';

// Notes are immutable, so an edit is a new key, and an annotation is released with its note.
const annotationsByNote = new WeakMap();

/** Returns the annotation of `note.text`, memoised by Note object. Callers must not mutate it. */
export function getNoteAnnotation(note) {
  if (!annotationsByNote.has(note)) annotationsByNote.set(note, annotateNote(note.text));
  return annotationsByNote.get(note);
}
