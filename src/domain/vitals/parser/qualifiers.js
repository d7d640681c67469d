import range from 'lodash/range.js';

import { getTokensBefore, getTokensFrom, isSentenceSeparator } from '../../text/clauses.js';
import { createWordSet } from '../../text/vocabulary.js';
import { hasWord, isConnector } from './connectors.js';

const MAX_QUALIFIER_DISTANCE = 10;
const HEADING_WORDS = createWordSet('late entry round rounds set done routine assessment');
const FUTURE_WORDS = createWordSet(
  'recheck repeat rpt retake check again next due will by until since',
);
const PRESENT_WORDS = createWordSet('now currently then later after');
const NEXT_VALUE_WORDS = createWordSet('recheck rechecked repeat repeated retaken reassessed');
const ONSET_WORDS = createWordSet('since started began');
const SUPPORT_PREFIXES = createWordSet(
  'on with via a an the while despite even his her at , ( - / @ w',
);
const SUPPORT_CHANGE_WORDS = createWordSet(
  'applied started placed commenced given off removed refused',
);

function listIndices(start, count) {
  return range(start, start + count, 1);
}

// True when a token span holds nothing that a time could describe instead of the readings.
function isNeutralSpan({ tokens, isQualifier }, start, end) {
  return listIndices(start, end - start).every((index) => {
    const token = tokens[index];
    return (
      isQualifier[index] ||
      token.kind === 'symbol' ||
      isConnector(token) ||
      HEADING_WORDS.has(token.text)
    );
  });
}

function findSpan(spanAt, indices) {
  return spanAt[indices.find((index) => spanAt[index])] ?? null;
}

// "temp 38.4 at 2200", but not "temp 38.4 recheck at 2200" or "temp 38.4 Tylenol at 2200"
function findTrailingTime(note, { end, suffix }) {
  const time = findSpan(note.timeAt, listIndices(end, suffix.length));
  if (!time || !isNeutralSpan(note, end, time.start)) return null;
  const gap = note.tokens.slice(end, time.start);
  return hasWord(gap, FUTURE_WORDS) || hasWord(gap, PRESENT_WORDS) || hasWord(gap, NEXT_VALUE_WORDS)
    ? null
    : time;
}

// "0400 obs: BP 120/80", but not "Tylenol at 0400, temp 37.2"
function findHeadingTime(note, link, previousEnd) {
  const { tokens, timeAt } = note;
  const count = Math.min(link.start - previousEnd, MAX_QUALIFIER_DISTANCE);
  const time = findSpan(timeAt, listIndices(link.start - count, count).reverse());
  if (!time) return null;
  const leadIn = getTokensBefore(
    tokens,
    time.start,
    Math.min(time.start - previousEnd, MAX_QUALIFIER_DISTANCE),
  );
  const isSameClause = time.start >= link.start - link.prefix.length;
  // "recheck at 0600" is a plan, unless it opens the clause that gives the result.
  const opensClause =
    previousEnd === 0 || time.start - leadIn.length > previousEnd || !link.hasLabel;
  if (hasWord(leadIn, FUTURE_WORDS) && !(isSameClause && opensClause)) return null;
  return isNeutralSpan(note, time.start - leadIn.length, link.start) ? time : null;
}

function hasUnrelatedTime(note, previousLink, link) {
  const start = findTrailingTime(note, previousLink)?.end ?? previousLink.end;
  return findSpan(note.timeAt, listIndices(start, link.start - start)) !== null;
}

// A set is a run of distinct measures, close together, with no change of time between them.
function splitIntoSets(note, links) {
  const sets = [];
  links.forEach((link, index) => {
    const continuesSet =
      index > 0 &&
      link.start - links[index - 1].end <= MAX_QUALIFIER_DISTANCE &&
      !hasUnrelatedTime(note, links[index - 1], link) &&
      !hasWord([...link.separation, ...link.infix], PRESENT_WORDS) &&
      !hasWord(link.prefix, NEXT_VALUE_WORDS) &&
      !sets.at(-1).some(({ measure }) => measure === link.measure);
    if (continuesSet) sets.at(-1).push(link);
    else sets.push([link]);
  });
  return sets;
}

/** Adds `clockTime` to each link that has its own time or whose set of readings has one. */
export function addClockTimes(note, links) {
  if (note.clockTimes.length === 0) return links;
  let previousEnd = 0;
  return splitIntoSets(note, links).flatMap((set) => {
    const closingTime = findTrailingTime(note, set.at(-1));
    let headingTime = null;
    return set.map((link, index) => {
      const isPresent = hasWord([...link.prefix.slice(-1), ...link.infix], PRESENT_WORDS);
      const innerTime = findSpan(note.timeAt, listIndices(link.start, link.infix.length));
      const trailingTime = findTrailingTime(note, link);
      headingTime = findHeadingTime(note, link, previousEnd) ?? headingTime;
      previousEnd = trailingTime?.end ?? link.end;
      const isClosed =
        closingTime &&
        set
          .slice(index + 1)
          .every(({ start, separation }) =>
            isNeutralSpan(note, start - separation.length, start),
          ) &&
        !note.tokens.slice(link.end, closingTime.start).some(isSentenceSeparator);
      const setTime = isPresent
        ? null
        : (innerTime ?? headingTime ?? (isClosed ? closingTime : null));
      const time = trailingTime ?? (hasWord(link.infix, ONSET_WORDS) ? null : setTime);
      return time ? { clockTime: time.clockTime, ...link } : link;
    });
  });
}

/**
 * Returns the oxygen support at the time of an SpO2 reading, or undefined. Support that starts
 * afterwards ("88%, placed on 2 L") does not count.
 */
export function findOxygenSupport(
  { tokens, supportAt },
  { start, end, prefix, infix, separation },
) {
  const skipped = getTokensFrom(tokens, end, 4, ({ text }) => !SUPPORT_PREFIXES.has(text));
  const ownPrefixLength = separation?.length === prefix.length ? 0 : prefix.length;
  const support =
    findSpan(supportAt, listIndices(start, infix.length)) ??
    findSpan(supportAt, listIndices(end, skipped.length + 1)) ??
    findSpan(supportAt, listIndices(start - ownPrefixLength, ownPrefixLength).reverse());
  if (!support) return undefined;
  const isStartedLater =
    support.start >= end &&
    SUPPORT_CHANGE_WORDS.has(tokens[support.end]?.text) &&
    tokens[end].text === ',';
  const isRemoved = tokens[support.start - 1]?.text === 'off';
  return isStartedLater || isRemoved ? undefined : support.description;
}
