import { formatReportText } from '../../domain/sbar/formatReportText.js';
import {
  selectNotes,
  selectPatient,
  selectRecordRevision,
  selectReports,
} from './patientSelectors.js';

export const selectReportRequest = (state, patientId) => state.reportRequests[patientId];

/** The report with `reportId`, or the patient's latest when `reportId` is undefined. */
export function selectReport(state, patientId, reportId) {
  const reports = selectReports(state, patientId);
  return reportId ? reports.find(({ id }) => id === reportId) : reports.at(-1);
}

export function selectIsReportOutdated(state, report) {
  return report.recordRevision !== selectRecordRevision(state, report.patientId);
}

/** The text that Copy and Share give. */
export function selectReportText(state, report) {
  const isOutdated = selectIsReportOutdated(state, report);
  return formatReportText(report, selectPatient(state, report.patientId), { isOutdated });
}

export function selectNewNoteCount(state, report) {
  return selectNotes(state, report.patientId).filter((note) => note.createdAt > report.createdAt)
    .length;
}

export function selectHasCurrentReport(state, patientId) {
  const report = selectReport(state, patientId);
  return Boolean(report) && !selectIsReportOutdated(state, report);
}

/** False when the same request would fail again. */
export function selectCanRetryReport(state, patientId) {
  return selectReportRequest(state, patientId)?.errorCode !== 'RECORD_TOO_LONG';
}
