import times from 'lodash/times.js';

import { seedActiveShift } from '../../../test/createTestStore.js';
import { buildNote } from '../../../test/factories.js';
import { addUsualShift } from '../../../test/fixtures/addUsualShift.js';
import { createTestDevice } from '../../../test/fixtures/createTestDevice.js';
import { selectNotes } from '../selectors/patientSelectors.js';
import { selectIsShiftFull } from '../selectors/storageSelectors.js';
import { noteSaved } from '../slices/notesSlice.js';
import { endShift, openShift } from '../thunks/pastShiftThunks.js';
import { flushStoredData } from '../thunks/storageThunks.js';

let device, app;

// "é" takes two bytes in UTF-8.
function addNoteOfSize(byteLength) {
  app.dispatch(noteSaved({ note: buildNote({ text: 'é'.repeat(byteLength / 2) }), vitals: [] }));
}

function fillShift() {
  while (!selectIsShiftFull(app.getState())) addNoteOfSize(4000);
}

function countNotes({ getState }) {
  return selectNotes(getState(), 'patient-1').length;
}

beforeEach(async () => {
  device = await createTestDevice();
  app = await device.startApp();
  seedActiveShift(app);
});

test('ten usual shifts in one are not full', () => {
  times(10, () => addUsualShift(app));
  expect(selectIsShiftFull(app.getState())).toBe(false);
});

test('a full shift stores 200 KB more', async () => {
  fillShift();
  addNoteOfSize(200_000);
  expect(await app.dispatch(flushStoredData())).toBe(true);
});

test('a shift that outgrew its row is stored by ending it', async () => {
  fillShift();
  addNoteOfSize(260_000);
  expect(await app.dispatch(flushStoredData())).toBe(false);

  await app.dispatch(endShift());
  await app.dispatch(flushStoredData());

  const restartedApp = await device.startApp();
  await restartedApp.dispatch(openShift('shift-1'));
  expect(countNotes(restartedApp)).toBe(countNotes(app));
});

test('a state over the Android limit leaves the previous row readable', async () => {
  addNoteOfSize(100);
  await app.dispatch(flushStoredData());
  addNoteOfSize(1_600_000);
  await app.dispatch(flushStoredData());
  expect(countNotes(await device.startApp())).toBe(1);
});

test('a shift over the Android limit is not archived', async () => {
  addNoteOfSize(1_600_000);
  expect(await app.dispatch(endShift())).toBe(false);
});
