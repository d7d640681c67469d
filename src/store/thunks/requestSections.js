import { hasAllSections } from '../../domain/sbar/sections.js';

const REPORT_TIMEOUT_MS = 30_000;
const INVALID_OUTPUT_CODE = 'INVALID_MODEL_OUTPUT';

async function sendRequest(reportService, payload, signal) {
  try {
    const sections = await reportService.generate(payload, { signal });
    return hasAllSections(sections) ? { sections } : { errorCode: INVALID_OUTPUT_CODE };
  } catch (error) {
    return { errorCode: error.code ?? 'UNREACHABLE' };
  }
}

/**
 * Resolves to `{ sections }` or `{ errorCode }`. Malformed output is retried once, and both
 * attempts share one timeout.
 */
export async function requestSections(reportService, payload, abortController) {
  const timeoutId = setTimeout(() => abortController.abort(), REPORT_TIMEOUT_MS);
  let result = await sendRequest(reportService, payload, abortController.signal);
  if (result.errorCode === INVALID_OUTPUT_CODE) {
    result = await sendRequest(reportService, payload, abortController.signal);
  }
  clearTimeout(timeoutId);
  return result;
}
