import { selectReports } from './patientSelectors.js';

export const selectReportRequest = (state, patientId) => state.reportRequests[patientId];

/** The report with `reportId`, or the patient's latest when `reportId` is undefined. */
export function selectReport(state, patientId, reportId) {
  const reports = selectReports(state, patientId);
  return reportId ? reports.find(({ id }) => id === reportId) : reports.at(-1);
}
