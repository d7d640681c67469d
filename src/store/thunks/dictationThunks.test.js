import { createFakeTranscriber } from '../../../dev/fakes/createFakeTranscriber.js';
import {
  createLoadedStore,
  createTestServices,
  seedActiveShift,
} from '../../../test/createTestStore.js';
import { buildPatient } from '../../../test/factories.js';
import { selectActiveNote, selectDictation } from '../selectors/dictationSelectors.js';
import { noteDeleted } from '../slices/notesSlice.js';
import { patientDeleted } from '../slices/patientsSlice.js';
import {
  confirmVoiceNote,
  revertVoiceConfirmation,
  startDictation,
  stopDictation,
} from './dictationThunks.js';
import { addNote } from './noteThunks.js';
import { flushStoredData } from './storageThunks.js';

const patientId = buildPatient().id;
const noteId = 'voice-note';

async function createShiftStore(mode) {
  const services = createTestServices({ transcriber: createFakeTranscriber({ mode }) });
  const store = await createLoadedStore(services);
  seedActiveShift(store);
  return { store, services };
}

async function recordTwoSeconds(mode) {
  const { store, services } = await createShiftStore(mode);
  await store.dispatch(startDictation({ patientId, noteId }));
  const writeSegment = services.audioStore.createSegmentWriter(
    services.audioStore.createAudioUri(noteId),
  );
  await writeSegment(0, { samples: new Int16Array(32_000), sampleRate: 16_000 });
  return { store, services };
}

async function countRecordings({ audioStore }) {
  await jest.advanceTimersByTimeAsync(0);
  return (await audioStore.listAudioUris()).length;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('audio is deleted once the transcript is stored', async () => {
  const { store, services } = await recordTwoSeconds('working');
  await store.dispatch(stopDictation());
  expect(await countRecordings(services)).toBe(0);
});

test('audio is kept when the transcript cannot be stored', async () => {
  const { store, services } = await recordTwoSeconds('working');
  jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('Disk full'));
  await store.dispatch(stopDictation());
  expect(await countRecordings(services)).toBe(1);
});

test('audio is kept when transcription fails', async () => {
  const { store, services } = await recordTwoSeconds('failing');
  await store.dispatch(stopDictation());
  expect(await countRecordings(services)).toBe(1);
});

test.each([
  ['note', noteDeleted({ id: noteId, patientId })],
  ['patient', patientDeleted(patientId)],
])('audio is deleted with its %s', async (description, action) => {
  const { store, services } = await recordTwoSeconds('failing');
  await store.dispatch(stopDictation());
  store.dispatch(action);
  expect(await countRecordings(services)).toBe(0);
});

test('a transcript that arrives for a deleted note is dropped', async () => {
  const { store } = await recordTwoSeconds('working');
  const pendingStop = store.dispatch(stopDictation());
  store.dispatch(noteDeleted({ id: noteId, patientId }));
  await pendingStop;
  expect(selectActiveNote(store.getState(), noteId)).toBeUndefined();
});

describe('after the app is killed while recording', () => {
  let restartedStore, services;

  beforeEach(async () => {
    const app = await recordTwoSeconds('working');
    await app.store.dispatch(flushStoredData());
    services = app.services;
    restartedStore = await createLoadedStore(services);
  });

  test('the note can be retried', () => {
    expect(selectActiveNote(restartedStore.getState(), noteId)).toMatchObject({
      transcriptStatus: 'failed',
      durationMs: 2000,
    });
  });

  test('the audio is kept', async () => {
    expect(await countRecordings(services)).toBe(1);
  });
});

describe('a stop during start', () => {
  let store, startSpy;

  beforeEach(async () => {
    const app = await createShiftStore('silent');
    store = app.store;
    startSpy = jest.spyOn(app.services.transcriber, 'start');
    await Promise.all([
      store.dispatch(startDictation({ patientId, noteId })),
      store.dispatch(stopDictation()),
    ]);
  });

  test('leaves the microphone off', () => {
    expect(startSpy).not.toHaveBeenCalled();
  });

  test('leaves no note', () => {
    expect(selectActiveNote(store.getState(), noteId)).toBeUndefined();
  });
});

test('a late start failure does not end the next recording', async () => {
  const { store, services } = await createShiftStore('silent');
  let rejectStart;
  jest
    .spyOn(services.transcriber, 'start')
    .mockReturnValueOnce(new Promise((resolve, reject) => (rejectStart = reject)));
  const firstStart = store.dispatch(startDictation({ patientId, noteId }));
  await jest.advanceTimersByTimeAsync(0);
  await store.dispatch(stopDictation());
  await store.dispatch(startDictation({ patientId, noteId: 'second-note' }));

  rejectStart(new Error('Busy'));
  await firstStart;

  expect(selectDictation(store.getState()).isRecording).toBe(true);
});

describe('undoing a confirmation', () => {
  let store;

  beforeEach(async () => {
    ({ store } = await createShiftStore('working'));
    store.dispatch(addNote({ id: noteId, patientId, text: 'temp 39', isDraft: true }));
    store.dispatch(confirmVoiceNote(noteId));
    store.dispatch(revertVoiceConfirmation(noteId));
  });

  test('restores the draft', () => {
    expect(selectActiveNote(store.getState(), noteId)).toMatchObject({
      text: 'temp 39',
      isDraft: true,
    });
  });

  test('removes its vitals', () => {
    expect(store.getState().activeShift.vitals[patientId]).toEqual([]);
  });
});
