/** Encrypts the audio segments in `fileSystem`. The playback file stays plain for the player. */
export function createEncryptedFileSystem(fileSystem, encryption) {
  return {
    ...fileSystem,
    async writeFile(path, bytes) {
      await fileSystem.writeFile(path, await encryption.encryptBytes(bytes, 'bytes'));
    },
    /** A file truncated by a kill reads as empty, so the other segments can be transcribed. */
    async readFile(path) {
      const bytes = await encryption.decryptBytes(await fileSystem.readFile(path));
      return bytes ?? new Uint8Array();
    },
  };
}
