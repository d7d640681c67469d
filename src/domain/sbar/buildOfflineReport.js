import compact from 'lodash/compact.js';
import { formatMedication } from '../medications/formatMedication.js';
import { listNotesWithText } from '../notes/listNotesWithText.js';
import { listOpenTasks } from '../tasks/listOpenTasks.js';
import { formatEventTime } from '../time/formatTime.js';
import { addRecordFacts } from './addRecordFacts.js';
import { joinLines } from './joinLines.js';

const SEX_LABELS = { F: 'female', M: 'male' };

function formatSituation({ patient, notes, vitals }) {
  const ageText = patient.age === null ? null : `${patient.age}-year-old`;
  const demographics = compact([ageText, SEX_LABELS[patient.sex]]).join(' ');
  const hasUrgentEntry = [...notes, ...vitals].some((entry) => entry.isUrgent);
  return joinLines([
    `${compact([patient.alias, demographics, `bed ${patient.bed}`]).join(', ')}.`,
    !hasUrgentEntry && 'No notes or vitals flagged this shift.',
  ]);
}

function formatActiveMedication(medication, now) {
  const { lastGivenAt, nextDueAt } = medication;
  return compact([
    `Medication: ${formatMedication(medication)}`,
    lastGivenAt && `last given ${formatEventTime(lastGivenAt, now)}`,
    nextDueAt && `due ${formatEventTime(nextDueAt, now)}`,
  ]).join(', ');
}

/** Returns the four sections of a report built from the record alone, without a model. */
export function buildOfflineReport(patientRecord, options) {
  const { notes, medications, tasks } = patientRecord;
  const medicationLines = medications
    .filter(({ status }) => status === 'active')
    .map((medication) => formatActiveMedication(medication, options.now));
  // addRecordFacts quotes the urgent notes under Situation.
  const noteLines = listNotesWithText(notes)
    .filter((note) => !note.isUrgent)
    .map((note) => `${formatEventTime(note.createdAt, options.now)} ${note.text}`);
  const sections = {
    situation: formatSituation(patientRecord),
    background: joinLines(medicationLines),
    assessment: joinLines(noteLines),
    recommendation: listOpenTasks(tasks).length === 0 ? 'No open tasks recorded.' : '',
  };
  return addRecordFacts(sections, patientRecord, options);
}
