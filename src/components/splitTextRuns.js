import sortBy from 'lodash/sortBy.js';

/**
 * Splits `text` into `{ text, kind }` runs at `ranges`, each `{ kind, startIndex, endIndex }`.
 * Text outside every range has no `kind`. Of two overlapping ranges, the first wins.
 */
export function splitTextRuns(text, ranges) {
  const runs = [];
  let index = 0;
  for (const { kind, startIndex, endIndex } of sortBy(ranges, 'startIndex')) {
    if (startIndex < index) continue;
    runs.push(
      { text: text.slice(index, startIndex) },
      { kind, text: text.slice(startIndex, endIndex) },
    );
    index = endIndex;
  }
  return [...runs, { text: text.slice(index) }].filter((run) => run.text !== '');
}
