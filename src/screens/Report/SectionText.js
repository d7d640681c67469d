import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner.js';
import { preventLineBreaks } from '../../components/displayText.js';
import { Highlight, Text, TextSpan } from '../../components/Text.js';
import { URGENT_PREFIX } from '../../domain/sbar/sections.js';
import { t } from '../../i18n/index.js';
import { splitHighlights } from './splitHighlights.js';

function TextRun({ text, kind }) {
  if (kind === 'unsupported') return <Highlight tone="warning">{text}</Highlight>;
  if (kind === 'critical') return <Highlight tone="urgent">{preventLineBreaks(text)}</Highlight>;
  if (kind === 'label') return <TextSpan weight="semibold">{text}</TextSpan>;
  return text;
}

function SectionLine({ line, matchClaims }) {
  const isUrgent = line.startsWith(URGENT_PREFIX);
  const text = isUrgent ? line.slice(URGENT_PREFIX.length).trim() : line;
  const runs = splitHighlights(text, matchClaims(text)).map((run, runIndex) => (
    <TextRun key={runIndex} {...run} />
  ));
  if (!isUrgent) return <Text>{runs}</Text>;
  return (
    <Banner accessible aria-label={t('reports.urgentItem', { text })} tone="urgent" icon="alert">
      {runs}
    </Banner>
  );
}

export const SectionText = memo(function SectionText({ text, matchClaims }) {
  const lines = text.split('\n').filter((line) => line.trim() !== '');
  if (lines.length === 0) return <Text tone="neutral">{t('reports.emptySection')}</Text>;
  return (
    <View style={styles.lines}>
      {lines.map((line, lineIndex) => (
        <SectionLine key={lineIndex} line={line} matchClaims={matchClaims} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  lines: { gap: 6 },
});
