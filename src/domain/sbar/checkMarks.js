import escapeRegExp from 'lodash/escapeRegExp.js';

import { annotateNote } from '../vitals/parser/annotateNote.js';
import { extractClaims } from './claims/extractClaims.js';
import { SECTION_KEYS } from './sections.js';

/** Follows an unsupported claim. As plain text, it survives editing and pasting. */
const CHECK_MARK = '[check]';

const MARK_PATTERN = new RegExp(` ?${escapeRegExp(CHECK_MARK)}`, 'gi');

// After an edit no claim may end at the mark. The last word of the line then stands for the claim.
function findClaimStart(text, claims, minIndex, markStartIndex) {
  const lineText = text.slice(minIndex, markStartIndex).split('\n').at(-1);
  const precedingText = lineText.trimEnd();
  const endIndex = markStartIndex - lineText.length + precedingText.length;
  const claim = claims.find((item) => item.endIndex === endIndex && item.startIndex >= minIndex);
  return claim?.startIndex ?? endIndex - precedingText.split(/\s/).at(-1).length;
}

/**
 * Returns `{ claimStartIndex, markStartIndex, markEndIndex }` for each mark. The mark's range
 * includes the space before it, so removing that range accepts the claim. The claim is empty when
 * the mark starts a line.
 */
export function listCheckMarks(text) {
  const matches = [...text.matchAll(MARK_PATTERN)];
  if (matches.length === 0) return [];
  const unmarkedText = text.replace(MARK_PATTERN, (mark) => ' '.repeat(mark.length));
  const { claims } = extractClaims(annotateNote(unmarkedText));
  let markEndIndex = 0;
  return matches.map(({ 0: mark, index: markStartIndex }) => {
    const claimStartIndex = findClaimStart(text, claims, markEndIndex, markStartIndex);
    markEndIndex = markStartIndex + mark.length;
    return { claimStartIndex, markStartIndex, markEndIndex };
  });
}

export function hasCheckMarks(sections) {
  return SECTION_KEYS.some((key) => sections[key].search(MARK_PATTERN) >= 0);
}

export function removeCheckMarks(text) {
  return text.replace(MARK_PATTERN, '');
}

/** Inserts a mark after each of `claims`, which must be sorted and must not overlap. */
export function insertCheckMarks(text, claims) {
  const indices = [0, ...claims.map(({ endIndex }) => endIndex)];
  return indices
    .map((startIndex, index) => text.slice(startIndex, indices[index + 1]))
    .join(` ${CHECK_MARK}`);
}
