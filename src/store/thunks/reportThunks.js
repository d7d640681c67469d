import { buildOfflineReport } from '../../domain/sbar/buildOfflineReport.js';
import { buildSbarRequest } from '../../domain/sbar/buildSbarRequest.js';
import { composeAiReport } from '../../domain/sbar/composeAiReport.js';
import { hasLoggedEntries } from '../../domain/sbar/hasLoggedEntries.js';
import { hasAllSections } from '../../domain/sbar/sections.js';
import { selectPatient, selectPatientRecord } from '../selectors/patientSelectors.js';
import { selectTempUnit } from '../selectors/settingsSelectors.js';
import {
  reportRequestCleared,
  reportRequestFailed,
  reportRequestStarted,
} from '../slices/reportRequestsSlice.js';
import { reportSaved } from '../slices/reportsSlice.js';

const REPORT_TIMEOUT_MS = 30_000;
const INVALID_OUTPUT_CODE = 'INVALID_MODEL_OUTPUT';

/** Resolves to `{ sections }` or `{ errorCode }`. */
async function requestSections(reportService, payload, signal) {
  try {
    const sections = await reportService.generate(payload, { signal });
    return hasAllSections(sections) ? { sections } : { errorCode: INVALID_OUTPUT_CODE };
  } catch (error) {
    return { errorCode: error.code ?? 'UNREACHABLE' };
  }
}

/** Retries malformed output once. Both attempts share one timeout. */
async function requestSectionsWithRetry(reportService, payload, abortController) {
  const timeoutId = setTimeout(() => abortController.abort(), REPORT_TIMEOUT_MS);
  let result = await requestSections(reportService, payload, abortController.signal);
  if (result.errorCode === INVALID_OUTPUT_CODE) {
    result = await requestSections(reportService, payload, abortController.signal);
  }
  clearTimeout(timeoutId);
  return result;
}

function getReportOptions(state) {
  return { now: new Date(), tempUnit: selectTempUnit(state) };
}

function addReport({ patientId, sections, origin, now }) {
  return (dispatch, getState, { createId }) => {
    const createdAt = now.toISOString();
    dispatch(
      reportSaved({ id: createId(), patientId, ...sections, origin, edited: false, createdAt }),
    );
  };
}

/** Does nothing while the patient has a pending request, or has no note or vitals. */
export function generateReport(patientId) {
  return async (dispatch, getState, { reportService, reportAbortControllers }) => {
    const record = selectPatientRecord(getState(), patientId);
    if (reportAbortControllers.has(patientId) || !hasLoggedEntries(record)) return;

    const options = getReportOptions(getState());
    const payload = buildSbarRequest(record, options);
    const abortController = new AbortController();
    reportAbortControllers.set(patientId, abortController);
    dispatch(reportRequestStarted(patientId));

    const result = await requestSectionsWithRetry(reportService, payload, abortController);

    const isCancelled = reportAbortControllers.get(patientId) !== abortController;
    if (isCancelled) return;
    reportAbortControllers.delete(patientId);
    if (!selectPatient(getState(), patientId)) return;

    if (result.errorCode) {
      dispatch(reportRequestFailed({ patientId, errorCode: result.errorCode }));
      return;
    }
    const sections = composeAiReport(result.sections, record, options);
    dispatch(addReport({ patientId, sections, origin: 'ai', now: options.now }));
    dispatch(reportRequestCleared(patientId));
  };
}

export function cancelReportRequest(patientId) {
  return (dispatch, getState, { reportAbortControllers }) => {
    reportAbortControllers.get(patientId)?.abort();
    reportAbortControllers.delete(patientId);
    dispatch(reportRequestCleared(patientId));
  };
}

export function addOfflineReport(patientId) {
  return (dispatch, getState) => {
    const options = getReportOptions(getState());
    const sections = buildOfflineReport(selectPatientRecord(getState(), patientId), options);
    dispatch(addReport({ patientId, sections, origin: 'offline', now: options.now }));
    dispatch(cancelReportRequest(patientId));
  };
}
