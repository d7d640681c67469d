import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/Button.js';
import { joinParts, preventLineBreaks, formatDosage } from '../../components/displayText.js';
import { MedicationStatusChip } from '../../components/MedicationStatusChip.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { SPACING } from '../../constants/tokens.js';
import { getDoseStatus, hasOutstandingDose } from '../../domain/medications/getDoseStatus.js';
import { formatEventTime } from '../../domain/time/formatTime.js';
import { useNow } from '../../hooks/useNow.js';
import { useRecordTime } from '../../hooks/useRecordTime.js';
import { t } from '../../i18n/index.js';

// Scales with the text, so that the button wraps below large text.
const MIN_DETAILS_WIDTH = 140;

function DoseTimes({ medication }) {
  const { patientId, lastGivenAt, nextDueAt } = medication;
  const now = useNow();
  const isOverdue = getDoseStatus(medication, useRecordTime(patientId)) === 'overdue';
  const isUpcoming = hasOutstandingDose(medication) && !isOverdue;
  const formatTimeLabel = (key, time) => t(key, { time: formatEventTime(time, now) });
  const timesText = joinParts(
    lastGivenAt && formatTimeLabel('medications.lastGiven', lastGivenAt),
    isUpcoming && preventLineBreaks(formatTimeLabel('medications.next', nextDueAt)),
  );
  return (
    <>
      {isOverdue && (
        <Text variant="bodySmall" weight="semibold" tone="warning">
          {formatTimeLabel('medications.overdue', nextDueAt)}
        </Text>
      )}
      {Boolean(timesText) && (
        <Text variant="bodySmall" tone="neutral">
          {timesText}
        </Text>
      )}
    </>
  );
}

export function MedicationRow({ medication, isEditable, onEdit, onMarkGiven }) {
  const { name, status } = medication;
  const { fontScale } = useWindowDimensions();
  const isActive = status === 'active';
  const dosageText = formatDosage(medication);
  const Details = isEditable ? Touchable : View;
  const editProps = isEditable && { accessibilityHint: t('medications.edit'), onPress: onEdit };
  return (
    <View style={styles.row}>
      <Details
        style={[styles.details, { flexBasis: MIN_DETAILS_WIDTH * fontScale }]}
        {...editProps}
      >
        <View style={styles.labels}>
          <Text weight="semibold" tone={status === 'stopped' ? 'neutral' : undefined}>
            {name}
          </Text>
          {Boolean(dosageText) && <Text variant="bodySmall">{dosageText}</Text>}
          <DoseTimes medication={medication} />
        </View>
        <MedicationStatusChip status={status} />
      </Details>
      {isActive && isEditable && (
        <Button
          variant="outlined"
          label={t('medications.markGiven')}
          aria-label={t('medications.markNamedGiven', { name })}
          onPress={onMarkGiven}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  details: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  labels: { flex: 1 },
});
