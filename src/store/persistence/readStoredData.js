import { KEY_PREFIX } from 'redux-persist';

import { listArchiveIds } from './createShiftArchive.js';
import { LoadError } from './LoadError.js';

async function deleteAllAudio(audioStore) {
  for (const audioUri of await audioStore.listAudioUris()) {
    await audioStore.deleteRecording(audioUri);
  }
  await audioStore.deletePlaybackFile();
}

async function finishDeletion({ rowStorage, encryption, audioStore }) {
  try {
    await deleteAllAudio(audioStore);
    await rowStorage.deleteAllRows();
    await encryption.createKey();
  } catch {
    throw new LoadError('deletionFailed');
  }
}

/**
 * Loads the key and resolves to `{ sliceStates, archiveIds }`. A revoked key means that all data
 * is being deleted, so the deletion is finished first. Otherwise a rejection changes nothing.
 */
export async function readStoredData({ rowStorage, encryption, audioStore }, sliceKeys) {
  const keyStatus = await encryption.loadKey();
  if (keyStatus === 'revoked') {
    await finishDeletion({ rowStorage, encryption, audioStore });
    return { sliceStates: {}, archiveIds: [] };
  }

  const rowKeys = await rowStorage.listRowKeys();
  const archiveIds = listArchiveIds(rowKeys);
  const hasData = archiveIds.length > 0 || rowKeys.some((rowKey) => rowKey.startsWith(KEY_PREFIX));
  if (hasData && keyStatus === 'missing') throw new LoadError('missingKey', rowKeys[0]);

  const sliceStates = {};
  for (const sliceKey of sliceKeys) {
    sliceStates[sliceKey] = await rowStorage.readRow(KEY_PREFIX + sliceKey, sliceKey);
  }
  // Continuing with an empty list would make every archive an orphan.
  if (archiveIds.length > 0 && !sliceStates.pastShifts) {
    throw new LoadError('corrupt', `${KEY_PREFIX}pastShifts`);
  }

  if (keyStatus === 'missing') await encryption.createKey();
  return { sliceStates, archiveIds };
}
