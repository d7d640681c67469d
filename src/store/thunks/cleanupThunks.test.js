import { setImmediate } from 'node:timers/promises';

import {
  createLoadedStore,
  createTestServices,
  seedActiveShift,
} from '../../../test/createTestStore.js';
import { buildNote, buildShift } from '../../../test/factories.js';
import { listArchiveIds } from '../persistence/createShiftArchive.js';
import { pastShiftsDeleted } from '../slices/pastShiftsSlice.js';
import { endShift } from './pastShiftThunks.js';
import { flushStoredData } from './storageThunks.js';

let services;
let store;

async function countArchives() {
  return listArchiveIds(await services.storage.getAllKeys()).length;
}

function failWrites(shouldFail) {
  const { setItem } = services.storage;
  return jest.spyOn(services.storage, 'setItem').mockImplementation(async (rowKey, value) => {
    if (await shouldFail(rowKey)) throw new Error('Database or disk is full');
    return setItem(rowKey, value);
  });
}

async function deletePastShift() {
  store.dispatch(pastShiftsDeleted([buildShift().id]));
  await setImmediate();
}

beforeEach(async () => {
  services = createTestServices();
  store = await createLoadedStore(services);
  const audioUri = services.audioStore.createAudioUri('voice-note');
  seedActiveShift(store, { notes: [buildNote({ audioUri, transcriptStatus: 'failed' })] });
  await services.fileSystem.writeFile(`${audioUri}/0.wav`, new Uint8Array(4));
  await store.dispatch(endShift());
  await store.dispatch(flushStoredData());
});

test('deleting a past shift frees a full database for the active shift', async () => {
  failWrites(async (rowKey) => rowKey === 'persist:activeShift' && (await countArchives()) > 0);
  seedActiveShift(store, { shift: buildShift({ id: 'next-shift' }) });
  await deletePastShift();
  expect(await store.dispatch(flushStoredData())).toBe(true);
});

test('an archive stays while the list without it cannot be stored', async () => {
  failWrites(() => true);
  await deletePastShift();
  expect(await countArchives()).toBe(1);
});

test('a deleted shift’s archive and audio are removed once writing succeeds again', async () => {
  const setItemSpy = failWrites(() => true);
  await deletePastShift();
  setItemSpy.mockRestore();
  await store.dispatch(flushStoredData());
  await setImmediate();
  expect(await countArchives()).toBe(0);
  expect(await services.audioStore.listAudioUris()).toEqual([]);
});
