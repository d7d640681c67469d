import { getTokensBefore, isSentenceSeparator } from '../../text/clauses.js';
import { findSpan, listIndices } from '../../text/spans.js';
import { createWordSet, hasWord } from '../../text/vocabulary.js';
import { isConnector } from './connectors.js';

const MAX_QUALIFIER_DISTANCE = 10;
const HEADING_WORDS = createWordSet('late entry round rounds set done routine assessment');
const FUTURE_WORDS = createWordSet(
  'recheck repeat rpt retake check again next due will by until since',
);
const PRESENT_WORDS = createWordSet('now currently then later after');
const NEXT_VALUE_WORDS = createWordSet('recheck rechecked repeat repeated retaken reassessed');
const ONSET_WORDS = createWordSet('since started began');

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

// "temp 38.4 at 2200", but not "temp 38.4 recheck at 2200" or "temp 38.4 Tylenol at 2200"
function findTrailingTime(annotation, { end, suffix }) {
  const time = findSpan(annotation.timeAt, listIndices(end, suffix.length));
  if (!time || !isNeutralSpan(annotation, end, time.start)) return null;
  const gap = annotation.tokens.slice(end, time.start);
  return hasWord(gap, FUTURE_WORDS) || hasWord(gap, PRESENT_WORDS) || hasWord(gap, NEXT_VALUE_WORDS)
    ? null
    : time;
}

// "0400 obs: BP 120/80", but not "Tylenol at 0400, temp 37.2"
function findHeadingTime(annotation, link, previousEnd) {
  const { tokens, timeAt } = annotation;
  const count = Math.min(link.start - previousEnd, MAX_QUALIFIER_DISTANCE);
  const time = findSpan(timeAt, listIndices(link.start - count, count).reverse());
  if (!time) return null;
  const precedingTokens = getTokensBefore(
    tokens,
    time.start,
    Math.min(time.start - previousEnd, MAX_QUALIFIER_DISTANCE),
  );
  const isSameClause = time.start >= link.start - link.prefix.length;
  // "recheck at 0600" is a plan, unless it opens the clause that gives the result.
  const opensClause =
    previousEnd === 0 || time.start - precedingTokens.length > previousEnd || !link.hasLabel;
  if (hasWord(precedingTokens, FUTURE_WORDS) && !(isSameClause && opensClause)) return null;
  return isNeutralSpan(annotation, time.start - precedingTokens.length, link.start) ? time : null;
}

function hasUnrelatedTime(annotation, previousLink, link) {
  const start = findTrailingTime(annotation, previousLink)?.end ?? previousLink.end;
  return findSpan(annotation.timeAt, listIndices(start, link.start - start)) !== null;
}

// A set is a run of distinct measures, close together, with no change of time between them.
function splitIntoSets(annotation, links) {
  const sets = [];
  links.forEach((link, index) => {
    const continuesSet =
      index > 0 &&
      link.start - links[index - 1].end <= MAX_QUALIFIER_DISTANCE &&
      !hasUnrelatedTime(annotation, links[index - 1], link) &&
      !hasWord([...link.separation, ...link.infix], PRESENT_WORDS) &&
      !hasWord(link.prefix, NEXT_VALUE_WORDS) &&
      !sets.at(-1).some(({ measure }) => measure === link.measure);
    if (continuesSet) sets.at(-1).push(link);
    else sets.push([link]);
  });
  return sets;
}

/** Sets `clockTime`, in place, on each link that has its own time or whose set of readings has one. */
export function addClockTimes(annotation, links) {
  if (annotation.clockTimes.length === 0) return links;
  let previousEnd = 0;
  for (const set of splitIntoSets(annotation, links)) {
    const closingTime = findTrailingTime(annotation, set.at(-1));
    let headingTime = null;
    for (const [index, link] of set.entries()) {
      const isPresent = hasWord([...link.prefix.slice(-1), ...link.infix], PRESENT_WORDS);
      const innerTime = findSpan(annotation.timeAt, listIndices(link.start, link.infix.length));
      const trailingTime = findTrailingTime(annotation, link);
      headingTime = findHeadingTime(annotation, link, previousEnd) ?? headingTime;
      previousEnd = trailingTime?.end ?? link.end;
      const isClosed =
        closingTime &&
        set
          .slice(index + 1)
          .every(({ start, separation }) =>
            isNeutralSpan(annotation, start - separation.length, start),
          ) &&
        !annotation.tokens.slice(link.end, closingTime.start).some(isSentenceSeparator);
      const setTime = isPresent
        ? null
        : (innerTime ?? headingTime ?? (isClosed ? closingTime : null));
      const time = trailingTime ?? (hasWord(link.infix, ONSET_WORDS) ? null : setTime);
      if (time) link.clockTime = time.clockTime;
    }
  }
  return links;
}
