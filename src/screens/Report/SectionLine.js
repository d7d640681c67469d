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

/** Returns the claims inside the range, with indices relative to `startIndex`. */
function sliceClaims(claims, startIndex, endIndex) {
  return claims
    .filter((claim) => claim.startIndex >= startIndex && claim.endIndex <= endIndex)
    .map((claim) => ({
      ...claim,
      startIndex: claim.startIndex - startIndex,
      endIndex: claim.endIndex - startIndex,
    }));
}

/** `startIndex` and `sectionClaims` index the section's text. `line` is empty for a blank section. */
export function SectionLine({ line, startIndex, sectionClaims }) {
  if (line === '') return <Text tone="neutral">{t('reports.emptySection')}</Text>;
  const isUrgent = line.startsWith(URGENT_PREFIX);
  const text = isUrgent ? line.slice(URGENT_PREFIX.length).trimStart() : line;
  const endIndex = startIndex + line.length;
  const claims = sliceClaims(sectionClaims, endIndex - text.length, endIndex);
  const runs = splitHighlights(text, claims).map((run, runIndex) => (
    <TextRun key={runIndex} {...run} />
  ));
  if (!isUrgent) return <Text>{runs}</Text>;
  return (
    <Banner accessible aria-label={t('reports.urgentItem', { text })} tone="urgent" icon="alert">
      {runs}
    </Banner>
  );
}
