import compact from 'lodash/compact.js';

import { formatDose } from './formatDose.js';

/** Returns "Lisinopril 20 mg PO daily", omitting blank fields. */
export function formatMedication({ name, dose, route, frequency }) {
  return compact([name, formatDose(dose), route, frequency]).join(' ');
}
