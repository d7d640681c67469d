import uniqueId from 'lodash/uniqueId.js';

import { buildMedication, buildPatientRecord, buildTask } from '../../../test/factories.js';
import { carryOverRecord } from './carryOverRecord.js';

const PAST_TIME = new Date('2027-01-09T09:00').toISOString();
const FUTURE_TIME = new Date('2027-01-09T21:00').toISOString();

function buildCarriedRecord(recordOverrides) {
  const options = {
    shiftId: 'shift-2',
    now: new Date('2027-01-09T19:00'),
    createId: () => uniqueId('new-'),
  };
  return carryOverRecord(buildPatientRecord(recordOverrides), options);
}

test('the patient is a new record of the new shift', () => {
  expect(buildCarriedRecord().patient).toMatchObject({
    id: expect.stringMatching(/^new-/),
    shiftId: 'shift-2',
    alias: 'R.M.',
  });
});

test('the patient needs checking against the chart', () => {
  expect(buildCarriedRecord().patient.needsChartCheck).toBe(true);
});

test('active and held medications are carried over, and stopped ones are not', () => {
  const medications = ['active', 'held', 'stopped'].map((status) => buildMedication({ status }));
  expect(buildCarriedRecord({ medications }).medications).toMatchObject([
    { status: 'active' },
    { status: 'held' },
  ]);
});

test('only open tasks are carried over', () => {
  const { tasks } = buildCarriedRecord({
    tasks: [buildTask({ title: 'Open' }), buildTask({ completed: true })],
  });
  expect(tasks).toMatchObject([{ title: 'Open' }]);
});

test('a carried-over task has the new patientId', () => {
  const { patient, tasks } = buildCarriedRecord({ tasks: [buildTask()] });
  expect(tasks).toMatchObject([{ patientId: patient.id }]);
});

test('the last-given time is cleared', () => {
  expect(
    buildCarriedRecord({ medications: [buildMedication({ lastGivenAt: PAST_TIME })] }).medications,
  ).toMatchObject([{ lastGivenAt: null }]);
});

test.each([
  ['past', PAST_TIME, null],
  ['future', FUTURE_TIME, FUTURE_TIME],
])('a %s due time %s becomes %s', (description, dueAt, expectedDueAt) => {
  expect(
    buildCarriedRecord({
      medications: [buildMedication({ nextDueAt: dueAt })],
      tasks: [buildTask({ dueAt })],
    }),
  ).toMatchObject({
    medications: [{ nextDueAt: expectedDueAt }],
    tasks: [{ dueAt: expectedDueAt }],
  });
});
