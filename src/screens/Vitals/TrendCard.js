import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '../../components/Card.js';
import { getMeasureLabel, getMeasureUnit } from '../../components/displayText.js';
import { Text } from '../../components/Text.js';
import { SPACING } from '../../constants/tokens.js';
import { formatEventTime } from '../../domain/time/formatTime.js';
import { t } from '../../i18n/index.js';
import { ReadingValue } from './ReadingValue.js';
import { TrendLine } from './TrendLine.js';
import { describeTrend } from './vitalsDisplay.js';

const CHART_HEIGHT = 56;
const MIN_CARD_WIDTH = 136;
const SERIES_LABEL_WIDTH = 24;

/** Systolic and diastolic have different limits, so each gets its own row and critical bands. */
export function TrendCard({ trend, options }) {
  const { fontScale } = useWindowDimensions();
  const { measure, readings, series } = trend;
  const latestReading = readings.at(-1);
  return (
    <Card
      accessible
      role="img"
      aria-label={describeTrend(trend, options)}
      style={[styles.card, { flexBasis: MIN_CARD_WIDTH * fontScale }]}
    >
      <View>
        <View style={styles.textRow}>
          <Text variant="bodySmall" weight="semibold" tone="neutral">
            {getMeasureLabel(measure)}
          </Text>
          <Text variant="titleMedium" tone={latestReading ? undefined : 'neutral'}>
            {latestReading ? (
              <ReadingValue reading={latestReading} tempUnit={options.tempUnit} />
            ) : (
              '–'
            )}
          </Text>
        </View>
        <View style={styles.textRow}>
          <Text variant="labelSmall" tone="neutral">
            {latestReading
              ? formatEventTime(latestReading.recordedAt, options.now)
              : t('vitals.notRecorded')}
          </Text>
          <Text variant="labelSmall" tone="neutral">
            {getMeasureUnit(measure, options.tempUnit)}
          </Text>
        </View>
      </View>
      <View>
        {series.length === 0 && <TrendLine height={CHART_HEIGHT} />}
        {series.map(({ fieldName, points, bands }) => (
          <View key={fieldName} style={styles.series}>
            {measure === 'bloodPressure' && (
              <Text
                variant="labelSmall"
                tone="neutral"
                style={{ minWidth: SERIES_LABEL_WIDTH * fontScale }}
              >
                {t(`vitals.seriesLabels.${fieldName}`)}
              </Text>
            )}
            <TrendLine points={points} bands={bands} height={CHART_HEIGHT / series.length} />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, gap: 6, paddingHorizontal: SPACING.md, paddingVertical: 10 },
  textRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  series: { flexDirection: 'row', alignItems: 'center' },
});
