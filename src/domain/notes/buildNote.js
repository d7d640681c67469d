import { groupReadingsIntoEntries } from '../vitals/groupReadingsIntoEntries.js';
import { analyzeNote } from './analyzeNote.js';
import { EMPTY_NOTE_DRAFT } from './noteDraft.js';

/** Completes `fields` with the defaults of a note that is typed at `now`. */
export function buildNewNoteFields(fields, { createId, now }) {
  return {
    ...EMPTY_NOTE_DRAFT,
    id: createId(),
    source: 'typed',
    audioUri: null,
    transcriptStatus: 'done',
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    ...fields,
  };
}

/**
 * Returns `{ note, vitals, analysis }`, with urgency and vitals derived from `fields.text`.
 * `vitals` is null for an unconfirmed voice note (`isDraft`), which changes no vitals.
 */
export function buildNoteWithVitals(fields, createId) {
  const text = fields.isDraft ? fields.text : fields.text.trim();
  const analysis = analyzeNote({ ...fields, text });
  const { isUrgent, urgentReason, parsedReadings } = analysis;
  const note = { ...fields, text, isUrgent, urgentReason };
  if (note.isDraft) return { note, vitals: null, analysis };

  const vitals = groupReadingsIntoEntries(parsedReadings, note.createdAt).map((entry) => ({
    ...entry,
    id: createId(),
    patientId: note.patientId,
    noteId: note.id,
  }));
  return { note, vitals, analysis };
}
