import { seedActiveShift } from '../../../test/createTestStore.js';
import { buildNote, buildPatient, buildShift } from '../../../test/factories.js';
import { createTestDevice } from '../../../test/fixtures/createTestDevice.js';
import fixture from '../../../test/fixtures/storageVersion1.json';
import { selectNoteDraft } from '../selectors/patientSelectors.js';
import { selectHasWriteFailure } from '../selectors/storageSelectors.js';
import { noteDraftChanged } from '../slices/noteDraftsSlice.js';
import { endShift } from '../thunks/pastShiftThunks.js';
import { flushStoredData } from '../thunks/storageThunks.js';

let device, app;

function changeDraft(text) {
  app.dispatch(noteDraftChanged({ patientId: 'patient-1', draft: { text } }));
}

async function typeDraft(text) {
  for (let length = 1; length <= text.length; length += 1) {
    changeDraft(text.slice(0, length));
    await jest.advanceTimersByTimeAsync(20);
  }
  await jest.advanceTimersByTimeAsync(200);
}

async function readStoredDraft() {
  const restartedApp = await device.startApp();
  return selectNoteDraft(restartedApp.getState(), 'patient-1').text;
}

beforeEach(async () => {
  jest.useFakeTimers();
  device = await createTestDevice(fixture);
  app = await device.startApp();
  await jest.advanceTimersByTimeAsync(1000);
});

afterEach(() => jest.useRealTimers());

test('the latest keystroke is stored without a flush', async () => {
  await typeDraft('BP 90/60');
  expect(await readStoredDraft()).toBe('BP 90/60');
});

test('a burst of keystrokes is encrypted at its start and its end only', async () => {
  const encryptBytes = jest.spyOn(app.services.encryption, 'encryptBytes');
  await typeDraft('BP 90/60');
  expect(encryptBytes).toHaveBeenCalledTimes(2);
});

test('a flush does not wait for the interval', async () => {
  await app.dispatch(flushStoredData());
  changeDraft('Awake');
  await app.dispatch(flushStoredData());
  expect(await readStoredDraft()).toBe('Awake');
});

test('no slice or archive write starts while a write is in flight', async () => {
  const setItem = jest
    .spyOn(app.services.storage, 'setItem')
    .mockReturnValue(new Promise(() => {}));
  await typeDraft('Awake');
  app.dispatch(endShift());
  await jest.advanceTimersByTimeAsync(5000);
  expect(setItem).toHaveBeenCalledTimes(1);
});

describe('a failed write', () => {
  beforeEach(async () => {
    app.faults.failWrite(0);
    await typeDraft('Awake');
  });

  test('is reported until a retry succeeds', async () => {
    expect(selectHasWriteFailure(app.getState())).toBe(true);
    await jest.advanceTimersByTimeAsync(2000);
    expect(selectHasWriteFailure(app.getState())).toBe(false);
  });

  test('is retried with the latest state', async () => {
    await jest.advanceTimersByTimeAsync(2000);
    expect(await readStoredDraft()).toBe('Awake');
  });
});

test('raw rows hold no note text, alias or diagnosis', async () => {
  await app.dispatch(endShift());
  seedActiveShift(app, {
    shift: buildShift({ id: 'shift-2' }),
    patients: [buildPatient({ diagnosis: 'Sigmoid colectomy' })],
    notes: [buildNote({ text: 'Dressing dry' })],
  });
  await app.dispatch(flushStoredData());

  const rows = Object.values((await device.readContents()).rows);
  const decodedRows = rows.map((row) => Buffer.from(row, 'base64').toString());
  expect(rows).toHaveLength(5);
  expect([...rows, ...decodedRows].join()).not.toMatch(/Dressing dry|R\.M\.|colectomy/);
});
