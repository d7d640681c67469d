import keyBy from 'lodash/keyBy.js';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { Card } from '../../components/Card.js';
import { formatCompactTime, getMeasureLabel } from '../../components/displayText.js';
import { Text, TextSpan } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { VitalEntryActionsSheet } from '../../components/VitalEntryActionsSheet.js';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/tokens.js';
import { formatDayAndTime } from '../../domain/time/formatTime.js';
import { MEASURE_KEYS } from '../../domain/vitals/measures.js';
import { getEntryReadings } from '../../domain/vitals/vitalEntries.js';
import { useOpenOverlay } from '../../hooks/useOverlay.js';
import { t } from '../../i18n/index.js';
import { ReadingValue } from './ReadingValue.js';
import { describeEntry } from './vitalsDisplay.js';

// Proportional to each column's widest value, such as "↑200/120" and "↑104.0".
const COLUMN_WEIGHTS = {
  time: 39,
  bloodPressure: 66,
  heartRate: 41,
  tempC: 51,
  spo2: 38,
  respiratoryRate: 35,
  pain: 32,
};
const MIN_COLUMN_LAYOUT_WIDTH = 350;

/** False when the text is too large for seven columns; each row then lists its values. */
function useHasColumns() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_COLUMN_LAYOUT_WIDTH;
}

function Cell({ column, ...textProps }) {
  const style = { flex: COLUMN_WEIGHTS[column], textAlign: column === 'time' ? 'left' : 'right' };
  return <Text variant="labelMedium" style={style} {...textProps} />;
}

function ReadingColumns({ entry, options }) {
  const readings = keyBy(getEntryReadings(entry), 'measure');
  return (
    <View style={styles.columns}>
      <Cell column="time" tone="neutral">
        {formatCompactTime(entry.recordedAt, options.now)}
      </Cell>
      {MEASURE_KEYS.map((measure) => (
        <Cell key={measure} column={measure} weight="regular">
          {readings[measure] ? (
            <ReadingValue reading={readings[measure]} tempUnit={options.tempUnit} />
          ) : (
            <TextSpan tone="neutral">–</TextSpan>
          )}
        </Cell>
      ))}
    </View>
  );
}

function ReadingList({ entry, options }) {
  return (
    <>
      <Text variant="labelMedium" tone="neutral">
        {formatDayAndTime(entry.recordedAt, options.now)}
      </Text>
      <View style={styles.list}>
        {getEntryReadings(entry).map((reading) => (
          <Text key={reading.measure} variant="bodySmall">
            <TextSpan tone="neutral">{getMeasureLabel(reading.measure)} </TextSpan>
            <ReadingValue reading={reading} tempUnit={options.tempUnit} />
          </Text>
        ))}
      </View>
    </>
  );
}

export function VitalsTableHeader() {
  const hasColumns = useHasColumns();
  return (
    <Card aria-hidden hasOpenBottom style={styles.segment}>
      <View style={[styles.columns, styles.header]}>
        <Cell column="time" tone="neutral">
          {t(hasColumns ? 'vitals.time' : 'notes.vitals')}
        </Cell>
        {hasColumns &&
          MEASURE_KEYS.map((measure) => (
            <Cell key={measure} column={measure} tone="neutral">
              {getMeasureLabel(measure)}
            </Cell>
          ))}
      </View>
    </Card>
  );
}

/** Rows are separate list items, so each draws its own segment of the table's card. */
function EntryRow({ entry, options, isEditable, isLast }) {
  const openOverlay = useOpenOverlay();
  const Readings = useHasColumns() ? ReadingColumns : ReadingList;
  const Container = isEditable ? Touchable : View;
  const controlProps = isEditable && {
    accessibilityHint: t('notes.itemHint'),
    onPress: () => openOverlay(<VitalEntryActionsSheet entry={entry} />),
  };
  return (
    <Card hasOpenTop hasOpenBottom={!isLast} style={styles.segment}>
      <Divider bold />
      <Container
        accessible
        aria-label={describeEntry(entry, options)}
        style={styles.row}
        {...controlProps}
      >
        <Readings entry={entry} options={options} />
        {Boolean(entry.oxygenSupport) && (
          <Text variant="labelSmall" tone="neutral" style={styles.oxygenSupport}>
            {t('vitals.onSupport', { oxygenSupport: entry.oxygenSupport })}
          </Text>
        )}
      </Container>
    </Card>
  );
}

export const VitalsTableRow = memo(EntryRow);

const styles = StyleSheet.create({
  segment: { gap: 0, paddingHorizontal: SPACING.md, paddingVertical: 0 },
  header: { paddingVertical: 10 },
  row: { justifyContent: 'center', gap: 2, minHeight: MIN_TOUCH_SIZE, paddingVertical: SPACING.sm },
  columns: { flexDirection: 'row', alignItems: 'center' },
  list: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
  oxygenSupport: { textAlign: 'right' },
});
