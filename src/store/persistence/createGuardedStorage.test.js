import { createIosStorage } from '../../../dev/fakes/createIosStorage.js';
import { seedActiveShift } from '../../../test/createTestStore.js';
import { createTestDevice } from '../../../test/fixtures/createTestDevice.js';
import expectedState from '../../../test/fixtures/storageVersion1.expected.json';
import fixture from '../../../test/fixtures/storageVersion1.json';
import { selectNotes } from '../selectors/patientSelectors.js';
import { selectActiveShift, selectPastShifts, selectShift } from '../selectors/shiftSelectors.js';
import { selectArchiveIds, selectLoadStatus } from '../selectors/storageSelectors.js';
import { settingsChanged } from '../slices/settingsSlice.js';
import { addNote } from '../thunks/noteThunks.js';
import { endShift, openShift } from '../thunks/pastShiftThunks.js';
import { deleteShift } from '../thunks/shiftThunks.js';
import { deleteAllData, flushStoredData } from '../thunks/storageThunks.js';
import { listArchiveIds } from './createShiftArchive.js';

let ios, device, app;

async function startIosApp(contents, failingOperation) {
  ios = createIosStorage();
  device = await createTestDevice(contents, ios.storage);
  if (failingOperation) ios.failingOperations.add(failingOperation);
  app = await device.startApp();
}

async function restartApp() {
  await jest.advanceTimersByTimeAsync(5000);
  ios.failingOperations.clear();
  ios.reloadManifest();
  app = await device.startApp();
}

async function failPastShiftRead() {
  ios.failingOperations.add('readFile');
  await app.dispatch(openShift('past-shift'));
  ios.failingOperations.clear();
}

async function expectPastShiftAfterRestart() {
  await restartApp();
  await app.dispatch(openShift('past-shift'));
  expect(app.getState().openedShift).toMatchObject(expectedState.openedShift);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('after a failed read of a past shift on iOS', () => {
  beforeEach(async () => {
    await startIosApp(fixture);
    await failPastShiftRead();
  });

  test.each([
    ['changing a setting', settingsChanged({ retentionDays: 7 })],
    ['ending the active shift', endShift()],
    ['deleting the active shift', deleteShift(expectedState.activeShift.shift)],
  ])('%s keeps the past shift', async (description, action) => {
    await app.dispatch(action);
    await expectPastShiftAfterRestart();
  });

  test('a new note is stored', async () => {
    app.dispatch(addNote({ patientId: 'patient-1', text: 'Asleep' }));
    await restartApp();
    expect(selectNotes(app.getState(), 'patient-1').map(({ text }) => text)).toContain('Asleep');
  });

  test('ending the active shift fails until a restart', async () => {
    expect(await app.dispatch(endShift())).toBe(false);
    await restartApp();
    expect(await app.dispatch(endShift())).toBe(true);
  });

  test('deleting all data lets a new shift be ended', async () => {
    await app.dispatch(deleteAllData());
    seedActiveShift(app);
    expect(await app.dispatch(endShift())).toBe(true);
  });
});

describe('deleting another past shift after a failed read on iOS', () => {
  beforeEach(async () => {
    await startIosApp(fixture);
    await app.dispatch(endShift());
    await failPastShiftRead();
    await app.dispatch(deleteShift(selectShift(app.getState(), 'shift-1')));
  });

  test('keeps the shift whose read failed', async () => {
    await expectPastShiftAfterRestart();
  });

  test('leaves no archive of the deleted shift after a restart', async () => {
    await restartApp();
    const storedArchiveIds = listArchiveIds(await ios.storage.getAllKeys());
    expect(selectPastShifts(app.getState())).toMatchObject([{ id: 'past-shift' }]);
    expect(storedArchiveIds).toEqual(selectArchiveIds(app.getState()));
  });
});

test('a read that fails while a shift is being ended on iOS keeps the past shift', async () => {
  await startIosApp(fixture);
  await Promise.all([app.dispatch(endShift()), failPastShiftRead()]);
  await expectPastShiftAfterRestart();
});

test('a failed read before the inline rows are rewritten on iOS keeps the past shift', async () => {
  await startIosApp(fixture, 'writeFile');
  await failPastShiftRead();
  app.dispatch(settingsChanged({ retentionDays: 7 }));
  await expectPastShiftAfterRestart();
});

test('emptying the active row while the iOS manifest is unwritable leaves loadable data', async () => {
  await startIosApp(fixture);
  ios.failingOperations.add('writeManifest');
  await app.dispatch(deleteShift(selectActiveShift(app.getState())));
  await restartApp();
  expect(selectLoadStatus(app.getState())).toBe('loaded');
});

test('the retry of a failed iOS manifest write stores the row', async () => {
  await startIosApp(fixture);
  await ios.storage.removeItem('persist:activeShift');
  ios.failingOperations.add('writeManifest');
  app = await device.startApp();
  seedActiveShift(app);
  app.dispatch(addNote({ patientId: 'patient-1', text: 'Asleep. '.repeat(200) }));
  await app.dispatch(flushStoredData());

  ios.failingOperations.clear();
  await restartApp();

  expect(selectNotes(app.getState(), 'patient-1')).toHaveLength(1);
});

test('a failed read that leaves the row listed, as on Android, does not block ending', async () => {
  app = await (await createTestDevice(fixture)).startApp();
  jest.spyOn(app.services.storage, 'getItem').mockRejectedValueOnce(new Error('Database locked'));
  await app.dispatch(openShift('past-shift'));
  expect(await app.dispatch(endShift())).toBe(true);
});
