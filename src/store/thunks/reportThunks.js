import { buildOfflineReport } from '../../domain/sbar/buildOfflineReport.js';
import { buildSbarRequest } from '../../domain/sbar/buildSbarRequest.js';
import { composeAiReport } from '../../domain/sbar/composeAiReport.js';
import { hasLoggedEntries } from '../../domain/sbar/hasLoggedEntries.js';
import {
  selectIsPatientEditable,
  selectPatientRecord,
  selectRecordRevision,
} from '../selectors/patientSelectors.js';
import { selectReportRequest } from '../selectors/reportSelectors.js';
import { selectTempUnit } from '../selectors/settingsSelectors.js';
import {
  reportRequestCleared,
  reportRequestFailed,
  reportRequestStarted,
} from '../slices/reportRequestsSlice.js';
import { reportSaved } from '../slices/reportsSlice.js';
import { requestSections } from './requestSections.js';

export function cancelReportRequest(patientId) {
  return (dispatch, getState, { reportAbortControllers }) => {
    reportAbortControllers.get(patientId)?.abort();
    reportAbortControllers.delete(patientId);
    dispatch(reportRequestCleared(patientId));
  };
}

/** Saves `buildSections(record, options)` for the current record, and closes the request. */
function addReport({ patientId, origin, recordRevision }, buildSections) {
  return (dispatch, getState, { createId }) => {
    const options = { now: new Date(), tempUnit: selectTempUnit(getState()) };
    const sections = buildSections(selectPatientRecord(getState(), patientId), options);
    const createdAt = options.now.toISOString();
    dispatch(
      reportSaved({
        id: createId(),
        patientId,
        ...sections,
        origin,
        edited: false,
        createdAt,
        recordRevision,
      }),
    );
    dispatch(cancelReportRequest(patientId));
  };
}

export function addOfflineReport(patientId) {
  return (dispatch, getState) => {
    const recordRevision = selectRecordRevision(getState(), patientId);
    dispatch(addReport({ patientId, origin: 'offline', recordRevision }, buildOfflineReport));
  };
}

/**
 * Requests an AI report. Does nothing without a note or vitals, or while a request for the same
 * record is pending; a pending request for an older record is replaced.
 */
export function generateReport(patientId) {
  return async (dispatch, getState, { reportService, reportAbortControllers }) => {
    const state = getState();
    const record = selectPatientRecord(state, patientId);
    const recordRevision = selectRecordRevision(state, patientId);
    const isPending = selectReportRequest(state, patientId)?.recordRevision === recordRevision;
    if (isPending || !hasLoggedEntries(record)) return;

    const abortController = new AbortController();
    reportAbortControllers.get(patientId)?.abort();
    reportAbortControllers.set(patientId, abortController);
    dispatch(reportRequestStarted({ patientId, recordRevision }));

    // Redaction is slow, so the pending state renders first and each patient gets a separate task.
    await new Promise((resolve) => setTimeout(resolve));
    if (abortController.signal.aborted) return;
    const payload = buildSbarRequest(record, { now: new Date(), tempUnit: selectTempUnit(state) });
    const { sections, errorCode } = await requestSections(reportService, payload, abortController);

    const isCancelled = reportAbortControllers.get(patientId) !== abortController;
    if (isCancelled) return;
    if (!selectIsPatientEditable(getState(), patientId)) {
      dispatch(cancelReportRequest(patientId));
    } else if (errorCode) {
      dispatch(reportRequestFailed({ patientId, errorCode }));
    } else {
      const buildSections = (currentRecord, options) =>
        composeAiReport(sections, currentRecord, options);
      dispatch(addReport({ patientId, origin: 'ai', recordRevision }, buildSections));
    }
  };
}

export function generateReports(patientIds) {
  return (dispatch) => Promise.all(patientIds.map((id) => dispatch(generateReport(id))));
}
