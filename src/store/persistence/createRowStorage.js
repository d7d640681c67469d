import { createGuardedStorage } from './createGuardedStorage.js';
import { LoadError } from './LoadError.js';
import { MAX_INLINE_ROW_LENGTH } from './sizeLimits.js';

/** Reads and writes rows of `storage`. A row is the JSON `{ version, state }`, encrypted, in base64. */
export function createRowStorage({ storage, encryption }, migrations) {
  const currentVersion = migrations.length + 1;
  const guardedStorage = createGuardedStorage(storage);

  /** Resolves to the row's state, migrated as the slice `sliceKey`, or undefined without a row. */
  async function readRow(rowKey, sliceKey) {
    const ciphertext = await guardedStorage.getItem(rowKey).catch(() => {
      throw new LoadError('unreadable', rowKey);
    });
    if (ciphertext === null) return undefined;
    const bytes = await encryption.decryptBytes(ciphertext);
    if (bytes === null) throw new LoadError('corrupt', rowKey);

    const { version, state } = JSON.parse(new TextDecoder().decode(bytes));
    if (version > currentVersion) throw new LoadError('newerVersion', rowKey);
    const steps = migrations.slice(version - 1).flatMap((migration) => migration[sliceKey] ?? []);
    try {
      return steps.reduce((oldState, migrateState) => migrateState(oldState), state);
    } catch {
      throw new LoadError('migrationFailed', rowKey);
    }
  }

  /** Rejects, and keeps the stored row, when the new row would exceed `maxLength` bytes. */
  async function writeRow(rowKey, state, maxLength) {
    const json = JSON.stringify({ version: currentVersion, state });
    // Padding keeps each row in a file on iOS. Replacing a file is atomic; moving its value into
    // the manifest is not, because the file is deleted first.
    const bytes = new TextEncoder().encode(json.padEnd(MAX_INLINE_ROW_LENGTH + 1));
    const ciphertext = await encryption.encryptBytes(bytes, 'base64');
    if (ciphertext.length > maxLength) {
      throw new Error(`Row "${rowKey}" has ${ciphertext.length} bytes; maxLength is ${maxLength}`);
    }
    await guardedStorage.setItem(rowKey, ciphertext);
  }

  return {
    listRowKeys: guardedStorage.getAllKeys,
    readRow,
    writeRow,
    deleteRow: guardedStorage.removeItem,
    deleteAllRows: guardedStorage.clear,
    isFileBacked: guardedStorage.isFileBacked,
  };
}
