import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon.js';
import { formatUrgentLabel } from '../../components/notes/noteDisplay.js';
import { Text } from '../../components/Text.js';
import { formatVoiceStatus } from '../../components/voice/voiceDisplay.js';
import { SPACING } from '../../constants/tokens.js';
import { isUnfinishedVoiceNote } from '../../domain/notes/voiceNotes.js';
import { t } from '../../i18n/index.js';

function getUrgencyCaption({ note, vitals }) {
  if (!note?.isUrgent && !vitals.some((entry) => entry.isUrgent)) return null;
  const text = note?.isUrgent ? formatUrgentLabel(note.urgentReason) : t('notes.urgentVitals');
  return { tone: 'urgent', icon: 'alert', text };
}

function getSourceCaption({ note, vitals }, isEditable) {
  if (note && isUnfinishedVoiceNote(note)) {
    return {
      tone: 'warning',
      icon: 'microphone',
      text: isEditable ? formatVoiceStatus(note) : t('notes.unfinishedVoiceNote'),
    };
  }
  if (note?.source === 'voice')
    return { tone: 'neutral', icon: 'microphone', text: t('notes.dictated') };
  if (!note && !vitals[0].isUrgent)
    return { tone: 'neutral', icon: 'heart-pulse', text: t('notes.vitals') };
  return null;
}

export function TimelineCaptions({ item, isEditable }) {
  const captions = [getUrgencyCaption(item), getSourceCaption(item, isEditable)].filter(Boolean);
  if (captions.length === 0) return null;
  return (
    <View style={styles.row}>
      {captions.map(({ tone, icon, text }) => (
        <View key={icon} style={styles.caption}>
          <Icon name={icon} size={15} tone={tone} />
          <Text variant="labelMedium" tone={tone} style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.xs },
  caption: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
