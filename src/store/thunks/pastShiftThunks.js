import mapValues from 'lodash/mapValues.js';
import omit from 'lodash/omit.js';

import { listAudioUris } from '../../domain/notes/voiceNotes.js';
import { selectShift, selectShiftRecords } from '../selectors/shiftSelectors.js';
import { selectUnfinishedWork } from '../selectors/unfinishedWorkSelectors.js';
import { activeShiftReducer } from '../slices/activeShiftReducer.js';
import { pastShiftOpened, pastShiftOpenFailed } from '../slices/openedShiftSlice.js';
import { pastShiftUpdated, shiftEnded } from '../slices/pastShiftsSlice.js';
import { patientDeleted } from '../slices/patientsSlice.js';
import { deleteArchives } from './cleanupThunks.js';
import { sendNoteDraft } from './noteThunks.js';

// A transcript that arrives after the end is dropped, so its note keeps the audio as failed.
function settleNote(note) {
  return note.transcriptStatus === 'pending' ? { ...note, transcriptStatus: 'failed' } : note;
}

function buildEndedRecords(activeRecords) {
  return {
    ...omit(activeRecords, '_persist'),
    shift: { ...activeRecords.shift, status: 'ended', endedAt: new Date().toISOString() },
    notes: mapValues(activeRecords.notes, (notes) => notes.map(settleNote)),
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
 * with the shift still active, when the archive cannot be written.
 */
export function endShift() {
  return async (dispatch, getState) => {
    selectUnfinishedWork(getState()).quickNote.forEach(({ id }) => dispatch(sendNoteDraft(id)));
    const activeRecords = getState().activeShift;
    if (!activeRecords.shift) return true;

    const records = buildEndedRecords(activeRecords);
    const pastShift = await dispatch(archiveRecords(records));
    if (!pastShift) return false;

    // A transcript or report that arrived during the write belongs in the archive.
    if (getState().activeShift !== activeRecords) {
      dispatch(deleteArchives([pastShift.archiveId]));
      return dispatch(endShift());
    }
    dispatch(shiftEnded(pastShift));
    dispatch(pastShiftOpened(records));
    return true;
  };
}

/** Loads a past shift's records, unless they are in memory. */
export function openShift(shiftId) {
  return async (dispatch, getState, { shiftArchive }) => {
    if (selectShiftRecords(getState(), shiftId)) return;
    try {
      const records = await shiftArchive.readRecords(selectShift(getState(), shiftId).archiveId);
      dispatch(pastShiftOpened(records));
    } catch {
      dispatch(pastShiftOpenFailed(shiftId));
    }
  };
}

/** The patient's shift must be open. Resolves to whether the patient was deleted. */
export function deletePastPatient({ id, shiftId }) {
  return async (dispatch, getState) => {
    const records = activeShiftReducer(selectShiftRecords(getState(), shiftId), patientDeleted(id));
    const pastShift = await dispatch(archiveRecords(records));
    if (!pastShift) return false;
    dispatch(pastShiftUpdated(pastShift));
    dispatch(pastShiftOpened(records));
    return true;
  };
}
