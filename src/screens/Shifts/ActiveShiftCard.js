import { LinearGradient } from 'expo-linear-gradient';
import sumBy from 'lodash/sumBy.js';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { formatShiftCounts, joinParts, preventLineBreaks } from '../../components/displayText.js';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { RADIUS, SPACING } from '../../constants/tokens.js';
import { formatDuration, formatEventTime } from '../../domain/time/formatTime.js';
import { truncateToMinute } from '../../domain/time/truncateToMinute.js';
import { useHandoffStatuses } from '../../hooks/useHandoffStatuses.js';
import { useNow } from '../../hooks/useNow.js';
import { usePatientSummaries } from '../../hooks/usePatientSummaries.js';
import { t } from '../../i18n/index.js';

function formatStatus({ startedAt }, now) {
  const time = formatEventTime(startedAt, now);
  const elapsedMs = now - truncateToMinute(startedAt);
  return elapsedMs < 0
    ? t('shifts.startsAt', { time })
    : t('shifts.activeSince', { time, duration: preventLineBreaks(formatDuration(elapsedMs)) });
}

function StatTile({ value, label, isUrgent }) {
  const { colors } = useTheme();
  const color = isUrgent ? colors.onErrorContainer : colors.onGradient;
  const backgroundColor = isUrgent ? colors.errorContainer : colors.gradientTile;
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <Text variant="titleLarge" color={color}>
        {value}
      </Text>
      <Text variant="bodySmall" color={color}>
        {label}
      </Text>
    </View>
  );
}

export function ActiveShiftCard({ shift, onPress }) {
  const { colors } = useTheme();
  const now = useNow();
  const summaries = usePatientSummaries();
  const patientCount = summaries.length;
  const urgentCount = sumBy(summaries, 'urgentCount');
  const { readyCount } = useHandoffStatuses(summaries);
  const statusText = formatStatus(shift, now);
  const reportsText = t('shifts.reportsProgress', { readyCount, patientCount });
  const summary = joinParts(
    formatShiftCounts({ patientCount, urgentCount }),
    `${t('shifts.reportsTile')} ${reportsText}`,
    statusText,
  );
  return (
    <Touchable aria-label={t('shifts.open', { label: shift.label, summary })} onPress={onPress}>
      <LinearGradient
        colors={[colors.gradientStart, colors.gradientEnd]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.card}
      >
        <View style={styles.titles}>
          <Text variant="bodySmall" color={colors.onGradient}>
            {statusText}
          </Text>
          <View style={styles.labelRow}>
            <Text variant="titleLarge" color={colors.onGradient} style={styles.label}>
              {shift.label}
            </Text>
            <Icon name="chevron-right" color={colors.onGradient} />
          </View>
        </View>
        <View style={styles.tiles}>
          <StatTile
            value={patientCount}
            label={t('shifts.patientsTile', { count: patientCount })}
          />
          <StatTile value={urgentCount} label={t('shifts.urgentTile')} isUrgent={urgentCount > 0} />
          <StatTile value={reportsText} label={t('shifts.reportsTile')} />
        </View>
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: 20, borderRadius: RADIUS.button },
  titles: { gap: 2 },
  labelRow: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    minWidth: 80,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADIUS.input,
  },
});
