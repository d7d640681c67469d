import mapValues from 'lodash/mapValues.js';

import { createTextRules } from '../../components/fields/fieldRules.js';
import { t } from '../../i18n/index.js';

const EMPTY_VALUES = {
  name: '',
  dose: '',
  route: '',
  frequency: '',
  lastGivenAt: null,
  nextDueAt: null,
  status: 'active',
};

export const TEXT_FIELD_RULES = {
  name: createTextRules({ maxLength: 120, requiredMessage: t('medications.form.nameRequired') }),
  dose: createTextRules({ maxLength: 100 }),
  route: createTextRules({ maxLength: 50 }),
  frequency: createTextRules({ maxLength: 100 }),
};

export function buildFormValues(medication) {
  return mapValues(EMPTY_VALUES, (emptyValue, name) => medication?.[name] ?? emptyValue);
}

export function parseFormValues(values) {
  return mapValues(values, (value, name) => (name in TEXT_FIELD_RULES ? value.trim() : value));
}
