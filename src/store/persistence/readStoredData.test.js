import pickBy from 'lodash/pickBy.js';

import { createTestDevice } from '../../../test/fixtures/createTestDevice.js';
import expectedState from '../../../test/fixtures/storageVersion1.expected.json';
import fixture from '../../../test/fixtures/storageVersion1.json';
import { selectHasShiftOpenFailed, selectShiftRecords } from '../selectors/shiftSelectors.js';
import { selectLoadFailureReason, selectLoadStatus } from '../selectors/storageSelectors.js';
import { settingsChanged } from '../slices/settingsSlice.js';
import { endShift, openShift } from '../thunks/pastShiftThunks.js';
import { flushStoredData, loadStoredData } from '../thunks/storageThunks.js';
import { MIGRATIONS } from './migrations.js';

const ARCHIVE_ROW_KEY = Object.keys(fixture.rows).find((key) => key.startsWith('archive:'));
const LABEL_MIGRATIONS = [
  ...MIGRATIONS,
  {
    activeShift: (state) => ({
      ...state,
      shift: { ...state.shift, label: `${state.shift.label}!` },
    }),
  },
];

function replaceRows(rows) {
  return { ...fixture, rows: pickBy({ ...fixture.rows, ...rows }) };
}

describe('version 1', () => {
  test('opens with every record', async () => {
    const app = await (await createTestDevice(fixture)).startApp();
    await app.dispatch(openShift('past-shift'));
    expect(app.getState()).toMatchObject(expectedState);
  });

  test('opens with its audio', async () => {
    const { services } = await (await createTestDevice(fixture)).startApp();
    expect(await services.audioStore.getDurationMs('recordings/voice-patient-1')).toBe(2);
  });
});

describe.each([
  {
    description: 'a truncated row',
    expectedReason: 'corrupt',
    contents: replaceRows({
      'persist:activeShift': fixture.rows['persist:activeShift'].slice(0, -8),
    }),
  },
  {
    description: 'a corrupt list of past shifts',
    expectedReason: 'corrupt',
    contents: replaceRows({ 'persist:pastShifts': '{' }),
  },
  {
    description: 'a missing list of past shifts',
    expectedReason: 'corrupt',
    contents: replaceRows({ 'persist:pastShifts': null }),
  },
  {
    description: 'an oversized row',
    expectedReason: 'unreadable',
    contents: replaceRows({ 'persist:pastShifts': 'A'.repeat(2_200_000) }),
  },
  {
    description: 'a missing key',
    expectedReason: 'missingKey',
    contents: { ...fixture, key: null },
  },
  {
    description: 'a migration that throws',
    expectedReason: 'migrationFailed',
    contents: fixture,
    migrations: [{ settings: () => JSON.parse('{') }],
  },
])('$description', ({ expectedReason, contents, migrations }) => {
  test(`fails to load as ${expectedReason}`, async () => {
    const app = await (await createTestDevice(contents)).startApp(migrations);
    expect(selectLoadFailureReason(app.getState())).toBe(expectedReason);
  });

  test('blocks every write and deletion', async () => {
    const app = await (await createTestDevice(contents)).startApp(migrations);
    app.dispatch(settingsChanged({ onboardingSeen: true }));
    await app.dispatch(flushStoredData());
    expect(app.faults.getWriteCount()).toBe(0);
  });
});

test('data from a newer version fails to load', async () => {
  const device = await createTestDevice();
  await device.startApp(LABEL_MIGRATIONS);
  const app = await device.startApp();
  expect(selectLoadFailureReason(app.getState())).toBe('newerVersion');
});

test('an archive is migrated when it is opened', async () => {
  const app = await (await createTestDevice(fixture)).startApp(LABEL_MIGRATIONS);
  await app.dispatch(openShift('past-shift'));
  expect(selectShiftRecords(app.getState(), 'past-shift').shift.label).toBe('Jan 7 Night!');
});

test('a migration applies once to a shift', async () => {
  const device = await createTestDevice(fixture);
  const firstApp = await device.startApp(LABEL_MIGRATIONS);
  await firstApp.dispatch(endShift());
  await firstApp.dispatch(flushStoredData());
  const app = await device.startApp(LABEL_MIGRATIONS);
  await app.dispatch(openShift('shift-1'));
  expect(selectShiftRecords(app.getState(), 'shift-1').shift.label).toBe('Jan 8 Night!');
});

describe('a failed key read', () => {
  let app;

  beforeEach(async () => {
    const device = await createTestDevice(fixture);
    jest.spyOn(device.keyStore, 'readKey').mockRejectedValueOnce(new Error('Keychain locked'));
    app = await device.startApp();
  });

  test('is not a missing key', () => {
    expect(selectLoadFailureReason(app.getState())).toBe('unreadable');
  });

  test('can be retried', async () => {
    await app.dispatch(loadStoredData());
    expect(app.getState().activeShift).toMatchObject(expectedState.activeShift);
  });
});

test('a key that outlived an uninstall loads as a fresh install', async () => {
  const app = await (await createTestDevice({ key: fixture.key })).startApp();
  expect(selectLoadStatus(app.getState())).toBe('loaded');
});

test('a listed row that reads as absent fails to load', async () => {
  const device = await createTestDevice(fixture);
  jest.spyOn(device.storage, 'getItem').mockResolvedValueOnce(null);
  const app = await device.startApp();
  expect(selectLoadFailureReason(app.getState())).toBe('unreadable');
});

test('only an orphan archive is removed at start', async () => {
  const device = await createTestDevice(replaceRows({ 'archive:orphan': 'AAAA' }));
  await device.startApp();
  expect(await device.storage.getAllKeys()).toEqual(Object.keys(fixture.rows));
});

test('a corrupt past shift does not block another', async () => {
  const app = await (await createTestDevice(replaceRows({ [ARCHIVE_ROW_KEY]: 'AAAA' }))).startApp();
  await app.dispatch(endShift());

  await app.dispatch(openShift('past-shift'));
  expect(selectHasShiftOpenFailed(app.getState(), 'past-shift')).toBe(true);

  await app.dispatch(openShift('shift-1'));
  expect(selectShiftRecords(app.getState(), 'shift-1').shift.status).toBe('ended');
});
