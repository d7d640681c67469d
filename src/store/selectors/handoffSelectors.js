import { createSelector } from '@reduxjs/toolkit';

import { hasCheckMarks } from '../../domain/sbar/checkMarks.js';
import { formatMissingReportText, REPORT_SEPARATOR } from '../../domain/sbar/formatReportText.js';
import { hasLoggedEntries } from '../../domain/sbar/hasLoggedEntries.js';
import { selectPatient, selectPatientRecord } from './patientSelectors.js';
import {
  selectHasCurrentReport,
  selectReport,
  selectReportRequest,
  selectReportText,
} from './reportSelectors.js';

const selectLatestReport = (state, patientId) => selectReport(state, patientId);

export const selectHandoffStatus = createSelector(
  [selectPatientRecord, selectReportRequest, selectLatestReport, selectHasCurrentReport],
  (record, request, report, isReportCurrent) => {
    if (request) return request.status === 'pending' ? 'writing' : 'failed';
    if (!record || !hasLoggedEntries(record)) return 'nothingLogged';
    if (!report) return 'notGenerated';
    if (!isReportCurrent) return 'outdated';
    return hasCheckMarks(report) ? 'needsReview' : 'ready';
  },
);

/** Each patient's latest report in the order of `patientIds`, or a line that says they have none. */
export function selectHandoffText(state, patientIds) {
  const reportTexts = patientIds.map((patientId) => {
    const report = selectReport(state, patientId);
    return report
      ? selectReportText(state, report)
      : formatMissingReportText(selectPatient(state, patientId));
  });
  return reportTexts.join(REPORT_SEPARATOR);
}
