import compact from 'lodash/compact.js';
import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';
import { formatMedication } from '../medications/formatMedication.js';
import { isUrgentTask, listOpenTasks } from '../tasks/listOpenTasks.js';
import { formatCalendarDate, formatEventTime } from '../time/formatTime.js';
import { sortNewestFirst } from '../time/sortByTime.js';
import { formatReadings } from '../vitals/formatReading.js';
import { MEASURE_KEYS } from '../vitals/measures.js';
import { formatCriticalReadings, getLatestReadings } from '../vitals/vitalEntries.js';
import { joinLines } from './joinLines.js';
import { URGENT_PREFIX } from './sections.js';

// A blank field is unknown. It must never read as "no allergies" or "full code".
const NOT_RECORDED = 'not recorded';

// Covers the whole shift: the 12-hour window applies only to the urgent count.
function formatUrgentEvents({ notes, vitals }, { now, tempUnit }) {
  const noteEvents = notes
    .filter((note) => note.isUrgent)
    .map((note) => ({ time: note.createdAt, text: note.text }));
  const vitalEvents = vitals
    .filter((entry) => entry.isUrgent)
    .map((entry) => ({ time: entry.recordedAt, text: formatCriticalReadings(entry, tempUnit) }));
  return joinLines(
    sortNewestFirst([...noteEvents, ...vitalEvents], 'time').map(
      ({ time, text }) => `${URGENT_PREFIX} ${formatEventTime(time, now)} ${text}`,
    ),
  );
}

function formatBackground({ patient, medications }) {
  const heldMedications = medications.filter(({ status }) => status === 'held');
  return joinLines([
    patient.diagnosis && `Diagnosis: ${patient.diagnosis}`,
    patient.admitDate && `Admitted: ${formatCalendarDate(patient.admitDate)}`,
    `Allergies: ${patient.allergies.trim() || NOT_RECORDED}`,
    `Code status: ${patient.codeStatus.trim() || NOT_RECORDED}`,
    patient.history && `History: ${patient.history}`,
    ...heldMedications.map((medication) => `Held: ${formatMedication(medication)}`),
  ]);
}

function formatLatestVitals(vitals, { now, tempUnit }) {
  const latestReadings = getLatestReadings(vitals);
  const readings = compact(MEASURE_KEYS.map((measure) => latestReadings[measure]));
  const groups = Object.entries(groupBy(readings, 'recordedAt')).map(([time, groupReadings]) => ({
    time,
    text: `${formatEventTime(time, now)} ${formatReadings(groupReadings, tempUnit)}`,
  }));
  const groupTexts = sortNewestFirst(groups, 'time').map(({ text }) => text);
  return `Latest vitals: ${groupTexts.join('; ') || NOT_RECORDED}`;
}

function formatTasks(tasks, prefix, now) {
  return joinLines(
    tasks.map(({ title, dueAt }) =>
      dueAt ? `${prefix} ${title}, due ${formatEventTime(dueAt, now)}` : `${prefix} ${title}`,
    ),
  );
}

function joinBlocks(...blocks) {
  return compact(blocks.map((block) => block.trim())).join('\n');
}

/**
 * Returns `sections` plus the facts that every report states, whatever wrote its narrative: urgent
 * events, patient background, latest vitals and open tasks.
 */
export function addRecordFacts(sections, patientRecord, options) {
  const [urgentTasks, pendingTasks] = partition(listOpenTasks(patientRecord.tasks), isUrgentTask);
  return {
    situation: joinBlocks(sections.situation, formatUrgentEvents(patientRecord, options)),
    background: joinBlocks(formatBackground(patientRecord), sections.background),
    assessment: joinBlocks(sections.assessment, formatLatestVitals(patientRecord.vitals, options)),
    recommendation: joinBlocks(
      formatTasks(urgentTasks, URGENT_PREFIX, options.now),
      sections.recommendation,
      formatTasks(pendingTasks, 'To do:', options.now),
    ),
  };
}
