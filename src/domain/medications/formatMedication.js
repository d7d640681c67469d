import compact from 'lodash/compact.js';

/** Returns "Lisinopril 20 mg PO daily", omitting blank fields. */
export function formatMedication({ name, dose, route, frequency }) {
  return compact([name, dose, route, frequency]).join(' ');
}
