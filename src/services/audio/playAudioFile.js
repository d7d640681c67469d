import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

// Without keepAudioSessionActive, iOS deactivates the audio session 100 ms after a pause, which
// would stop a recording that started in between.
const PLAYER_OPTIONS = { updateInterval: 250, keepAudioSessionActive: true };

/** Starts playing `fileUri`, and resolves to a function that stops and releases the player. */
export async function playAudioFile(fileUri, { onProgress, onEnd }) {
  // The microphone stream leaves the iOS session in a record-only category.
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
  const player = createAudioPlayer({ uri: fileUri }, PLAYER_OPTIONS);
  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (status.didJustFinish || status.error) onEnd();
    else onProgress(Math.round(status.currentTime * 1000));
  });

  function releasePlayer() {
    subscription.remove();
    player.pause();
    player.remove();
    player.release();
  }

  try {
    player.play();
  } catch (error) {
    releasePlayer();
    throw error;
  }
  return releasePlayer;
}
