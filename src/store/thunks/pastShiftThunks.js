import mapValues from 'lodash/mapValues.js';
import omit from 'lodash/omit.js';

import { buildNewNoteFields, buildNoteWithVitals } from '../../domain/notes/buildNote.js';
import { listAudioUris } from '../../domain/notes/voiceNotes.js';
import { selectActiveShift, selectShift, selectShiftRecords } from '../selectors/shiftSelectors.js';
import { selectUnfinishedWork } from '../selectors/unfinishedWorkSelectors.js';
import { activeShiftReducer } from '../slices/activeShiftReducer.js';
import { noteDraftCleared } from '../slices/noteDraftsSlice.js';
import { noteSaved } from '../slices/notesSlice.js';
import { pastShiftOpened, pastShiftOpenFailed } from '../slices/openedShiftSlice.js';
import { pastShiftUpdated, shiftEnded } from '../slices/pastShiftsSlice.js';
import { patientDeleted } from '../slices/patientsSlice.js';
import { deleteArchives } from './cleanupThunks.js';

// A transcript that arrives after the end is dropped, so its note keeps the audio as failed.
function failPendingTranscript(note) {
  return note.transcriptStatus === 'pending' ? { ...note, transcriptStatus: 'failed' } : note;
}

/**
 * Returns the active shift's records with each unsent quick note saved. It dispatches nothing, so
 * the drafts are still drafts when ending fails or the app is stopped.
 */
function buildRecordsWithSentDrafts(state, createId) {
  const now = new Date();
  let records = omit(state.activeShift, '_persist');
  for (const { id: patientId } of selectUnfinishedWork(state).quickNote) {
    const draft = records.noteDrafts[patientId];
    const fields = buildNewNoteFields({ ...draft, patientId }, { createId, now });
    const { note, vitals } = buildNoteWithVitals(fields, createId);
    records = activeShiftReducer(records, noteSaved({ note, vitals }));
    records = activeShiftReducer(records, noteDraftCleared(patientId));
  }
  return records;
}

function buildEndedRecords(activeRecords) {
  return {
    ...activeRecords,
    shift: { ...activeRecords.shift, status: 'ended', endedAt: new Date().toISOString() },
    notes: mapValues(activeRecords.notes, (notes) => notes.map(failPendingTranscript)),
  };
}

/** Writes `records` to a new row. Resolves to their entry for the list of past shifts, or null. */
function archiveRecords(records) {
  return async (dispatch, getState, { shiftArchive, createId }) => {
    const archiveId = createId();
    try {
      await shiftArchive.writeRecords(archiveId, records);
    } catch {
      return null;
    }
    return {
      ...records.shift,
      archiveId,
      patientCount: Object.keys(records.patients).length,
      audioUris: listAudioUris(Object.values(records.notes).flat()),
    };
  };
}

/**
 * Saves unsent quick notes, archives the active shift and then clears it. Resolves to false,
 * with the shift still active, when the archive or the list of past shifts cannot be written.
 */
export function endShift() {
  return async (dispatch, getState, { createId, commitActions }) => {
    const activeRecords = getState().activeShift;
    if (!activeRecords.shift) return true;

    const records = buildEndedRecords(buildRecordsWithSentDrafts(getState(), createId));
    const pastShift = await dispatch(archiveRecords(records));
    if (!pastShift) return false;

    const isUnchanged = (state) => state.activeShift === activeRecords;
    const hasEnded = await commitActions({
      sliceKey: 'pastShifts',
      actions: [shiftEnded(pastShift), pastShiftOpened(records)],
      isApplicable: isUnchanged,
    });
    if (hasEnded) return true;

    dispatch(deleteArchives([pastShift.archiveId]));
    if (isUnchanged(getState())) return false;
    // A transcript or report that arrived during the writes belongs in the archive.
    const isStillActive = selectActiveShift(getState())?.id === pastShift.id;
    return isStillActive ? dispatch(endShift()) : true;
  };
}

/** Loads a past shift's records, unless they are in memory. */
export function openShift(shiftId) {
  return async (dispatch, getState, { shiftArchive }) => {
    if (selectShiftRecords(getState(), shiftId)) return;
    const shift = selectShift(getState(), shiftId);
    try {
      const records = await shiftArchive.readRecords(shift.archiveId);
      // Records that were deleted during the read must not return to memory.
      if (selectShift(getState(), shiftId) === shift) dispatch(pastShiftOpened(records));
    } catch {
      dispatch(pastShiftOpenFailed(shiftId));
    }
  };
}

/** The patient's shift must be open. Resolves to whether the patient was deleted. */
export function deletePastPatient({ id, shiftId }) {
  return async (dispatch, getState, { commitActions }) => {
    const shift = selectShift(getState(), shiftId);
    const records = activeShiftReducer(selectShiftRecords(getState(), shiftId), patientDeleted(id));
    const pastShift = await dispatch(archiveRecords(records));
    if (!pastShift) return false;

    const isDeleted = await commitActions({
      sliceKey: 'pastShifts',
      actions: [pastShiftUpdated(pastShift), pastShiftOpened(records)],
      // After another deletion during the write, the new archive would restore deleted records.
      isApplicable: (state) => selectShift(state, shiftId) === shift,
    });
    if (!isDeleted) await dispatch(deleteArchives([pastShift.archiveId]));
    return isDeleted;
  };
}
