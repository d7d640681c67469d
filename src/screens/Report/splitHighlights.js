import { splitTextRuns } from '../../components/splitTextRuns.js';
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
  return splitTextRuns(line, ranges);
}
