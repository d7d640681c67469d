import { addMinutes } from 'date-fns/addMinutes';
import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';
import uniqueId from 'lodash/uniqueId.js';

import { buildNewNoteFields, buildNoteWithVitals } from '../../src/domain/notes/buildNote.js';
import { buildVitalValues, getEntryReadings } from '../../src/domain/vitals/vitalEntries.js';
import scenarios from './wardScenarios.json' with { type: 'json' };

/** Fictional, model-written patients. Each time is in minutes from a shift start of 19:00. */
export const WARD_SCENARIOS = scenarios;

export const LAST_ENTRY_MINUTE = Math.max(
  ...scenarios.flatMap(({ notes, vitals }) => [...notes, ...vitals]).map(({ minute }) => minute),
);

/** Returns the patientRecord that the app would hold after the scenario's entries were made. */
export function buildScenarioRecord(
  scenario,
  shiftStartTime,
  { shiftId = 'demo-shift', createId = () => uniqueId('demo-') } = {},
) {
  const patientId = createId();

  function getTimestamp(minute) {
    return minute === null ? null : addMinutes(shiftStartTime, minute).toISOString();
  }

  function addIds(fields) {
    return { ...fields, id: createId(), patientId };
  }

  function buildPatient({ admitDaysAgo, ...details }) {
    const admitDate = format(subDays(shiftStartTime, admitDaysAgo), 'yyyy-MM-dd');
    return { ...details, id: patientId, shiftId, admitDate, createdAt: getTimestamp(0) };
  }

  function buildScenarioNote({ minute, ...fields }) {
    const now = addMinutes(shiftStartTime, minute);
    const noteFields = buildNewNoteFields({ ...fields, patientId }, { createId, now });
    return buildNoteWithVitals(noteFields, createId);
  }

  function buildFormEntry({ minute, ...values }) {
    const vitalValues = buildVitalValues(getEntryReadings(values));
    return addIds({ ...vitalValues, noteId: null, recordedAt: getTimestamp(minute) });
  }

  function buildMedication({ lastGivenMinute, nextDueMinute, ...fields }) {
    const lastGivenAt = getTimestamp(lastGivenMinute);
    return addIds({ ...fields, lastGivenAt, nextDueAt: getTimestamp(nextDueMinute) });
  }

  function buildTask({ dueMinute, ...fields }, sortIndex) {
    const completedMinute = Math.min(dueMinute ?? Infinity, LAST_ENTRY_MINUTE);
    const completedAt = fields.completed ? getTimestamp(completedMinute) : null;
    return addIds({ ...fields, sortIndex, dueAt: getTimestamp(dueMinute), completedAt });
  }

  const notesWithVitals = scenario.notes.map(buildScenarioNote);
  return {
    patient: buildPatient(scenario.patient),
    notes: notesWithVitals.map(({ note }) => note),
    vitals: [
      ...notesWithVitals.flatMap(({ vitals }) => vitals),
      ...scenario.vitals.map(buildFormEntry),
    ],
    medications: scenario.medications.map(buildMedication),
    tasks: scenario.tasks.map(buildTask),
  };
}

/**
 * Compares by case-insensitive substring. `missingFacts` holds each `mustMention` group (an array
 * of spellings) that `text` lacks; `forbiddenMentions` holds each `mustNotMention` string it has.
 */
export function scoreReport({ mustMention, mustNotMention }, text) {
  const lowerCaseText = text.toLowerCase();

  function isMentioned(phrase) {
    return lowerCaseText.includes(phrase.toLowerCase());
  }

  return {
    missingFacts: mustMention.filter((spellings) => !spellings.some(isMentioned)),
    forbiddenMentions: mustNotMention.filter(isMentioned),
  };
}
