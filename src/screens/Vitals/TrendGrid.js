import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Text } from '../../components/Text.js';
import { SPACING } from '../../constants/tokens.js';
import { formatEventTime } from '../../domain/time/formatTime.js';
import { buildTrends } from '../../domain/vitals/buildTrends.js';
import { t } from '../../i18n/index.js';
import { TrendCard } from './TrendCard.js';

export function TrendGrid({ entries, options }) {
  const { container, accent } = useTheme().tones.urgent;
  const { startTime, endTime, trends } = useMemo(() => buildTrends(entries), [entries]);
  const start = formatEventTime(startTime, options.now);
  const end = formatEventTime(endTime, options.now);
  return (
    <View style={styles.grid}>
      {trends.map((trend) => (
        <TrendCard key={trend.measure} trend={trend} options={options} />
      ))}
      <View aria-hidden style={styles.legend}>
        <View style={[styles.swatch, { backgroundColor: container, borderColor: accent }]} />
        <Text variant="labelSmall" tone="neutral" style={styles.legendLabel}>
          {t('vitals.legend')}
        </Text>
        {start !== end && (
          <Text variant="labelSmall" tone="neutral">
            {t('vitals.timeRange', { start, end })}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    width: '100%',
    paddingHorizontal: SPACING.xs,
  },
  swatch: { width: 16, height: 10, borderRadius: 3, borderWidth: StyleSheet.hairlineWidth },
  legendLabel: { flexGrow: 1 },
});
