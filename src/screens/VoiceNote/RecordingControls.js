import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useDispatch } from 'react-redux';

import { Banner } from '../../components/Banner.js';
import { playHaptic } from '../../components/playHaptic.js';
import { Text, TextSpan } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { formatRecordingTime } from '../../components/voice/voiceDisplay.js';
import { MAX_BAR_FONT_SCALE, RADIUS, SPACING } from '../../constants/tokens.js';
import { MAX_RECORDING_MS } from '../../domain/audio/recordingLimit.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useHasJustChanged } from '../../hooks/useHasJustChanged.js';
import { useServices } from '../../hooks/useServices.js';
import { t } from '../../i18n/index.js';
import { stopDictation } from '../../store/thunks/dictationThunks.js';
import { LevelMeter } from './LevelMeter.js';

const WARNING_PERIOD_MS = 30_000;

/** Mounted only while recording. */
function RecordingStatus({ elapsedMs }) {
  const { keepScreenAwake } = useServices();
  const remainingMs = MAX_RECORDING_MS - elapsedMs;
  const isEndingSoon = remainingMs <= WARNING_PERIOD_MS;
  useEffect(() => keepScreenAwake(), [keepScreenAwake]);
  useEffect(() => playHaptic(), [isEndingSoon]);
  useAnnouncement(isEndingSoon && t('voice.endingSoon'));
  return (
    <Text variant="bodySmall" tone="neutral" style={styles.centered}>
      <TextSpan tone="urgent" weight="semibold">
        ● {t('voice.recording')}
      </TextSpan>
      {' · '}
      {isEndingSoon ? (
        <TextSpan tone="warning" weight="bold">
          {t('voice.timeLeft', { duration: formatRecordingTime(remainingMs) })}
        </TextSpan>
      ) : (
        t('voice.upTo', { duration: formatRecordingTime(MAX_RECORDING_MS) })
      )}
    </Text>
  );
}

function StopButton({ disabled }) {
  const { colors } = useTheme();
  const dispatch = useDispatch();
  // Stop covers the microphone button, so it ignores the second tap of a double tap on that.
  const isGuarded = useHasJustChanged();

  function stopRecording() {
    playHaptic();
    dispatch(stopDictation());
  }

  return (
    <Touchable
      aria-label={t('voice.stop')}
      disabled={disabled || isGuarded}
      onPress={stopRecording}
      style={styles.stopButton}
    >
      <View
        style={[
          styles.stopCircle,
          { backgroundColor: colors.error, borderColor: colors.errorContainer },
        ]}
      >
        <View style={[styles.stopSquare, { backgroundColor: colors.onError }]} />
      </View>
      <Text variant="labelLarge">{t('voice.stop')}</Text>
    </Touchable>
  );
}

export function RecordingControls({ isRecording, isBehind, elapsedMs, levels }) {
  return (
    <>
      {isBehind && (
        <Banner isPinned tone="warning" icon="cloud-off-outline">
          {t('voice.behind')}
        </Banner>
      )}
      <LevelMeter levels={levels} />
      <View>
        <Text
          role="timer"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          variant="displaySmall"
          style={[styles.centered, styles.timer]}
        >
          {formatRecordingTime(elapsedMs)}
        </Text>
        {isRecording ? (
          <RecordingStatus elapsedMs={elapsedMs} />
        ) : (
          <Text variant="bodySmall" tone="neutral" style={styles.centered}>
            {t('voice.starting')}
          </Text>
        )}
      </View>
      <StopButton disabled={!isRecording} />
    </>
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  timer: { fontVariant: ['tabular-nums'] },
  stopButton: { alignSelf: 'center', alignItems: 'center', gap: SPACING.xs, marginTop: SPACING.xs },
  stopCircle: {
    width: 108,
    height: 108,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 10,
    borderRadius: RADIUS.round,
  },
  stopSquare: { width: 22, height: 22, borderRadius: 3 },
});
