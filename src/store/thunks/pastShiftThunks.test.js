import { setImmediate } from 'node:timers/promises';

import {
  createLoadedStore,
  createTestServices,
  seedActiveShift,
} from '../../../test/createTestStore.js';
import { buildNote, buildPatient, buildShift } from '../../../test/factories.js';
import { listArchiveIds } from '../persistence/createShiftArchive.js';
import { selectNotes } from '../selectors/patientSelectors.js';
import { selectActiveShift, selectPastShifts } from '../selectors/shiftSelectors.js';
import { noteDraftChanged } from '../slices/noteDraftsSlice.js';
import { addNote } from './noteThunks.js';
import { endShift, openShift } from './pastShiftThunks.js';
import { deletePatient } from './patientThunks.js';
import { deleteShift } from './shiftThunks.js';
import { flushStoredData } from './storageThunks.js';

const patient = buildPatient();

let services;
let store;

async function readArchivedNoteTexts() {
  await store.dispatch(flushStoredData());
  const restartedStore = await createLoadedStore(services);
  await restartedStore.dispatch(openShift(buildShift().id));
  return selectNotes(restartedStore.getState(), patient.id).map(({ text }) => text);
}

async function countStoredItems() {
  await setImmediate();
  const rowKeys = await services.storage.getAllKeys();
  return {
    archiveCount: listArchiveIds(rowKeys).length,
    recordingCount: (await services.audioStore.listAudioUris()).length,
  };
}

beforeEach(async () => {
  services = createTestServices();
  store = await createLoadedStore(services);
  const audioUri = services.audioStore.createAudioUri('voice-note');
  seedActiveShift(store, {
    notes: [buildNote({ text: 'Awake', audioUri, transcriptStatus: 'failed' })],
  });
  await services.audioStore.createSegmentWriter(audioUri)(0, {
    samples: new Int16Array(16),
    sampleRate: 16_000,
  });
});

test('an ended shift opens after a restart', async () => {
  await store.dispatch(endShift());
  expect(await readArchivedNoteTexts()).toEqual(['Awake']);
});

test('ending saves an unsent quick note', async () => {
  store.dispatch(noteDraftChanged({ patientId: patient.id, draft: { text: 'Unsent' } }));
  await store.dispatch(endShift());
  expect(await readArchivedNoteTexts()).toEqual(['Awake', 'Unsent']);
});

test('ending saves the vitals in an unsent quick note', async () => {
  store.dispatch(noteDraftChanged({ patientId: patient.id, draft: { text: 'HR 84' } }));
  await store.dispatch(endShift());
  const { vitals } = store.getState().openedShift.records;
  expect(vitals[patient.id]).toMatchObject([{ heartRate: 84 }]);
});

test('a shift that starts while the archive is written stays active', async () => {
  const pendingEnd = store.dispatch(endShift());
  await store.dispatch(deleteShift(buildShift()));
  seedActiveShift(store, { shift: buildShift({ id: 'next-shift' }) });
  await pendingEnd;
  expect(selectActiveShift(store.getState())).toMatchObject({ id: 'next-shift' });
});

test('a note that arrives while the archive is written is archived', async () => {
  const pendingEnd = store.dispatch(endShift());
  store.dispatch(addNote({ patientId: patient.id, text: 'Late' }));
  await pendingEnd;
  expect(await readArchivedNoteTexts()).toEqual(['Awake', 'Late']);
});

test('ending keeps the audio of an untranscribed note', async () => {
  await store.dispatch(endShift());
  expect(await countStoredItems()).toEqual({ archiveCount: 1, recordingCount: 1 });
});

test('the shift stays active when its archive cannot be written', async () => {
  await store.dispatch(flushStoredData());
  jest.spyOn(services.storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
  expect(await store.dispatch(endShift())).toBe(false);
  expect(selectActiveShift(store.getState())).toEqual(buildShift());
});

test('deleting a past patient leaves no record or audio of theirs', async () => {
  await store.dispatch(endShift());
  await store.dispatch(deletePatient(patient));
  expect(await countStoredItems()).toEqual({ archiveCount: 1, recordingCount: 0 });
  expect(await readArchivedNoteTexts()).toEqual([]);
});

test('deleting a past shift leaves no row or audio', async () => {
  await store.dispatch(endShift());
  await store.dispatch(deleteShift(selectPastShifts(store.getState())[0]));
  expect(await countStoredItems()).toEqual({ archiveCount: 0, recordingCount: 0 });
});

test('deleting the active shift leaves no record or audio', async () => {
  await store.dispatch(deleteShift(buildShift()));
  expect(JSON.stringify(store.getState())).not.toContain(patient.id);
  expect(await countStoredItems()).toEqual({ archiveCount: 0, recordingCount: 0 });
});
