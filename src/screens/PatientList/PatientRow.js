import { useNavigation } from '@react-navigation/native';
import isEqual from 'lodash/isEqual.js';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { BedAvatar } from '../../components/BedAvatar.js';
import { Card } from '../../components/Card.js';
import { Chip } from '../../components/Chip.js';
import {
  typesetVitals,
  formatAgeAndSex,
  formatPatientTitle,
  joinParts,
} from '../../components/displayText.js';
import { Text, TextSpan } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { UrgentBadge } from '../../components/UrgentBadge.js';
import { SPACING } from '../../constants/tokens.js';
import { hasCodeLimitation } from '../../domain/patients/patientAlerts.js';
import { formatEventTime } from '../../domain/time/formatTime.js';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { useNow } from '../../hooks/useNow.js';
import { t } from '../../i18n/index.js';

const MAX_FLAG_LINE_COUNT = 2;
const MAX_INLINE_CODE_STATUS_LENGTH = 12;

function UrgentFlagLines({ flags, now }) {
  return (
    <>
      <Divider bold />
      <View style={styles.flags}>
        {flags.map(({ id, summary, time }) => (
          <Text key={id} variant="bodySmall" tone="urgent">
            <TextSpan weight="semibold">{typesetVitals(summary)}</TextSpan>
            {time && ` · ${formatEventTime(time, now)}`}
          </Text>
        ))}
      </View>
    </>
  );
}

function PatientCard({ summary }) {
  const navigation = useNavigation();
  const now = useNow();
  const isLargeText = useIsLargeText();
  const { patient, urgentCount, urgentFlags, openTaskCount } = summary;
  const shownFlags = urgentFlags.slice(0, MAX_FLAG_LINE_COUNT);
  const taskCountText = t('patients.taskCount', { count: openTaskCount });
  const isCodeStatusInline = patient.codeStatus.length <= MAX_INLINE_CODE_STATUS_LENGTH;
  const codeStatusChip = hasCodeLimitation(patient) && (
    <Chip label={patient.codeStatus} style={styles.chip} />
  );
  const accessibilityLabel = joinParts(
    formatPatientTitle(patient),
    formatAgeAndSex(patient),
    hasCodeLimitation(patient) && patient.codeStatus,
    urgentCount > 0 && t('patients.urgentCount', { count: urgentCount }),
    ...shownFlags.map((flag) =>
      joinParts(flag.summary, flag.time && formatEventTime(flag.time, now)),
    ),
    patient.diagnosis,
    taskCountText,
    patient.needsChartCheck && t('patients.chartCheck.title'),
  );
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => navigation.navigate('PatientDetail', { patientId: patient.id })}
    >
      <Card style={styles.card}>
        <View style={[styles.row, isLargeText && styles.wrappingRow]}>
          <BedAvatar isLarge bed={patient.bed} isUrgent={urgentCount > 0} />
          <View style={styles.details}>
            <View style={styles.identity}>
              <Text variant="titleMedium" style={styles.alias}>
                {patient.alias}
              </Text>
              <Text tone="neutral">{formatAgeAndSex(patient)}</Text>
              {isCodeStatusInline && codeStatusChip}
            </View>
            {Boolean(patient.diagnosis) && (
              <Text variant="bodySmall" tone="neutral" numberOfLines={2}>
                {patient.diagnosis}
              </Text>
            )}
          </View>
          <View style={[styles.counts, isLargeText && styles.wrappedCounts]}>
            {urgentCount > 0 && <UrgentBadge count={urgentCount} />}
            <Text variant="bodySmall" tone="neutral">
              {taskCountText}
            </Text>
          </View>
        </View>
        {!isCodeStatusInline && codeStatusChip}
        {patient.needsChartCheck && (
          <Chip
            tone="warning"
            icon="clipboard-search-outline"
            label={t('patients.chartCheck.title')}
            style={styles.chip}
          />
        )}
        {urgentCount > 0 && <UrgentFlagLines flags={shownFlags} now={now} />}
      </Card>
    </Touchable>
  );
}

// Every summary is rebuilt on each save, while this list stays mounted under the patient's screen.
export const PatientRow = memo(PatientCard, isEqual);

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  wrappingRow: { flexWrap: 'wrap' },
  details: { flex: 1 },
  identity: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  alias: { maxWidth: '100%' },
  counts: { alignItems: 'flex-end', gap: SPACING.xs },
  wrappedCounts: { width: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  chip: { alignSelf: 'flex-start' },
  flags: { gap: 2, paddingHorizontal: SPACING.xs },
});
