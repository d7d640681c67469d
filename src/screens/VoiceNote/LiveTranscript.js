import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { splitTextRuns } from '../../components/splitTextRuns.js';
import { Highlight, Text } from '../../components/Text.js';
import { isCriticalReading } from '../../domain/vitals/measures.js';
import { parseVitals } from '../../domain/vitals/parseVitals.js';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { t } from '../../i18n/index.js';

function splitVitalsRuns(text) {
  const { readings, rejectedReadings } = parseVitals(text);
  return splitTextRuns(text, [
    ...readings.map((reading) => ({
      ...reading,
      kind: isCriticalReading(reading) ? 'urgent' : 'action',
    })),
    ...rejectedReadings.map((reading) => ({ ...reading, kind: 'warning' })),
  ]);
}

export const LiveTranscript = memo(function LiveTranscript({ text }) {
  // With large text the reserved height would scroll the first lines out of view.
  const style = useIsLargeText() ? undefined : styles.transcript;
  return (
    <Text variant="bodyLarge" tone={text ? undefined : 'neutral'} style={style}>
      {text === '' && t('voice.listening')}
      {splitVitalsRuns(text).map((run, runIndex) =>
        run.kind ? (
          <Highlight key={runIndex} tone={run.kind}>
            {run.text}
          </Highlight>
        ) : (
          run.text
        ),
      )}
    </Text>
  );
});

const styles = StyleSheet.create({
  transcript: { minHeight: 156 },
});
