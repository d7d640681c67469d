import {
  createLoadedStore,
  createTestServices,
  seedActiveShift,
} from '../../../test/createTestStore.js';
import { createTestDevice } from '../../../test/fixtures/createTestDevice.js';
import fixture from '../../../test/fixtures/storageVersion1.json';
import { selectPatientRecord } from '../selectors/patientSelectors.js';
import { selectActiveShift } from '../selectors/shiftSelectors.js';
import { selectLoadFailureReason, selectLoadStatus } from '../selectors/storageSelectors.js';
import { endShift, openShift } from './pastShiftThunks.js';
import { deleteAllData, flushStoredData, loadStoredData } from './storageThunks.js';

async function createServicesWithStoredShift() {
  const services = createTestServices();
  const store = await createLoadedStore(services);
  seedActiveShift(store);
  await store.dispatch(flushStoredData());
  return services;
}

test('a fresh install has no shift', async () => {
  const store = await createLoadedStore();
  expect(selectActiveShift(store.getState())).toBeNull();
});

test('loading again after a transient read failure restores the shift', async () => {
  const services = await createServicesWithStoredShift();
  jest.spyOn(services.storage, 'getItem').mockRejectedValueOnce(new Error('Database locked'));
  const store = await createLoadedStore(services);

  await store.dispatch(loadStoredData());

  expect(selectActiveShift(store.getState())).toMatchObject({ label: 'Jan 8 Night' });
});

test('a row that reads as absent after a failed read is not taken for a fresh install', async () => {
  const services = createTestServices();
  jest.spyOn(services.storage, 'getItem').mockRejectedValueOnce(new Error('Failed to read file'));
  const store = await createLoadedStore(services);

  await store.dispatch(loadStoredData());

  expect(selectLoadStatus(store.getState())).toBe('failed');
});

describe('deleteAllData', () => {
  async function expectFreshInstall(device, app) {
    const { key, rows, files } = await device.readContents();
    expect(key).not.toBe(fixture.key);
    expect(Object.keys(rows)).toEqual([
      'persist:settings',
      'persist:pastShifts',
      'persist:activeShift',
    ]);
    expect(files).toEqual({});

    const freshState = (await createLoadedStore()).getState();
    expect(app.getState()).toEqual(freshState);
    expect((await device.startApp()).getState()).toEqual(freshState);
  }

  describe.each([
    ['a successful load', fixture],
    ['a missing key', { ...fixture, key: null }],
    ['a corrupt row', { ...fixture, rows: { ...fixture.rows, 'persist:activeShift': '{' } }],
    ['an unreadable row', { ...fixture, rows: { 'persist:settings': 'A'.repeat(2_200_000) } }],
  ])('after %s', (description, contents) => {
    test('leaves a fresh install', async () => {
      const device = await createTestDevice(contents);
      const app = await device.startApp();
      await device.fileSystem.writePlaybackFile(new Uint8Array(4));
      expect(await app.dispatch(deleteAllData())).toBe(true);
      await expectFreshInstall(device, app);
    });

    test('lets a new shift be stored', async () => {
      const device = await createTestDevice(contents);
      const app = await device.startApp();
      await app.dispatch(deleteAllData());
      seedActiveShift(app);
      await app.dispatch(flushStoredData());
      expect((await device.startApp()).getState()).toEqual(app.getState());
    });
  });

  test.each([
    ['ending a shift', endShift()],
    ['opening a past shift', openShift('past-shift')],
    ['another deletion', deleteAllData()],
  ])('leaves a fresh install while %s is in progress', async (description, thunk) => {
    const device = await createTestDevice(fixture);
    const app = await device.startApp();
    await Promise.all([app.dispatch(thunk), app.dispatch(deleteAllData())]);
    await expectFreshInstall(device, app);
  });

  test('releases the last selected patient record', async () => {
    const app = await (await createTestDevice(fixture)).startApp();
    selectPatientRecord(app.getState(), 'patient-1');
    await app.dispatch(deleteAllData());
    expect(selectPatientRecord.lastResult()).toBeUndefined();
  });

  test('changes nothing when the key cannot be revoked', async () => {
    const device = await createTestDevice(fixture);
    const app = await device.startApp();
    const contents = await device.readContents();
    app.faults.failWrite(0);
    expect(await app.dispatch(deleteAllData())).toBe(false);
    expect(await device.readContents()).toEqual(contents);
  });

  test('is finished by the next start after a stop', async () => {
    const device = await createTestDevice(fixture);
    const app = await device.startApp();
    app.faults.stopAtWrite(1);
    await app.dispatch(deleteAllData());
    await expectFreshInstall(device, await device.startApp());
  });

  test('reports a failure after the key is revoked as an unfinished deletion', async () => {
    const app = await (await createTestDevice(fixture)).startApp();
    jest.spyOn(app.services.storage, 'clear').mockRejectedValueOnce(new Error('Database locked'));
    await app.dispatch(deleteAllData());
    expect(selectLoadFailureReason(app.getState())).toBe('deletionFailed');
  });

  test('is finished by loading again after a failure', async () => {
    const device = await createTestDevice(fixture);
    const app = await device.startApp();
    jest.spyOn(app.services.storage, 'clear').mockRejectedValueOnce(new Error('Database locked'));
    expect(await app.dispatch(deleteAllData())).toBe(false);
    await app.dispatch(loadStoredData());
    await expectFreshInstall(device, app);
  });
});
