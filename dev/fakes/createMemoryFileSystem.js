const PLAYBACK_PATH = 'cache/playback.wav';

/** An in-memory `fileSystem` for `createAudioStore`. `listFilePaths` is for tests. */
export function createMemoryFileSystem() {
  const files = new Map();

  function listFilePaths(prefix = '') {
    return [...files.keys()].filter((path) => path.startsWith(prefix));
  }

  return {
    listFilePaths,
    async readFile(path) {
      if (!files.has(path)) throw new Error(`No file at path "${path}"`);
      return files.get(path).slice();
    },
    async writeFile(path, bytes) {
      files.set(path, bytes.slice());
    },
    async listDirectory(path) {
      const prefix = `${path}/`;
      const names = listFilePaths(prefix).map((entry) => entry.slice(prefix.length).split('/')[0]);
      return [...new Set(names)];
    },
    async deleteDirectory(path) {
      for (const filePath of listFilePaths(`${path}/`)) files.delete(filePath);
    },
    async writePlaybackFile(bytes) {
      files.set(PLAYBACK_PATH, bytes.slice());
      return PLAYBACK_PATH;
    },
    async deletePlaybackFile() {
      files.delete(PLAYBACK_PATH);
    },
  };
}
