import { isAfter } from 'date-fns/isAfter';
import compact from 'lodash/compact.js';
import groupBy from 'lodash/groupBy.js';

import { formatMedication } from '../../medications/formatMedication.js';
import { getDoseStatus } from '../../medications/getDoseStatus.js';
import { formatEventTime } from '../../time/formatTime.js';
import { sortOldestFirst } from '../../time/sortByTime.js';

const STATUS_LABELS = { active: 'Medication', held: 'Held', stopped: 'Stopped' };
// In report order.
const DOSE_STATUS_LABELS = { overdue: 'Overdue', dueSoon: 'Due soon', asNeeded: 'As needed' };

function formatLastGiven({ lastGivenAt }, now) {
  return lastGivenAt && `last given ${formatEventTime(lastGivenAt, now)}`;
}

function hasFutureDose({ status, nextDueAt }, now) {
  return status === 'active' && Boolean(nextDueAt) && isAfter(nextDueAt, now);
}

/** Returns a line for each medication that has `status` and that listDoseLines does not list. */
export function listMedicationLines(medications, status, now) {
  return medications
    .filter((medication) => medication.status === status && !getDoseStatus(medication, now))
    .map((medication) =>
      compact([
        `${STATUS_LABELS[status]}: ${formatMedication(medication)}`,
        hasFutureDose(medication, now) && `next due ${formatEventTime(medication.nextDueAt, now)}`,
        formatLastGiven(medication, now),
      ]).join(', '),
    );
}

function formatDoseLine(medication, doseStatus, now) {
  const dueTime = formatEventTime(medication.nextDueAt, now);
  // The last-given time guards against repeating a dose that was given early.
  const details =
    doseStatus === 'overdue' ? [`was due ${dueTime}`, 'not recorded as given'] : [`due ${dueTime}`];
  return compact([
    `${DOSE_STATUS_LABELS[doseStatus]}: ${formatMedication(medication)}`,
    ...details,
    formatLastGiven(medication, now),
  ]).join(', ');
}

/** Returns a line for each dose that is overdue or due soon, earliest first. */
export function listDoseLines(medications, now) {
  const groups = groupBy(sortOldestFirst(medications, 'nextDueAt'), (medication) =>
    getDoseStatus(medication, now),
  );
  return Object.keys(DOSE_STATUS_LABELS).flatMap((doseStatus) =>
    (groups[doseStatus] ?? []).map((medication) => formatDoseLine(medication, doseStatus, now)),
  );
}

/** Names the medications that listDoseLines lists, so that Background omits none. */
export function formatDueMedicationNames(medications, now) {
  const names = medications
    .filter((medication) => getDoseStatus(medication, now))
    .map(({ name }) => name);
  return names.length > 0 ? `${STATUS_LABELS.active}: ${names.join(', ')} (due, see below)` : null;
}
