const PROGRESS_INTERVAL_MS = 250;

/** Returns a silent audio player that reports progress on a timer for `durationMs`. */
export function createFakeAudioPlayer({ durationMs = 5000 } = {}) {
  let playback = null;

  function endPlayback() {
    if (!playback) return;
    const { intervalId, onEnd } = playback;
    playback = null;
    clearInterval(intervalId);
    onEnd?.();
  }

  return {
    async play(audioUri, { onProgress, onEnd } = {}) {
      endPlayback();
      let positionMs = 0;
      const intervalId = setInterval(() => {
        positionMs = Math.min(positionMs + PROGRESS_INTERVAL_MS, durationMs);
        onProgress?.(positionMs);
        if (positionMs === durationMs) endPlayback();
      }, PROGRESS_INTERVAL_MS);
      playback = { intervalId, onEnd };
    },
    stop: async () => endPlayback(),
  };
}
