import { selectPatientRecords } from '../../src/store/selectors/patientSelectors.js';
import { selectActiveShift } from '../../src/store/selectors/shiftSelectors.js';
import { addPatient } from '../../src/store/thunks/patientThunks.js';
import { startShift } from '../../src/store/thunks/shiftThunks.js';
import { createLoadedStore } from '../../test/createTestStore.js';
import { loadDemoWard } from './loadDemoWard.js';

const NOW = new Date('2027-01-08T06:40:00');

let store;

function getPatients() {
  return selectPatientRecords(store.getState()).map(({ patient }) => patient);
}

beforeEach(async () => {
  store = await createLoadedStore();
});

test('adds the five demo patients', () => {
  store.dispatch(loadDemoWard(NOW));

  expect(getPatients().map(({ bed }) => bed)).toEqual(['2', '4A', '9', '11B', '12']);
});

test('times the last note in the half hour before now', () => {
  store.dispatch(loadDemoWard(NOW));

  const noteTimes = selectPatientRecords(store.getState())
    .flatMap(({ notes }) => notes)
    .map(({ createdAt }) => Date.parse(createdAt));
  expect(new Date(Math.max(...noteTimes))).toEqual(new Date('2027-01-08T06:20:00'));
});

test('keeps the active shift', () => {
  const shift = store.dispatch(startShift({ label: 'Ward 5', startedAt: NOW.toISOString() }));

  store.dispatch(loadDemoWard(NOW));

  expect(selectActiveShift(store.getState())).toEqual(shift);
});

test('skips a demo patient whose bed is occupied', () => {
  store.dispatch(startShift({ startedAt: NOW.toISOString() }));
  const patient = store.dispatch(addPatient({ bed: '4A', alias: 'K.W.' }));

  store.dispatch(loadDemoWard(NOW));

  expect(getPatients().filter(({ bed }) => bed === '4A')).toEqual([patient]);
});
