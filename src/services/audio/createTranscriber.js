import noop from 'lodash/noop.js';

import { createSerialQueue } from '../../utils/createSerialQueue.js';
import { createRecording } from './createRecording.js';
import { createTranscriptionQueue } from './createTranscriptionQueue.js';
import { postSegment } from './postSegment.js';

/**
 * Records one voice note at a time. `stop` and `retry` never reject: they resolve to
 * `{ text, status: 'done' | 'failed' | 'noSpeech', durationMs }`. docs/dictation.md has the events.
 */
export function createTranscriber({ microphone, audioStore, backendClient }) {
  // Stopping a stream deactivates the shared iOS audio session, so streams must not overlap.
  const enqueueStreamCommand = createSerialQueue();
  let activeRecording = null;
  let stopStream = noop;

  async function transcribeSegment(audioUri, segmentIndex, signal) {
    const segment = await audioStore.readSegment(audioUri, segmentIndex);
    // A file that lost all its samples has no text, so it is joined as a gap.
    return segment ? postSegment(backendClient, segment, signal) : undefined;
  }

  async function start({ audioUri, ...callbacks }) {
    if (activeRecording) throw new Error('start was called while a recording is active');
    const recording = createRecording({
      ...callbacks,
      writeSegment: audioStore.createSegmentWriter(audioUri),
      transcribeSegment: (segmentIndex, signal) =>
        transcribeSegment(audioUri, segmentIndex, signal),
    });
    activeRecording = recording;
    const streamStart = enqueueStreamCommand(() => microphone.startStream(recording.appendBuffer));
    stopStream = () => streamStart.then((stopStartedStream) => stopStartedStream());
    try {
      await streamStart;
    } catch (error) {
      if (activeRecording === recording) activeRecording = null;
      throw error;
    }
    recording.restartBufferTimeout();
  }

  async function stop() {
    const recording = activeRecording;
    if (!recording) return { text: '', status: 'noSpeech', durationMs: 0 };
    activeRecording = null;
    // A microphone error must not lose the audio that is already captured.
    await enqueueStreamCommand(stopStream).catch(noop);
    return recording.finishRecording();
  }

  async function transcribeRecording(audioUri) {
    const durationMs = await audioStore.getDurationMs(audioUri);
    const queue = createTranscriptionQueue();
    for (const segmentIndex of await audioStore.listSegmentIndexes(audioUri)) {
      queue.addSegment(segmentIndex, (signal) => transcribeSegment(audioUri, segmentIndex, signal));
    }
    return { ...(await queue.drainQueue()), durationMs };
  }

  function retry(audioUri) {
    return transcribeRecording(audioUri).catch(() => ({
      text: '',
      status: 'failed',
      durationMs: 0,
    }));
  }

  return { start, stop, retry };
}
