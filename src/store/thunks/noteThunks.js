import { analyzeNote, getUrgencyToggleChanges } from '../../domain/notes/analyzeNote.js';
import { EMPTY_NOTE_DRAFT, getNoteDraft } from '../../domain/notes/noteDraft.js';
import { groupReadingsIntoEntries } from '../../domain/vitals/groupReadingsIntoEntries.js';
import { selectActiveNote } from '../selectors/dictationSelectors.js';
import { selectNoteDraft } from '../selectors/patientSelectors.js';
import { noteDraftChanged, noteDraftCleared } from '../slices/noteDraftsSlice.js';
import { noteDeleted, noteSaved } from '../slices/notesSlice.js';

/**
 * Stores a new or changed note, with its urgency and vitals derived again from its text.
 * An unconfirmed voice note (`isDraft`) changes no vitals. Returns `{ note, analysis }`.
 */
export function saveNote(fields) {
  return (dispatch, getState, { createId }) => {
    const text = fields.isDraft ? fields.text : fields.text.trim();
    const analysis = analyzeNote({ ...fields, text });
    const note = {
      ...fields,
      text,
      isUrgent: analysis.isUrgent,
      urgentReason: analysis.urgentReason,
    };
    const vitals = groupReadingsIntoEntries(analysis.parsedReadings, note.createdAt).map(
      (entry) => ({
        ...entry,
        id: createId(),
        patientId: note.patientId,
        noteId: note.id,
      }),
    );
    dispatch(noteSaved({ note, vitals: note.isDraft ? null : vitals }));
    return { note, analysis };
  };
}

export function addNote(fields) {
  return (dispatch, getState, { createId }) => {
    const savedAt = new Date().toISOString();
    return dispatch(
      saveNote({
        ...EMPTY_NOTE_DRAFT,
        id: createId(),
        source: 'typed',
        audioUri: null,
        transcriptStatus: 'done',
        createdAt: savedAt,
        updatedAt: savedAt,
        ...fields,
      }),
    );
  };
}

/** Applies `changes` to the stored note, which a transcript may have changed since the caller read it. */
export function updateNote({ id }, changes) {
  return (dispatch, getState) =>
    dispatch(
      saveNote({
        ...selectActiveNote(getState(), id),
        ...changes,
        updatedAt: new Date().toISOString(),
      }),
    );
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
    const { patientId } = note;
    const newerDraft = selectNoteDraft(getState(), patientId);
    const draft = {
      ...(newerDraft.text ? newerDraft : getNoteDraft(note)),
      text: `${note.text}\n${newerDraft.text}`.trim(),
      isMarkedUrgent: note.isMarkedUrgent || newerDraft.isMarkedUrgent,
    };
    dispatch(noteDraftChanged({ patientId, draft }));
    dispatch(noteDeleted(note));
  };
}
