import union from 'lodash/union.js';

import { listEntryReadingKeys } from '../../domain/vitals/listEntryReadingKeys.js';
import { buildVitalValues, getEntryReadings } from '../../domain/vitals/vitalEntries.js';
import { selectNotes } from '../selectors/patientSelectors.js';
import { vitalEntryDeleted, vitalEntrySaved } from '../slices/vitalsSlice.js';
import { updateNote } from './noteThunks.js';

/** Stores an entry from the vitals form with its urgency derived again, and returns it. */
export function saveVitalEntry(fields) {
  return (dispatch, getState, { createId }) => {
    const entry = {
      ...fields,
      ...buildVitalValues(getEntryReadings(fields)),
      id: fields.id ?? createId(),
      noteId: null,
    };
    dispatch(vitalEntrySaved(entry));
    return entry;
  };
}

/** Deletes `entry` and returns the action that restores it. */
export function deleteVitalEntry(entry) {
  return (dispatch, getState) => {
    const note = selectNotes(getState(), entry.patientId).find(({ id }) => id === entry.noteId);
    if (!note) {
      dispatch(vitalEntryDeleted(entry));
      return vitalEntrySaved(entry);
    }
    // Each save of a note derives its entries again, so the note must record the deletion.
    const excludedReadingKeys = union(note.excludedReadingKeys, listEntryReadingKeys(entry, note));
    dispatch(updateNote(note, { excludedReadingKeys }));
    return updateNote(note, { excludedReadingKeys: note.excludedReadingKeys });
  };
}
