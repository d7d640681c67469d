import {
  AudioModule,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import { Linking } from 'react-native';

// float32, because iOS falls back to it without notice when it cannot convert.
const STREAM_OPTIONS = { sampleRate: 16000, channels: 1, encoding: 'float32' };

async function startStream(onBuffer) {
  const stream = new AudioModule.AudioStream(STREAM_OPTIONS);
  const subscription = stream.addListener('audioStreamBuffer', ({ data, sampleRate, channels }) => {
    // `channels` exceeds 1 only in the iOS fallback, whose data is planar with channel 0 first.
    const sampleCount = data.byteLength / Float32Array.BYTES_PER_ELEMENT / channels;
    onBuffer({ samples: new Float32Array(data, 0, sampleCount), sampleRate });
  });

  function stopStream() {
    stream.stop();
    subscription.remove();
    stream.release();
  }

  try {
    await stream.start();
  } catch (error) {
    stopStream();
    throw error;
  }
  return stopStream;
}

async function hasPermission() {
  return (await getRecordingPermissionsAsync()).granted;
}

// On Android a request can pause the activity, which AppState reports as `background`.
async function requestPermission() {
  return (await hasPermission()) || (await requestRecordingPermissionsAsync()).granted;
}

export const microphone = {
  hasPermission,
  requestPermission,
  openSettings: () => Linking.openSettings(),
  startStream,
};
