import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as delay } from 'node:timers/promises';

import { createFakeMicrophone } from '../dev/fakes/createFakeMicrophone.js';
import { createMemoryFileSystem } from '../dev/fakes/createMemoryFileSystem.js';
import { createJsonHandler, startBackend } from '../server/testing/startBackend.js';
import { decodeWav } from '../src/domain/audio/wav.js';
import { createAudioStore } from '../src/services/audio/createAudioStore.js';
import { createTranscriber } from '../src/services/audio/createTranscriber.js';
import { createBackendClient } from '../src/services/createBackendClient.js';
import { selectActiveNote } from '../src/store/selectors/dictationSelectors.js';
import { selectVitals } from '../src/store/selectors/patientSelectors.js';
import {
  confirmVoiceNote,
  startDictation,
  stopDictation,
} from '../src/store/thunks/dictationThunks.js';
import { createLoadedStore, createTestServices, seedActiveShift } from '../test/createTestStore.js';
import { buildPatient } from '../test/factories.js';
import { recognizeSpeech, synthesizeSpeech } from './speechTools.js';

const SENTENCES = [
  'blood pressure is one twenty over eighty and heart rate is seventy two',
  'temperature is thirty nine point two and the doctor has been notified',
  'patient had a fall in the bathroom with no bleeding',
];
const PATIENT_ID = buildPatient().id;
const NOTE_ID = 'voice-note';
const SAMPLE_RATE = 16_000;
const PCM16_FULL_SCALE = 32_768;
const BUFFER_MS = 100;
const BUFFER_LENGTH = (SAMPLE_RATE * BUFFER_MS) / 1000;
// Not zero, or a slow recogniser would extend a pause to MUTED_TIMEOUT_MS and end the recording.
const ONE_SECOND_PAUSE = new Float32Array(SAMPLE_RATE).fill(Number.EPSILON);
const POLL_INTERVAL_MS = 20;
const TEST_TIMEOUT_MS = 180_000;

async function writeTranscription(response, { body }) {
  const text = await recognizeSpeech(Buffer.from(await body.file.arrayBuffer()));
  createJsonHandler(200, { text })(response);
}

async function createDictationStore(apiUrl) {
  const microphone = createFakeMicrophone();
  const fileSystem = createMemoryFileSystem();
  const audioStore = createAudioStore(fileSystem);
  const backendClient = createBackendClient(apiUrl);
  const transcriber = createTranscriber({ microphone, audioStore, backendClient });
  const store = await createLoadedStore(
    createTestServices({ microphone, audioStore, transcriber }),
  );
  seedActiveShift(store);
  return { store, microphone, fileSystem };
}

function decodeFloatSamples(wav) {
  return Float32Array.from(decodeWav(wav).samples, (sample) => sample / PCM16_FULL_SCALE);
}

async function emitInRealTime(microphone, samples, signal) {
  for (let offset = 0; offset < samples.length; offset += BUFFER_LENGTH) {
    await delay(BUFFER_MS, undefined, { signal });
    microphone.emitBuffer({
      samples: samples.subarray(offset, offset + BUFFER_LENGTH),
      sampleRate: SAMPLE_RATE,
    });
  }
}

test('a dictated note', { timeout: TEST_TIMEOUT_MS }, async (t) => {
  const wavFiles = await Promise.all(SENTENCES.map(synthesizeSpeech));
  // Reports a missing recogniser here, instead of as a failed transcript.
  await recognizeSpeech(wavFiles[0]);
  const [firstSentence, secondSentence, lastSentence] = wavFiles.map(decodeFloatSamples);
  const { origin } = await startBackend(t, { upstreamHandler: writeTranscription });
  const { store, microphone, fileSystem } = await createDictationStore(origin);
  t.after(() => store.dispatch(stopDictation()));

  function getNote() {
    return selectActiveNote(store.getState(), NOTE_ID);
  }

  async function emitAudio(...sampleArrays) {
    for (const samples of sampleArrays) await emitInRealTime(microphone, samples, t.signal);
  }

  await store.dispatch(startDictation({ patientId: PATIENT_ID, noteId: NOTE_ID }));
  await emitAudio(firstSentence, ONE_SECOND_PAUSE);
  while (getNote().text === '') await emitAudio(ONE_SECOND_PAUSE);

  await t.test('shows a partial transcript before Stop', () => {
    assert.equal(getNote().text, SENTENCES[0]);
  });

  await t.test('has its audio stored while recording', () => {
    assert.notDeepEqual(fileSystem.listFilePaths(getNote().audioUri), []);
  });

  await emitAudio(secondSentence, ONE_SECOND_PAUSE, lastSentence);
  await store.dispatch(stopDictation());

  await t.test('holds every word after Stop', () => {
    assert.equal(getNote().text, SENTENCES.join(' '));
  });

  store.dispatch(confirmVoiceNote(NOTE_ID));

  await t.test('yields BP 120/80, HR 72 and 39.2 °C when confirmed', () => {
    const vitals = selectVitals(store.getState(), PATIENT_ID).map(
      ({ systolic, diastolic, heartRate, tempC }) => ({ systolic, diastolic, heartRate, tempC }),
    );
    assert.deepEqual(vitals, [{ systolic: 120, diastolic: 80, heartRate: 72, tempC: 39.2 }]);
  });

  await t.test('is flagged for the fall', () => {
    assert.equal(getNote().isUrgent, true);
    assert.match(getNote().urgentReason, /\bFall\b/);
  });

  await t.test('has its audio deleted', async () => {
    while (fileSystem.listFilePaths().length > 0) {
      await delay(POLL_INTERVAL_MS, undefined, { signal: t.signal });
    }
    assert.equal(getNote().audioUri, null);
  });
});
