import sortBy from 'lodash/sortBy.js';

import { listCheckMarks } from '../../domain/sbar/checkMarks.js';

// "Allergies:", or the time that starts a quoted entry.
const LINE_LABEL_PATTERN = /^(?:[A-Z][a-z ]{1,24}:(?= |$)|(?:yesterday )?\d\d:\d\d\b)/;

/**
 * Splits one line of a report into `{ text, kind }` runs. `kind` is `label`, `unsupported`,
 * `critical`, or undefined for plain text. `claims` are the claims of `line`.
 */
export function splitHighlights(line, claims) {
  const ranges = [
    ...listCheckMarks(line).map((mark) => ({
      kind: 'unsupported',
      startIndex: mark.claimStartIndex,
      endIndex: mark.markEndIndex,
    })),
    ...claims
      .filter(({ isCritical }) => isCritical)
      .map((claim) => ({ ...claim, kind: 'critical' })),
    { kind: 'label', startIndex: 0, endIndex: LINE_LABEL_PATTERN.exec(line)?.[0].length ?? 0 },
  ];
  const runs = [];
  let index = 0;
  for (const { kind, startIndex, endIndex } of sortBy(ranges, 'startIndex')) {
    if (startIndex < index) continue;
    runs.push(
      { text: line.slice(index, startIndex) },
      { kind, text: line.slice(startIndex, endIndex) },
    );
    index = endIndex;
  }
  return [...runs, { text: line.slice(index) }].filter(({ text }) => text !== '');
}
