import compact from 'lodash/compact.js';
import isNil from 'lodash/isNil.js';

import { listOpenTasks } from '../tasks/listOpenTasks.js';
import { isCriticalReading } from '../vitals/measures.js';
import { addRecordFacts } from './addRecordFacts.js';
import { listNoteLines } from './facts/entryLines.js';
import { listReportEntries } from './facts/listReportEntries.js';
import {
  formatDueMedicationNames,
  listDoseLines,
  listMedicationLines,
} from './facts/medicationLines.js';
import { listVitalRangeLines } from './facts/vitalLines.js';
import { joinLines } from './joinLines.js';

const SEX_LABELS = { F: 'female', M: 'male' };

function formatSituation(patient, entries) {
  const ageText = isNil(patient.age) ? null : `${patient.age}-year-old`;
  const demographics = compact([ageText, SEX_LABELS[patient.sex]]).join(' ');
  const hasUrgentEntry = entries.some(
    ({ isUrgentNote, readings }) => isUrgentNote || readings.some(isCriticalReading),
  );
  return joinLines([
    `${compact([patient.alias, demographics, `bed ${patient.bed}`]).join(', ')}.`,
    !hasUrgentEntry && 'No notes or vitals flagged this shift.',
  ]);
}

/** Returns the sections that replace a model's narrative: notes, vital ranges and medications. */
export function buildOfflineNarrative(patientRecord, entries, options) {
  const { patient, vitals, medications, tasks } = patientRecord;
  const { now, tempUnit } = options;
  // addRecordFacts lists the medications that have a last-given time.
  const medicationsWithoutLastDose = medications.filter(({ lastGivenAt }) => !lastGivenAt);
  const hasOpenItems =
    listOpenTasks(tasks).length > 0 || listDoseLines(medications, now).length > 0;
  return {
    situation: formatSituation(patient, entries),
    background: joinLines([
      ...listMedicationLines(medicationsWithoutLastDose, 'active', now),
      formatDueMedicationNames(medications, now),
      ...listMedicationLines(medications, 'stopped', now),
    ]),
    assessment: joinLines([
      ...listNoteLines(entries, now),
      ...listVitalRangeLines(vitals, tempUnit),
    ]),
    recommendation: hasOpenItems ? '' : 'No open tasks recorded.',
  };
}

/** Returns the four sections of a report built from the record alone, without a model. */
export function buildOfflineReport(patientRecord, options) {
  const entries = listReportEntries(patientRecord);
  const narrative = buildOfflineNarrative(patientRecord, entries, options);
  return addRecordFacts(narrative, patientRecord, entries, options);
}
