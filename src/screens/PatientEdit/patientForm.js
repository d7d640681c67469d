import mapValues from 'lodash/mapValues.js';

import { createTextRules } from '../../components/fields/fieldRules.js';
import { t } from '../../i18n/index.js';

const MAX_AGE = 125;

const EMPTY_VALUES = {
  bed: '',
  alias: '',
  age: '',
  sex: 'unknown',
  diagnosis: '',
  allergies: '',
  codeStatus: '',
  admitDate: '',
  history: '',
};

function validateAge(text) {
  const isValid = /^\d*$/.test(text.trim()) && Number(text) <= MAX_AGE;
  return isValid || t('patients.form.ageInvalid', { maxAge: MAX_AGE });
}

export const PATIENT_RULES = {
  bed: createTextRules({ maxLength: 20, requiredMessage: t('patients.form.bedRequired') }),
  alias: createTextRules({ maxLength: 20, requiredMessage: t('patients.form.aliasRequired') }),
  age: { validate: validateAge },
  diagnosis: createTextRules({ maxLength: 300 }),
  allergies: createTextRules({ maxLength: 300 }),
  codeStatus: createTextRules({ maxLength: 100 }),
  history: createTextRules({ maxLength: 2000 }),
};

export function buildFormValues(patient) {
  return mapValues(EMPTY_VALUES, (emptyValue, name) => String(patient?.[name] ?? emptyValue));
}

/** Drops a typed "Bed" prefix, which screens and reports add themselves. */
export function parseBed(text) {
  return text.trim().replace(/^bed\s*(?=\d)/i, '');
}

export function parseFormValues(values) {
  const trimmedValues = mapValues(values, (text) => text.trim());
  return {
    ...trimmedValues,
    bed: parseBed(values.bed),
    age: trimmedValues.age === '' ? null : Number(trimmedValues.age),
    admitDate: trimmedValues.admitDate || null,
  };
}
