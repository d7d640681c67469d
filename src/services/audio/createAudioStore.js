import { concatenateSegments, getSegmentDurationMs } from '../../domain/audio/pcm.js';
import { decodeWav, encodeWav } from '../../domain/audio/wav.js';
import { createSerialQueue } from '../../utils/createSerialQueue.js';

const RECORDINGS_DIRECTORY = 'recordings';
const SEGMENT_FILE_PATTERN = /^\d+\.wav$/;

/** The URI is relative, because the iOS container's path changes when the app is updated. */
function createAudioUri(noteId) {
  return `${RECORDINGS_DIRECTORY}/${noteId}`;
}

function getSegmentPath(audioUri, segmentIndex) {
  return `${audioUri}/${segmentIndex}.wav`;
}

/** The only owner of audio files. A recording is a directory of numbered WAV segments. */
export function createAudioStore(fileSystem) {
  // For each recording that accepts writes: the segments whose write is pending or has failed.
  const unwrittenSegmentsByUri = new Map();
  // Mutations run in call order, so that a write in progress cannot outlive a deletion.
  const enqueueMutation = createSerialQueue();

  /**
   * Returns `writeSegment(segmentIndex, segment)`, which does nothing after `deleteRecording`.
   * When it rejects, the segment stays readable from memory.
   */
  function createSegmentWriter(audioUri) {
    const unwrittenSegments = new Map();
    unwrittenSegmentsByUri.set(audioUri, unwrittenSegments);

    return async function writeSegment(segmentIndex, segment) {
      if (!unwrittenSegmentsByUri.has(audioUri)) return;
      unwrittenSegments.set(segmentIndex, segment);
      const path = getSegmentPath(audioUri, segmentIndex);
      await enqueueMutation(() => fileSystem.writeFile(path, encodeWav(segment)));
      unwrittenSegments.delete(segmentIndex);
    };
  }

  async function listSegmentIndexes(audioUri) {
    const indexes = new Set(unwrittenSegmentsByUri.get(audioUri)?.keys());
    for (const fileName of await fileSystem.listDirectory(audioUri)) {
      if (SEGMENT_FILE_PATTERN.test(fileName)) indexes.add(Number.parseInt(fileName, 10));
    }
    return [...indexes].sort((first, second) => first - second);
  }

  /** Resolves to null when the file was truncated before its first sample. */
  async function readSegment(audioUri, segmentIndex) {
    return (
      unwrittenSegmentsByUri.get(audioUri)?.get(segmentIndex) ??
      decodeWav(await fileSystem.readFile(getSegmentPath(audioUri, segmentIndex)))
    );
  }

  async function visitReadableSegments(audioUri, visitSegment) {
    for (const segmentIndex of await listSegmentIndexes(audioUri)) {
      const segment = await readSegment(audioUri, segmentIndex).catch(() => null);
      if (segment) visitSegment(segment);
    }
  }

  async function getDurationMs(audioUri) {
    let durationMs = 0;
    await visitReadableSegments(audioUri, (segment) => {
      durationMs += getSegmentDurationMs(segment);
    });
    return Math.round(durationMs);
  }

  async function listAudioUris() {
    return (await fileSystem.listDirectory(RECORDINGS_DIRECTORY)).map(createAudioUri);
  }

  function deleteRecording(audioUri) {
    unwrittenSegmentsByUri.delete(audioUri);
    return enqueueMutation(() => fileSystem.deleteDirectory(audioUri));
  }

  /** Joins the recording into the cached playback WAV and resolves to that file's absolute URI. */
  async function createPlaybackFile(audioUri) {
    const segments = [];
    await visitReadableSegments(audioUri, (segment) => segments.push(segment));
    if (segments.length === 0) throw new Error(`audioUri "${audioUri}" has no readable segment`);
    const bytes = encodeWav(concatenateSegments(segments));
    return enqueueMutation(() => fileSystem.writePlaybackFile(bytes));
  }

  function deletePlaybackFile() {
    return enqueueMutation(() => fileSystem.deletePlaybackFile());
  }

  return {
    createAudioUri,
    listAudioUris,
    getDurationMs,
    deleteRecording,
    createSegmentWriter,
    listSegmentIndexes,
    readSegment,
    createPlaybackFile,
    deletePlaybackFile,
  };
}
