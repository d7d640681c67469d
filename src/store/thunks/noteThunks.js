import { analyzeNote } from '../../domain/notes/analyzeNote.js';
import { groupReadingsIntoEntries } from '../../domain/vitals/vitalEntries.js';
import { selectNoteDraft } from '../selectors/patientSelectors.js';
import { noteDraftCleared } from '../slices/noteDraftsSlice.js';
import { noteSaved } from '../slices/notesSlice.js';

/** Saves a new note with the vitals in its text. Returns `{ note, analysis }`. */
export function addNote(fields) {
  return (dispatch, getState, { createId }) => {
    const savedAt = new Date().toISOString();
    const analysis = analyzeNote(fields);
    const note = {
      id: createId(),
      source: 'typed',
      audioUri: null,
      transcriptStatus: 'done',
      createdAt: savedAt,
      updatedAt: savedAt,
      ...fields,
      isUrgent: analysis.isUrgent,
      urgentReason: analysis.urgentReason,
    };
    const vitals = groupReadingsIntoEntries(analysis.readings, note.createdAt).map((entry) => ({
      ...entry,
      id: createId(),
      patientId: note.patientId,
      noteId: note.id,
    }));
    dispatch(noteSaved({ note, vitals }));
    return { note, analysis };
  };
}

export function sendNoteDraft(patientId) {
  return (dispatch, getState) => {
    const draft = selectNoteDraft(getState(), patientId);
    const result = dispatch(addNote({ ...draft, patientId, text: draft.text.trim() }));
    dispatch(noteDraftCleared(patientId));
    return result;
  };
}
