export const MAX_RECORDING_MS = 5 * 60 * 1000;
