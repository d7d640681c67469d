import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card.js';
import { ChipRow } from '../../components/Chip.js';
import { formatCompactTime } from '../../components/displayText.js';
import { Icon } from '../../components/Icon.js';
import { ReadingChip } from '../../components/ReadingChip.js';
import { Text } from '../../components/Text.js';
import { SPACING } from '../../constants/tokens.js';
import { getEntryReadings } from '../../domain/vitals/vitalEntries.js';
import { useNow } from '../../hooks/useNow.js';
import { t } from '../../i18n/index.js';

function getCaption({ note, vitals }) {
  if (note?.isUrgent) {
    return {
      tone: 'urgent',
      icon: 'alert',
      text: t('notes.urgentNote', { reason: note.urgentReason }),
    };
  }
  if (vitals.some((entry) => entry.isUrgent)) {
    return { tone: 'urgent', icon: 'alert', text: t('notes.urgentVitals') };
  }
  if (!note) return { tone: 'neutral', icon: 'heart-pulse', text: t('notes.vitals') };
  if (note.source === 'voice')
    return { tone: 'neutral', icon: 'microphone', text: t('notes.dictated') };
  return null;
}

export function TimelineItem({ item }) {
  const now = useNow();
  const caption = getCaption(item);
  const isUrgent = caption?.tone === 'urgent';
  const readings = item.vitals.flatMap(getEntryReadings);
  return (
    <View style={styles.row}>
      <Text variant="labelMedium" tone={isUrgent ? 'urgent' : 'neutral'} style={styles.time}>
        {formatCompactTime(item.time, now)}
      </Text>
      <Card tone={isUrgent ? 'urgent' : undefined} style={styles.card}>
        {caption && (
          <View style={styles.caption}>
            <Icon name={caption.icon} size={15} tone={caption.tone} />
            <Text variant="labelMedium" tone={caption.tone}>
              {caption.text}
            </Text>
          </View>
        )}
        {item.note && <Text>{item.note.text}</Text>}
        {readings.length > 0 && (
          <ChipRow>
            {readings.map((reading, readingIndex) => (
              <ReadingChip key={readingIndex} reading={reading} />
            ))}
          </ChipRow>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  time: { minWidth: 42, paddingTop: 14 },
  card: { flex: 1, gap: 6, padding: SPACING.md },
  caption: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
