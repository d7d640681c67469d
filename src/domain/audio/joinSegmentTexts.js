// The words keep a vital's label from a later number, and the full stop ends a negation.
export const GAP_MARKER = '[gap in transcript].';

/**
 * Joins `texts`, indexed by segment. An undefined entry is a segment with no transcript: each run
 * of them that precedes text becomes one `GAP_MARKER`.
 */
export function joinSegmentTexts(texts) {
  const parts = [];
  let isInGap = false;
  for (const text of texts) {
    if (text === undefined) isInGap = true;
    if (!text) continue;
    if (isInGap) parts.push(GAP_MARKER);
    parts.push(text);
    isInGap = false;
  }
  return parts.join(' ');
}
