import { LoadError } from './LoadError.js';
import { MAX_ARCHIVE_ROW_LENGTH } from './sizeLimits.js';

const ARCHIVE_KEY_PREFIX = 'archive:';

export function listArchiveIds(rowKeys) {
  return rowKeys
    .filter((rowKey) => rowKey.startsWith(ARCHIVE_KEY_PREFIX))
    .map((rowKey) => rowKey.slice(ARCHIVE_KEY_PREFIX.length));
}

/** The records of ended shifts, one row for each. A row is never changed, only replaced by a new id. */
export function createShiftArchive(rowStorage, persistence) {
  const discardedArchiveIds = new Set();

  async function writeRecords(archiveId, records) {
    await persistence.flushChanges();
    await persistence.enqueueTask(() => {
      // An archive without the list of past shifts would load as corrupt data.
      if (!persistence.getStoredState('pastShifts')) {
        throw new Error(`Cannot write archiveId "${archiveId}" before pastShifts is stored`);
      }
      return rowStorage.writeRow(ARCHIVE_KEY_PREFIX + archiveId, records, MAX_ARCHIVE_ROW_LENGTH);
    });
  }

  function readRecords(archiveId) {
    const rowKey = ARCHIVE_KEY_PREFIX + archiveId;
    return persistence.enqueueTask(async () => {
      // If this read failed on iOS, a slice without a file could not be written until a restart.
      if (!persistence.areSlicesFileBacked()) throw new LoadError('unreadable', rowKey);
      const records = await rowStorage.readRow(rowKey, 'activeShift');
      if (!records) throw new LoadError('unreadable', rowKey);
      return records;
    });
  }

  /** Marks the row for `deleteDiscardedRecords`. */
  function discardRecords(archiveId) {
    discardedArchiveIds.add(archiveId);
  }

  // Only the list has to be stored: in a full database, the active shift cannot be written until
  // these rows are deleted.
  function deleteDiscardedRecords() {
    return persistence.enqueueTask(async () => {
      const storedShifts = persistence.getStoredState('pastShifts')?.shifts;
      if (!storedShifts) return;
      for (const archiveId of discardedArchiveIds) {
        if (storedShifts.some((shift) => shift.archiveId === archiveId)) continue;
        try {
          await rowStorage.deleteRow(ARCHIVE_KEY_PREFIX + archiveId);
          discardedArchiveIds.delete(archiveId);
        } catch {
          // The next call, or the next start, repeats the deletion.
        }
      }
    });
  }

  return { writeRecords, readRecords, discardRecords, deleteDiscardedRecords };
}
