import { LoadError } from './LoadError.js';
import { MAX_ARCHIVE_ROW_LENGTH } from './sizeLimits.js';

const KEY_PREFIX = 'archive:';

export function listArchiveIds(rowKeys) {
  return rowKeys
    .filter((rowKey) => rowKey.startsWith(KEY_PREFIX))
    .map((rowKey) => rowKey.slice(KEY_PREFIX.length));
}

/** The records of ended shifts, one row for each. A row is never changed, only replaced by a new id. */
export function createShiftArchive(rowStorage, persistence) {
  async function writeRecords(archiveId, records) {
    await persistence.flushChanges();
    await persistence.enqueueTask(() => {
      // An archive without the list of past shifts would load as corrupt data.
      if (!persistence.isSliceStored('pastShifts')) {
        throw new Error(`Cannot write archiveId "${archiveId}" before pastShifts is stored`);
      }
      return rowStorage.writeRow(KEY_PREFIX + archiveId, records, MAX_ARCHIVE_ROW_LENGTH);
    });
  }

  async function readRecords(archiveId) {
    const records = await rowStorage.readRow(KEY_PREFIX + archiveId, 'activeShift');
    if (!records) throw new LoadError('unreadable', KEY_PREFIX + archiveId);
    return records;
  }

  function deleteRecords(archiveId) {
    return persistence.enqueueTask(() => rowStorage.deleteRow(KEY_PREFIX + archiveId));
  }

  return { writeRecords, readRecords, deleteRecords };
}
