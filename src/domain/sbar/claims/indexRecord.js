import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import compact from 'lodash/compact.js';
import once from 'lodash/once.js';

import { formatMedication } from '../../medications/formatMedication.js';
import { analyzeNote } from '../../notes/analyzeNote.js';
import { formatCalendarDate, formatClockTime, formatEventTime } from '../../time/formatTime.js';
import { getLocalMinuteOfDay } from '../../time/minuteOfDay.js';
import { sortNewestFirst } from '../../time/sortByTime.js';
import { formatReadings } from '../../vitals/formatReading.js';
import { groupReadingsIntoEntries } from '../../vitals/groupReadingsIntoEntries.js';
import { annotateNote } from '../../vitals/parser/annotateNote.js';
import { getEntryReadings, getLatestReadings } from '../../vitals/vitalEntries.js';
import { extractClaims } from './extractClaims.js';
import { listUnknownDrugNames } from './subjects.js';
import { getDateKey } from './timeClaims.js';

function listPatientEntries(patient, now) {
  const { alias, bed, age, diagnosis, allergies, codeStatus, admitDate, history } = patient;
  const dayCount = admitDate && differenceInCalendarDays(now, parseISO(admitDate));
  const texts = compact([
    `Bed ${bed}`,
    alias,
    Number.isInteger(age) && `${age} years old`,
    diagnosis,
    history,
    codeStatus && `Code status: ${codeStatus}`,
    admitDate && `Admitted ${formatCalendarDate(admitDate)}, ${dayCount} days ago`,
    `Report time ${formatClockTime(now)}`,
  ]);
  return [
    ...texts.map((text) => ({ text })),
    { text: `Allergies: ${allergies?.trim() || 'not recorded'}`, isAllergyField: true },
  ].map((entry) => ({ ...entry, kind: 'patient', time: null }));
}

// Every entry is rendered as text, so the record and the report are read by the same rules.
function listEntries({ patient, notes, vitals, medications, tasks }, { now, tempUnit }) {
  const formatTime = (label, time) =>
    time ? `, ${label} ${formatEventTime(new Date(time), now)}` : '';
  const timelineEntries = [
    ...notes.map((note) => ({ kind: 'note', time: note.createdAt, text: note.text, note })),
    ...vitals.map((entry) => ({
      kind: 'vitals',
      time: entry.recordedAt,
      text: formatReadings(getEntryReadings(entry), tempUnit),
    })),
  ];
  return [
    ...medications.map((medication) => ({
      kind: 'medication',
      time: medication.lastGivenAt ?? null,
      text:
        formatMedication(medication) +
        formatTime('last given', medication.lastGivenAt) +
        formatTime('due', medication.nextDueAt),
    })),
    ...sortNewestFirst(timelineEntries, 'time'),
    ...tasks.map(({ title, dueAt, completedAt }) => ({
      kind: 'task',
      time: dueAt ?? null,
      text: title + formatTime('due', dueAt) + formatTime('done', completedAt),
    })),
    ...listPatientEntries(patient, now),
  ];
}

function listTimestampClaims({ time, minute }) {
  if (!time) return [];
  return [
    { type: 'time', minutes: [minute], startIndex: 0, endIndex: 0 },
    { type: 'term', key: getDateKey(new Date(time)), startIndex: 0, endIndex: 0 },
  ];
}

// A note's readings may be absent from `vitals`.
function listAllVitals({ notes, vitals }, vitalFacts) {
  const textsWithVitals = new Set(vitalFacts.map(({ entry }) => entry.text));
  const linkedNoteIds = new Set(compact(vitals.map(({ noteId }) => noteId)));
  const noteVitals = notes
    .filter(({ id, text }) => textsWithVitals.has(text) && !linkedNoteIds.has(id))
    .flatMap((note) => groupReadingsIntoEntries(analyzeNote(note).readings, note.createdAt));
  return [...noteVitals, ...vitals];
}

/**
 * Returns `{ facts, extraDrugNames, getLatestReadings }`. A fact is a claim that the record makes,
 * with the `entry` that makes it. `facts` is keyed by claim type; notes and vitals are newest first.
 */
export function indexRecord(patientRecord, options, getNoteAnnotation) {
  const extraDrugNames = listUnknownDrugNames(patientRecord.medications);
  const facts = { vital: [], time: [], number: [], term: [], event: [] };
  for (const { kind, time, text, note, isAllergyField } of listEntries(patientRecord, options)) {
    const annotation = note ? getNoteAnnotation(note) : annotateNote(text);
    const { claims, hasTopic } = extractClaims(annotation, { extraDrugNames, isAllergyField });
    const entry = { kind, time, text, hasTopic, minute: time && getLocalMinuteOfDay(time) };
    for (const claim of [...claims, ...listTimestampClaims(entry)]) {
      claim.entry = entry;
      facts[claim.type].push(claim);
    }
  }
  return {
    facts,
    extraDrugNames,
    getLatestReadings: once(() => getLatestReadings(listAllVitals(patientRecord, facts.vital))),
  };
}
