import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { SPACING } from '../../constants/tokens.js';
import { useIsPatientEditable } from '../../hooks/usePatientRecord.js';
import { usePlayback } from '../../hooks/usePlayback.js';
import { t } from '../../i18n/index.js';
import { retryTranscription } from '../../store/thunks/dictationThunks.js';
import { Button, IconButton } from '../Button.js';
import { ProgressBar } from '../ProgressBar.js';
import { Text } from '../Text.js';
import { formatRecordingTime } from './voiceDisplay.js';

/** Playback and Retry for a note whose transcription failed. */
export function RecordingRow({ note }) {
  const dispatch = useDispatch();
  const isEditable = useIsPatientEditable(note.patientId);
  const { isPlaying, positionMs, togglePlayback } = usePlayback(note.audioUri);
  const progress = isPlaying && note.durationMs > 0 ? positionMs / note.durationMs : 0;
  return (
    <View>
      <Text variant="bodySmall" tone="neutral">
        {t(note.durationMs === 0 ? 'voice.recordingIsEmpty' : 'voice.recordingIsSafe')}
      </Text>
      <View style={styles.row}>
        <IconButton
          icon={isPlaying ? 'stop-circle' : 'play-circle'}
          tone="action"
          label={t(isPlaying ? 'voice.stopPlayback' : 'voice.play')}
          onPress={togglePlayback}
          style={styles.play}
        />
        <View style={styles.track}>
          <ProgressBar label={t('voice.playbackPosition')} progress={progress} />
        </View>
        <Text variant="bodySmall" tone="neutral">
          {formatRecordingTime(positionMs ?? note.durationMs)}
        </Text>
        {isEditable && (
          <Button
            variant="tonal"
            icon="refresh"
            label={t('common.retry')}
            onPress={() => dispatch(retryTranscription(note.id))}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.xs,
  },
  play: { marginLeft: -SPACING.md, marginRight: -SPACING.sm },
  track: { flex: 1, minWidth: 32 },
});
