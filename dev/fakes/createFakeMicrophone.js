/**
 * Returns a microphone whose `mode` is "allowed" or "denied". `emitBuffer`, `isStreaming` and
 * `setMode` are for tests.
 */
export function createFakeMicrophone({ mode: initialMode = 'allowed' } = {}) {
  const listeners = new Set();
  let mode = initialMode;

  return {
    hasPermission: async () => mode === 'allowed',
    requestPermission: async () => mode === 'allowed',
    openSettings: async () => {},
    async startStream(onBuffer) {
      if (mode !== 'allowed') throw new Error(`Cannot start the stream in mode "${mode}"`);
      listeners.add(onBuffer);
      return () => {
        listeners.delete(onBuffer);
      };
    },
    emitBuffer: (buffer) => listeners.forEach((onBuffer) => onBuffer(buffer)),
    isStreaming: () => listeners.size > 0,
    setMode(nextMode) {
      mode = nextMode;
    },
  };
}
