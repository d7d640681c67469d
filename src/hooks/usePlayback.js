import { useEffect, useEffectEvent, useState } from 'react';

import { t } from '../i18n/index.js';
import { useAppStateChange } from './useAppStateChange.js';
import { useServices } from './useServices.js';
import { useToast } from './useToast.js';

/** Plays a recording. Playback stops when the component unmounts or the app is backgrounded. */
export function usePlayback(audioUri) {
  const { audioPlayer } = useServices();
  const showToast = useToast();
  const [positionMs, setPositionMs] = useState(null);
  const isPlaying = positionMs !== null;

  const stopIfPlaying = useEffectEvent(() => {
    if (isPlaying) audioPlayer.stop();
  });
  useEffect(() => () => stopIfPlaying(), []);

  // expo-audio would otherwise resume the recording aloud when the app returns.
  useAppStateChange((appState) => {
    if (appState === 'background' && isPlaying) audioPlayer.stop();
  });

  async function startPlayback() {
    setPositionMs(0);
    try {
      await audioPlayer.play(audioUri, {
        onProgress: setPositionMs,
        onEnd: () => setPositionMs(null),
      });
    } catch {
      setPositionMs(null);
      showToast(t('voice.playbackFailed'));
    }
  }

  return {
    isPlaying,
    positionMs,
    togglePlayback: () => (isPlaying ? audioPlayer.stop() : startPlayback()),
  };
}
