import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import {
  formatCompactTime,
  formatTimedReading,
  getMeasureLabel,
} from '../../components/displayText.js';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../constants/tokens.js';
import { formatReadingValue } from '../../domain/vitals/formatReading.js';
import { isCriticalReading, MEASURE_KEYS, MEASURES } from '../../domain/vitals/measures.js';
import { getLatestReadings } from '../../domain/vitals/vitalEntries.js';
import { useDisplayOptions } from '../../hooks/useDisplayOptions.js';
import { t } from '../../i18n/index.js';

const VALUE_SUFFIXES = { tempC: '°', spo2: '%' };

function describeReading(reading, options) {
  const description = formatTimedReading(reading, options);
  return isCriticalReading(reading)
    ? t('notes.criticalReading', { reading: description })
    : description;
}

// The Vitals tab shows the same values at the full text size.
function TileText(textProps) {
  return <Text maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} {...textProps} />;
}

function VitalTile({ measure, reading, options }) {
  const { tones } = useTheme();
  const { label } = MEASURES[measure];
  const isCritical = Boolean(reading) && isCriticalReading(reading);
  const { container, onContainer, accent } = tones[isCritical ? 'urgent' : 'neutral'];
  const captionColor = isCritical ? onContainer : accent;
  return (
    <View
      accessible
      role="img"
      aria-label={
        reading ? describeReading(reading, options) : t('notes.measureNotRecorded', { label })
      }
      style={[styles.tile, { backgroundColor: container }]}
    >
      <View style={styles.label}>
        {isCritical && <Icon name="alert" size={11} color={captionColor} />}
        <TileText variant="labelSmall" color={captionColor}>
          {getMeasureLabel(measure)}
        </TileText>
      </View>
      <TileText variant="titleMedium" weight="bold" color={reading ? onContainer : accent}>
        {reading
          ? `${formatReadingValue(reading, options.tempUnit)}${VALUE_SUFFIXES[measure] ?? ''}`
          : '–'}
      </TileText>
      {reading && (
        <TileText variant="labelSmall" color={captionColor} style={styles.time}>
          {formatCompactTime(reading.recordedAt, options.now)}
        </TileText>
      )}
    </View>
  );
}

export function LatestVitals({ vitals }) {
  const options = useDisplayOptions();
  const readings = getLatestReadings(vitals);
  return (
    <View style={styles.row}>
      {MEASURE_KEYS.map((measure) => (
        <VitalTile key={measure} measure={measure} reading={readings[measure]} options={options} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingVertical: 6,
    borderRadius: 10,
  },
  label: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  time: { textAlign: 'center' },
});
