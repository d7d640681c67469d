import { Directory, File, Paths } from 'expo-file-system';

const PLAYBACK_FILE_NAME = 'playback.wav';

function deleteIfExists(entry) {
  if (entry.exists) entry.delete();
}

/** Each `path` is relative to the documents directory, because the system can purge the cache. */
export const audioFileSystem = {
  async readFile(path) {
    return new File(Paths.document, path).bytes();
  },
  async writeFile(path, bytes) {
    const file = new File(Paths.document, path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    file.write(bytes);
  },
  async listDirectory(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  async deleteDirectory(path) {
    deleteIfExists(new Directory(Paths.document, path));
  },
  async writePlaybackFile(bytes) {
    const file = new File(Paths.cache, PLAYBACK_FILE_NAME);
    file.write(bytes);
    return file.uri;
  },
  async deletePlaybackFile() {
    deleteIfExists(new File(Paths.cache, PLAYBACK_FILE_NAME));
  },
};
