// Both match the whole field, so "NKDA, latex" and "Full code, no intubation" stay alerts.
const NO_ALLERGIES_PATTERN = /^(nkd?a|(no|none|nil)( known)?(( drug)? allergies)?)\.?$/i;
const FULL_CODE_PATTERN = /^(full( code)?|for (cpr|resus))\.?$/i;

function isAlertText(text, routinePattern) {
  const normalizedText = text.trim().replace(/\s+/g, ' ');
  return normalizedText !== '' && !routinePattern.test(normalizedText);
}

export function hasRecordedAllergy({ allergies }) {
  return isAlertText(allergies, NO_ALLERGIES_PATTERN);
}

export function hasCodeLimitation({ codeStatus }) {
  return isAlertText(codeStatus, FULL_CODE_PATTERN);
}
