// Deterministic synthetic audio for the fake microphone, used by tests and benchmarks.
const SYLLABLES_PER_SECOND = 4;
const VOICE_HZ = 440;
const BUFFER_MS = 100;

/**
 * Returns float samples of `speechMs` of an amplitude-modulated tone, then `pauseMs` without it,
 * repeated `repeatCount` times over white noise.
 */
export function synthesizeSignal({
  speechMs = 2400,
  pauseMs = 600,
  repeatCount = 1,
  speechAmplitude = 0.3,
  noiseAmplitude = 0.002,
  sampleRate = 16000,
} = {}) {
  const periodMs = speechMs + pauseMs;
  const samples = new Float32Array(Math.round((periodMs * repeatCount * sampleRate) / 1000));
  const { sin, PI } = Math;
  let randomState = 1;
  for (let index = 0; index < samples.length; index += 1) {
    const seconds = index / sampleRate;
    const isSpeech = (seconds * 1000) % periodMs < speechMs;
    const envelope = isSpeech ? speechAmplitude * sin(PI * SYLLABLES_PER_SECOND * seconds) : 0;
    randomState = (randomState * 48271) % 2147483647;
    const noise = noiseAmplitude * ((2 * randomState) / 2147483647 - 1);
    samples[index] = envelope * sin(2 * PI * VOICE_HZ * seconds) + noise;
  }
  return samples;
}

/** Sends `samples` through a fake microphone in 100 ms buffers. */
export function emitSignal(microphone, samples, sampleRate = 16000) {
  const bufferLength = (sampleRate * BUFFER_MS) / 1000;
  for (let offset = 0; offset < samples.length; offset += bufferLength) {
    microphone.emitBuffer({ samples: samples.subarray(offset, offset + bufferLength), sampleRate });
  }
}
