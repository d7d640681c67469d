import { analyzeNote, getUrgencyToggleChanges } from '../../domain/notes/analyzeNote.js';
import { buildNewNoteFields, buildNoteWithVitals } from '../../domain/notes/buildNote.js';
import { mergeNoteDrafts } from '../../domain/notes/mergeNoteDrafts.js';
import { getNoteDraft } from '../../domain/notes/noteDraft.js';
import { selectActiveNote } from '../selectors/dictationSelectors.js';
import { selectNoteDraft } from '../selectors/patientSelectors.js';
import { noteDraftChanged, noteDraftCleared } from '../slices/noteDraftsSlice.js';
import { noteDeleted, noteSaved } from '../slices/notesSlice.js';

/** Stores a new or changed note with the vitals in its text. Returns `{ note, analysis }`. */
export function saveNote(fields) {
  return (dispatch, getState, { createId }) => {
    const { note, vitals, analysis } = buildNoteWithVitals(fields, createId);
    dispatch(noteSaved({ note, vitals }));
    return { note, analysis };
  };
}

export function addNote(fields) {
  return (dispatch, getState, { createId }) =>
    dispatch(saveNote(buildNewNoteFields(fields, { createId, now: new Date() })));
}

/**
 * Applies `changes` to the stored note, which a transcript may have changed since the caller read
 * it. Does nothing when the note was deleted or its shift has ended.
 */
export function updateNote({ id }, changes) {
  return (dispatch, getState) => {
    const storedNote = selectActiveNote(getState(), id);
    if (!storedNote) return undefined;
    return dispatch(saveNote({ ...storedNote, ...changes, updatedAt: new Date().toISOString() }));
  };
}

/** Undoes `updateNote`, unless a transcript has changed the text since. */
export function revertNoteEdit(editedNote, previousNote) {
  return (dispatch, getState) => {
    if (selectActiveNote(getState(), editedNote.id)?.text !== editedNote.text) return;
    const { createdAt } = previousNote;
    dispatch(updateNote(editedNote, { ...getNoteDraft(previousNote), createdAt }));
  };
}

export function toggleNoteUrgency(note) {
  return updateNote(note, getUrgencyToggleChanges(analyzeNote(note)));
}

export function moveNote(note, patientId) {
  return (dispatch) => {
    const result = dispatch(updateNote(note, { patientId }));
    dispatch(noteDeleted(note));
    return result;
  };
}

export function sendNoteDraft(patientId) {
  return (dispatch, getState) => {
    const result = dispatch(addNote({ ...selectNoteDraft(getState(), patientId), patientId }));
    dispatch(noteDraftCleared(patientId));
    return result;
  };
}

/** Undoes `sendNoteDraft`. Text typed since then stays, after the note's text. */
export function revertNoteToDraft(note) {
  return (dispatch, getState) => {
    // The Undo toast can outlive the note's patient or shift.
    if (!selectActiveNote(getState(), note.id)) return;
    const { patientId } = note;
    const draft = mergeNoteDrafts(getNoteDraft(note), selectNoteDraft(getState(), patientId));
    dispatch(noteDraftChanged({ patientId, draft }));
    dispatch(noteDeleted(note));
  };
}
