import clamp from 'lodash/clamp.js';

export const FRAME_MS = 50;

const HIGH_PASS_HZ = 200;
const HISTORY_FRAME_COUNT = 15000 / FRAME_MS;
const NOISE_FLOOR_QUANTILE = 0.1;
const LEVEL_FRAME_COUNT = 2;
const MIN_LEVEL_RANGE_DB = 20;
// Far below one PCM16 step; it only keeps the logarithm of digital silence finite.
const MIN_POWER = 1e-12;

export function estimateNoiseFloorDb(framesDb) {
  return Float64Array.from(framesDb).sort()[Math.floor(framesDb.length * NOISE_FLOOR_QUANTILE)];
}

/** Measures the loudness of consecutive frames of one recording, and keeps the last 15 s. */
export function createLoudnessMeter(sampleRate) {
  const filterCoefficient = 1 / (1 + (2 * Math.PI * HIGH_PASS_HZ) / sampleRate);
  const historyDb = [];
  let previousSample = 0;
  let filteredSample = 0;

  /** A high-pass filter keeps DC offset, mains hum and handling noise from masking speech. */
  function measureFrameDb(frame) {
    let energy = 0;
    for (let index = 0; index < frame.length; index += 1) {
      filteredSample = filterCoefficient * (filteredSample + frame[index] - previousSample);
      previousSample = frame[index];
      energy += filteredSample * filteredSample;
    }
    const frameDb = 10 * Math.log10(Math.max(energy / frame.length, MIN_POWER));
    historyDb.push(frameDb);
    if (historyDb.length > HISTORY_FRAME_COUNT) historyDb.shift();
    return frameDb;
  }

  function getNoiseFloorDb() {
    return estimateNoiseFloorDb(historyDb);
  }

  /** From 0 at the noise floor to 1 at the recent peak, so it does not depend on input gain. */
  function getLevel() {
    if (historyDb.length === 0) return 0;
    const floorDb = getNoiseFloorDb();
    const rangeDb = Math.max(Math.max(...historyDb) - floorDb, MIN_LEVEL_RANGE_DB);
    return clamp((Math.max(...historyDb.slice(-LEVEL_FRAME_COUNT)) - floorDb) / rangeDb, 0, 1);
  }

  return { measureFrameDb, getNoiseFloorDb, getLevel };
}
