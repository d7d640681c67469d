import { isBefore } from 'date-fns/isBefore';
import compact from 'lodash/compact.js';
import partition from 'lodash/partition.js';
import trim from 'lodash/trim.js';

import { isUnfinishedVoiceNote, isUntranscribedVoiceNote } from '../notes/voiceNotes.js';
import { isUrgentTask, listOpenTasks } from '../tasks/listOpenTasks.js';
import { formatCalendarDate, formatEventTime } from '../time/formatTime.js';
import { sortOldestFirst } from '../time/sortByTime.js';
import { listUrgentLines } from './facts/listUrgentLines.js';
import { listDoseLines, listMedicationLines } from './facts/medicationLines.js';
import { formatLatestVitals, listUnverifiedLines } from './facts/vitalLines.js';
import { joinLines } from './joinLines.js';
import { URGENT_PREFIX } from './sections.js';

// A blank field is unknown. It must never read as "no allergies" or "full code".
const NOT_RECORDED = 'not recorded';
const CHART_CHECK_LINE =
  'Check against the chart: details and medications were carried over from an earlier shift and are not confirmed.';

function listPatientLines({
  diagnosis,
  admitDate,
  allergies,
  codeStatus,
  history,
  needsChartCheck,
}) {
  return [
    needsChartCheck && CHART_CHECK_LINE,
    trim(diagnosis) && `Diagnosis: ${trim(diagnosis)}`,
    admitDate && `Admitted: ${formatCalendarDate(admitDate)}`,
    `Allergies: ${trim(allergies) || NOT_RECORDED}`,
    `Code status: ${trim(codeStatus) || NOT_RECORDED}`,
    trim(history) && `History: ${trim(history)}`,
  ];
}

function formatTask({ title, dueAt }, now) {
  if (!dueAt) return title;
  return `${title}, ${isBefore(dueAt, now) ? 'was due' : 'due'} ${formatEventTime(dueAt, now)}`;
}

function listVoiceNoteLines(notes, now) {
  return sortOldestFirst(notes.filter(isUnfinishedVoiceNote), 'createdAt').map((note) => {
    const statusText = isUntranscribedVoiceNote(note)
      ? 'not transcribed, so this report may be incomplete'
      : 'transcript unconfirmed';
    return `Voice note: ${formatEventTime(note.createdAt, now)} ${statusText}`;
  });
}

function joinSection({ linesBefore = [], narrative, linesAfter = [] }) {
  return compact([joinLines(linesBefore), narrative.trim(), joinLines(linesAfter)]).join('\n');
}

/**
 * Returns `sections` plus the facts that every report states, whatever wrote its narrative.
 * `entries` is from `listReportEntries`.
 */
export function addRecordFacts(sections, patientRecord, entries, options) {
  const { patient, notes, vitals, medications, tasks } = patientRecord;
  const { now } = options;
  const [urgentTasks, pendingTasks] = partition(listOpenTasks(tasks), isUrgentTask);
  // The oncoming nurse needs each last-given time, and a narrative may omit it.
  const givenMedications = medications.filter(({ lastGivenAt }) => lastGivenAt);
  return {
    situation: joinSection({
      narrative: sections.situation,
      linesAfter: listUrgentLines(entries, vitals, options),
    }),
    background: joinSection({
      linesBefore: [
        ...listPatientLines(patient),
        ...listMedicationLines(medications, 'held', now),
        ...listMedicationLines(givenMedications, 'active', now),
      ],
      narrative: sections.background,
    }),
    assessment: joinSection({
      narrative: sections.assessment,
      linesAfter: [formatLatestVitals(vitals, options), ...listUnverifiedLines(entries, now)],
    }),
    recommendation: joinSection({
      linesBefore: urgentTasks.map((task) => `${URGENT_PREFIX} ${formatTask(task, now)}`),
      narrative: sections.recommendation,
      linesAfter: [
        ...listDoseLines(medications, now),
        ...pendingTasks.map((task) => `To do: ${formatTask(task, now)}`),
        ...listVoiceNoteLines(notes, now),
      ],
    }),
  };
}
