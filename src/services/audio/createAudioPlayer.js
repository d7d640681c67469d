import noop from 'lodash/noop.js';

import { createSerialQueue } from '../../utils/createSerialQueue.js';

/** Plays one recording at a time. A `play` that resolves gets exactly one `onEnd` call. */
export function createAudioPlayer({ audioStore, playAudioFile }) {
  // Commands run in call order, because every playback uses the same cached file.
  const enqueueCommand = createSerialQueue();
  let activePlayback = null;

  async function endActivePlayback() {
    const playback = activePlayback;
    activePlayback = null;
    playback?.releasePlayer();
    playback?.onEnd();
    // A failed deletion must not prevent a recording; the next call repeats it.
    await audioStore.deletePlaybackFile().catch(noop);
  }

  async function startPlayback(audioUri, { onProgress = noop, onEnd = noop } = {}) {
    await endActivePlayback();
    const playback = { onEnd };
    try {
      const fileUri = await audioStore.createPlaybackFile(audioUri);
      playback.releasePlayer = await playAudioFile(fileUri, {
        onProgress,
        onEnd: () => enqueueCommand(() => activePlayback === playback && endActivePlayback()),
      });
    } catch (error) {
      await audioStore.deletePlaybackFile();
      throw error;
    }
    activePlayback = playback;
  }

  return {
    play: (audioUri, callbacks) => enqueueCommand(() => startPlayback(audioUri, callbacks)),
    stop: () => enqueueCommand(endActivePlayback),
  };
}
