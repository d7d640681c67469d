import { buildNote, buildPatient } from '../../../test/factories.js';
import { createTestDevice } from '../../../test/fixtures/createTestDevice.js';
import expectedState from '../../../test/fixtures/storageVersion1.expected.json';
import fixture from '../../../test/fixtures/storageVersion1.json';
import { selectNotes } from '../selectors/patientSelectors.js';
import { selectPastShifts, selectShift } from '../selectors/shiftSelectors.js';
import { noteSaved } from '../slices/notesSlice.js';
import { pastShiftsDeleted } from '../slices/pastShiftsSlice.js';
import { patientSaved } from '../slices/patientsSlice.js';
import { settingsChanged } from '../slices/settingsSlice.js';
import { addNote } from '../thunks/noteThunks.js';
import { endShift, openShift } from '../thunks/pastShiftThunks.js';
import { deletePatient } from '../thunks/patientThunks.js';
import { deleteShift } from '../thunks/shiftThunks.js';

const activeRecords = expectedState.activeShift;
const pastRecords = expectedState.openedShift.records;

let device, app;

/** Calls `onWrite` before each write of `rowKey` in this run of the app. */
function interceptWrites(rowKey, onWrite) {
  const { setItem } = app.services.storage;
  jest.spyOn(app.services.storage, 'setItem').mockImplementation(async (key, value) => {
    if (key === rowKey) await onWrite();
    return setItem(key, value);
  });
}

function failWrites(rowKey) {
  interceptWrites(rowKey, () => Promise.reject(new Error('Disk full')));
}

function getShiftData({ getState }) {
  return { activeShift: getState().activeShift, pastShifts: selectPastShifts(getState()) };
}

async function restartApp() {
  await jest.advanceTimersByTimeAsync(5000);
  app = await device.startApp();
}

beforeEach(async () => {
  jest.useFakeTimers();
  device = await createTestDevice(fixture);
  app = await device.startApp();
  await app.dispatch(openShift('past-shift'));
});

afterEach(() => jest.useRealTimers());

describe.each([
  ['ending a shift', 'persist:pastShifts', endShift()],
  ['deleting the active shift', 'persist:activeShift', deleteShift(activeRecords.shift)],
  ['deleting a past shift', 'persist:pastShifts', deleteShift(pastRecords.shift)],
  ['deleting a patient', 'persist:activeShift', deletePatient(activeRecords.patients['patient-1'])],
  [
    'deleting a past patient',
    'persist:pastShifts',
    deletePatient(Object.values(pastRecords.patients)[0]),
  ],
])('%s', (description, rowKey, thunk) => {
  test('is stored when it resolves to true', async () => {
    expect(await app.dispatch(thunk)).toBe(true);
    expect(getShiftData(await device.startApp())).toEqual(getShiftData(app));
  });

  test(`resolves to false when ${rowKey} cannot be written`, async () => {
    failWrites(rowKey);
    expect(await app.dispatch(thunk)).toBe(false);
  });

  test(`changes no record when ${rowKey} cannot be written`, async () => {
    const expectedData = getShiftData(app);
    failWrites(rowKey);
    await app.dispatch(thunk);
    expect(getShiftData(app)).toEqual(expectedData);
  });
});

describe('an ended shift that the unwritable active row still holds', () => {
  beforeEach(async () => {
    failWrites('persist:activeShift');
    await app.dispatch(endShift());
  });

  test.each([
    ['the nurse', deleteShift({ id: 'shift-1', status: 'ended' })],
    ['retention', pastShiftsDeleted(['shift-1'])],
  ])('stays deleted after %s deletes it', async (description, action) => {
    await app.dispatch(action);
    await restartApp();
    expect(selectShift(app.getState(), 'shift-1')).toBeUndefined();
  });

  test('stays deleted when the next run cannot write the active row either', async () => {
    app.dispatch(pastShiftsDeleted(['shift-1']));
    const staleRow = await device.storage.getItem('persist:activeShift');
    await restartApp();
    await device.storage.setItem('persist:activeShift', staleRow);
    await restartApp();
    expect(selectShift(app.getState(), 'shift-1')).toBeUndefined();
  });
});

test('the next start prunes the id of a deleted shift that no row holds', async () => {
  await app.dispatch(deleteShift(pastRecords.shift));
  await restartApp();
  expect(app.getState().pastShifts.deletedShiftIds).toEqual([]);
});

test('a note that arrives while the ended shift is being listed is archived', async () => {
  const addLateNote = () => app.dispatch(addNote({ patientId: 'patient-1', text: 'Late' }));
  interceptWrites('persist:pastShifts', jest.fn().mockImplementationOnce(addLateNote));
  await app.dispatch(endShift());
  await restartApp();
  await app.dispatch(openShift('shift-1'));
  expect(selectNotes(app.getState(), 'patient-1').map(({ text }) => text)).toContain('Late');
});

test('a note is stored after ending fails for an unwritable list', async () => {
  failWrites('persist:pastShifts');
  await app.dispatch(endShift());
  app.dispatch(addNote({ patientId: 'patient-1', text: 'Asleep' }));
  await restartApp();
  expect(selectNotes(app.getState(), 'patient-1').map(({ text }) => text)).toContain('Asleep');
});

test('an unwritable settings row does not block a deletion', async () => {
  failWrites('persist:settings');
  app.dispatch(settingsChanged({ onboardingSeen: false }));
  expect(await app.dispatch(deleteShift(pastRecords.shift))).toBe(true);
});

test('deleting a patient lets an oversized shift end', async () => {
  const patient = buildPatient({ id: 'oversized-patient' });
  app.dispatch(patientSaved(patient));
  for (const [patientId, length] of [
    ['patient-1', 1_440_000],
    [patient.id, 80_000],
  ]) {
    app.dispatch(
      noteSaved({ note: buildNote({ patientId, text: 'x'.repeat(length) }), vitals: [] }),
    );
  }
  await app.dispatch(deletePatient(patient));
  expect(await app.dispatch(endShift())).toBe(true);
});
