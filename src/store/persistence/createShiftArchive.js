const KEY_PREFIX = 'archive:';

/** The records of ended shifts, one row for each. A row is never changed, only replaced by a new id. */
export function createShiftArchive(storage) {
  return {
    writeRecords: (archiveId, records) =>
      storage.setItem(KEY_PREFIX + archiveId, JSON.stringify(records)),
    async readRecords(archiveId) {
      const row = await storage.getItem(KEY_PREFIX + archiveId);
      if (row === null) throw new Error(`No row for archiveId "${archiveId}"`);
      return JSON.parse(row);
    },
    deleteRecords: (archiveId) => storage.removeItem(KEY_PREFIX + archiveId),
  };
}
