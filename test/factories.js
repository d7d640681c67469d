import uniqueId from 'lodash/uniqueId.js';

import { buildVitalValues, getEntryReadings } from '../src/domain/vitals/vitalEntries.js';

// Shifts and patients have fixed default ids, so that default records belong to each other.
const SHIFT_ID = 'shift-1';
const PATIENT_ID = 'patient-1';

// Built from local times, so that they format identically in every time zone.
const SHIFT_START_TIME = new Date('2027-01-08T19:00').toISOString();
const ENTRY_TIME = new Date('2027-01-09T06:15').toISOString();
const REPORT_TIME = new Date('2027-01-09T06:40').toISOString();

export function buildShift(overrides) {
  return {
    id: SHIFT_ID,
    label: 'Jan 8 Night',
    startedAt: SHIFT_START_TIME,
    endedAt: null,
    status: 'active',
    ...overrides,
  };
}

export function buildPatient(overrides) {
  return {
    id: PATIENT_ID,
    shiftId: SHIFT_ID,
    bed: '2',
    alias: 'R.M.',
    age: 67,
    sex: 'M',
    diagnosis: '',
    allergies: '',
    codeStatus: '',
    admitDate: null,
    history: '',
    createdAt: SHIFT_START_TIME,
    ...overrides,
  };
}

export function buildNote(overrides) {
  const createdAt = overrides?.createdAt ?? ENTRY_TIME;
  return {
    id: uniqueId('note-'),
    patientId: PATIENT_ID,
    text: 'Resting comfortably',
    source: 'typed',
    audioUri: null,
    transcriptStatus: 'done',
    isUrgent: false,
    urgentReason: null,
    createdAt,
    updatedAt: createdAt,
    ...overrides,
  };
}

/** Values default to null. `isUrgent` and `urgentReasons` follow from the values in `overrides`. */
export function buildVitalEntry(overrides = {}) {
  return {
    id: uniqueId('vital-entry-'),
    patientId: PATIENT_ID,
    noteId: null,
    recordedAt: ENTRY_TIME,
    ...buildVitalValues(getEntryReadings(overrides)),
    ...overrides,
  };
}

export function buildMedication(overrides) {
  return {
    id: uniqueId('medication-'),
    patientId: PATIENT_ID,
    name: 'Lisinopril',
    dose: '20 mg',
    route: 'PO',
    frequency: 'daily',
    lastGivenAt: null,
    nextDueAt: null,
    status: 'active',
    ...overrides,
  };
}

export function buildTask(overrides) {
  return {
    id: uniqueId('task-'),
    patientId: PATIENT_ID,
    title: 'Repeat lactate',
    priority: 'pending',
    completed: false,
    completedAt: null,
    dueAt: null,
    sortIndex: 0,
    ...overrides,
  };
}

export function buildReport(overrides) {
  return {
    id: uniqueId('report-'),
    patientId: PATIENT_ID,
    situation: 'Febrile overnight.',
    background: 'Sigmoid colectomy.',
    assessment: 'Abdomen tender.',
    recommendation: 'Keep NPO.',
    origin: 'ai',
    edited: false,
    createdAt: REPORT_TIME,
    ...overrides,
  };
}

export function buildPatientRecord(overrides) {
  return {
    patient: buildPatient(),
    notes: [],
    vitals: [],
    medications: [],
    tasks: [],
    ...overrides,
  };
}
