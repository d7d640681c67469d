import { SECTION_KEYS } from '../../domain/sbar/sections.js';

const EMPTY_SECTION_LINES = [{ line: '', startIndex: 0 }];

function listSectionLines(text) {
  const lines = [...text.matchAll(/[^\n]+/g)]
    .map((match) => ({ line: match[0], startIndex: match.index }))
    .filter(({ line }) => line.trim() !== '');
  return lines.length > 0 ? lines : EMPTY_SECTION_LINES;
}

/**
 * Returns a row for each non-blank line of `report`, and one with an empty `line` for a blank
 * section. `startIndex`, `isFirst` and `isLast` are relative to the row's section.
 */
export function listReportRows(report) {
  return SECTION_KEYS.flatMap((sectionKey) =>
    listSectionLines(report[sectionKey]).map(({ line, startIndex }, lineIndex, lines) => ({
      key: `${sectionKey} ${lineIndex}`,
      sectionKey,
      line,
      startIndex,
      isFirst: lineIndex === 0,
      isLast: lineIndex === lines.length - 1,
    })),
  );
}
