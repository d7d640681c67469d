import { LoadError } from './LoadError.js';

/** Reads and writes rows of `storage`. A row is the JSON `{ version, state }`, encrypted, in base64. */
export function createRowStorage({ storage, encryption }, migrations) {
  const currentVersion = migrations.length + 1;
  // After a failed read, iOS reports the row as absent. These rows must not be taken for absent.
  const expectedRowKeys = new Set();

  async function listRowKeys() {
    const rowKeys = await storage.getAllKeys();
    rowKeys.forEach((rowKey) => expectedRowKeys.add(rowKey));
    return rowKeys;
  }

  async function readCiphertext(rowKey) {
    const ciphertext = await storage.getItem(rowKey).catch(() => {
      expectedRowKeys.add(rowKey);
      return null;
    });
    if (ciphertext === null && expectedRowKeys.has(rowKey)) {
      throw new LoadError('unreadable', rowKey);
    }
    return ciphertext;
  }

  /** Resolves to the row's state, migrated as the slice `sliceKey`, or undefined without a row. */
  async function readRow(rowKey, sliceKey) {
    const ciphertext = await readCiphertext(rowKey);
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
    const bytes = new TextEncoder().encode(JSON.stringify({ version: currentVersion, state }));
    const ciphertext = await encryption.encryptBytes(bytes, 'base64');
    if (ciphertext.length > maxLength) {
      throw new Error(`Row "${rowKey}" has ${ciphertext.length} bytes; maxLength is ${maxLength}`);
    }
    await storage.setItem(rowKey, ciphertext);
  }

  // Unlike removal by key, `clear` also deletes the files of rows that iOS reports as absent.
  async function deleteAllRows() {
    await storage.clear();
    expectedRowKeys.clear();
  }

  return {
    listRowKeys,
    readRow,
    writeRow,
    deleteRow: (rowKey) => storage.removeItem(rowKey),
    deleteAllRows,
  };
}
