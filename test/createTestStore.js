import { randomUUID } from 'node:crypto';

import { createFakeAudioPlayer } from '../dev/fakes/createFakeAudioPlayer.js';
import { createFakeMicrophone } from '../dev/fakes/createFakeMicrophone.js';
import { createFakeReportService } from '../dev/fakes/createFakeReportService.js';
import { createFakeTranscriber } from '../dev/fakes/createFakeTranscriber.js';
import { createMemoryFileSystem } from '../dev/fakes/createMemoryFileSystem.js';
import { createMemoryKeyStore } from '../dev/fakes/createMemoryKeyStore.js';
import { createMemoryStorage } from '../dev/fakes/createMemoryStorage.js';
import { nodeCipher } from '../dev/fakes/nodeCipher.js';
import { createAudioStore } from '../src/services/audio/createAudioStore.js';
import { createEncryptedFileSystem } from '../src/services/encryption/createEncryptedFileSystem.js';
import { createEncryption } from '../src/services/encryption/createEncryption.js';
import { createStore } from '../src/store/createStore.js';
import { medicationSaved } from '../src/store/slices/medicationsSlice.js';
import { noteSaved } from '../src/store/slices/notesSlice.js';
import { patientSaved } from '../src/store/slices/patientsSlice.js';
import { reportSaved } from '../src/store/slices/reportsSlice.js';
import { settingsChanged } from '../src/store/slices/settingsSlice.js';
import { shiftStarted } from '../src/store/slices/shiftSlice.js';
import { taskSaved } from '../src/store/slices/tasksSlice.js';
import { vitalEntrySaved } from '../src/store/slices/vitalsSlice.js';
import { loadStoredData } from '../src/store/thunks/storageThunks.js';
import { buildPatient, buildShift } from './factories.js';

/** Fakes for every service that the store uses. Runs under plain Node. */
export function createTestServices(overrides = {}) {
  const { keyStore = createMemoryKeyStore(), fileSystem = createMemoryFileSystem() } = overrides;
  const encryption = createEncryption({ cipher: nodeCipher, keyStore });
  return {
    storage: createMemoryStorage(),
    keyStore,
    fileSystem,
    encryption,
    createId: randomUUID,
    reportService: createFakeReportService(),
    microphone: createFakeMicrophone(),
    transcriber: createFakeTranscriber(),
    audioStore: createAudioStore(createEncryptedFileSystem(fileSystem, encryption)),
    audioPlayer: createFakeAudioPlayer(),
    ...overrides,
  };
}

export async function createLoadedStore(services = createTestServices(), migrations) {
  const store = createStore(services, migrations);
  await store.dispatch(loadStoredData());
  return store;
}

/** Starts the default shift with the given entities. `patients` defaults to the default patient. */
export function seedActiveShift({ dispatch }, entities = {}) {
  const { settings, shift = buildShift(), patients = [buildPatient()] } = entities;
  dispatch(settingsChanged({ onboardingSeen: true, ...settings }));
  dispatch(shiftStarted({ shift }));
  patients.forEach((patient) => dispatch(patientSaved(patient)));
  entities.notes?.forEach((note) => dispatch(noteSaved({ note, vitals: [] })));
  entities.vitals?.forEach((entry) => dispatch(vitalEntrySaved(entry)));
  entities.medications?.forEach((medication) => dispatch(medicationSaved(medication)));
  entities.tasks?.forEach((task) => dispatch(taskSaved(task)));
  entities.reports?.forEach((report) => dispatch(reportSaved(report)));
}
