import { minutesInDay } from 'date-fns/constants';
import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import sortBy from 'lodash/sortBy.js';

import { createWordSet, hasWord } from '../../text/vocabulary.js';
import { getMinuteOfDay } from '../../time/minuteOfDay.js';

const EARLIER_WORDS = createWordSet(
  'earlier previously previous prior initially initial before pre originally arrival',
);
const MAX_CUE_DISTANCE = 3;
const MAX_ADJACENT_CUE_DISTANCE = 2;
const MAX_PARENTHETICAL_LENGTH = 4;
const NARRATIVE_WORDS = createWordSet('and given gave manual standing');
const PAST_TENSE_WORDS = createWordSet('was were been');
const LATER_WORDS = createWordSet(
  'then later after post repeat repeated rpt recheck rechecked retaken',
);
const PRESENT_WORDS = createWordSet('now currently current latest');

function getPrecedingTokens({ prefix, infix }) {
  return [...prefix, ...infix];
}

// Without punctuation, the words after a value may lead the next one: "88 now 94".
function getOwnSuffix(link, nextLink) {
  return nextLink?.start === link.end + link.suffix.length
    ? []
    : link.suffix.slice(0, MAX_CUE_DISTANCE);
}

// True when `link` was measured before `previousLink`: "HR 88, down from 120", "BP 88/50, was
// 120/80", "temp 37.2, earlier 38.9".
function precedesPrevious(link, previousLink, nextLink) {
  const precedingTokens = getPrecedingTokens(link);
  const ownWords = [...precedingTokens.slice(-MAX_CUE_DISTANCE), ...getOwnSuffix(link, nextLink)];
  if (precedingTokens.slice(-MAX_ADJACENT_CUE_DISTANCE).some(({ text }) => text === 'from'))
    return true;
  const isPastTense = hasWord(precedingTokens, PAST_TENSE_WORDS);
  const isBarePastTense =
    isPastTense &&
    !link.hasLabel &&
    link.separation?.length <= MAX_PARENTHETICAL_LENGTH + previousLink.suffix.length &&
    !hasWord(link.separation, LATER_WORDS) &&
    !hasWord(precedingTokens, NARRATIVE_WORDS);
  const wasPreviousPast = hasWord(getPrecedingTokens(previousLink), PAST_TENSE_WORDS);
  if (hasWord(ownWords, LATER_WORDS)) return false;
  if (isBarePastTense && !wasPreviousPast) return true;
  if (hasWord(ownWords, PRESENT_WORDS)) return false;

  const sharesClause = link.separation?.length === link.prefix.length;
  const cueTokens = sharesClause
    ? [...precedingTokens.slice(-1), ...getOwnSuffix(link, nextLink)]
    : [...precedingTokens, ...ownWords];
  const previousWords = [
    ...getPrecedingTokens(previousLink),
    ...previousLink.suffix.slice(0, MAX_ADJACENT_CUE_DISTANCE),
  ];
  const isPreviousLatest =
    hasWord(previousWords, PRESENT_WORDS) || hasWord(previousWords, LATER_WORDS);
  return (
    hasWord(cueTokens, EARLIER_WORDS) ||
    (isPastTense && isPreviousLatest && !wasPreviousPast && !hasWord(precedingTokens, LATER_WORDS))
  );
}

function orderByWording(links) {
  const ordered = [];
  let insertionIndex = 0;
  links.forEach((link, index) => {
    const isEarlier = index > 0 && precedesPrevious(link, links[index - 1], links[index + 1]);
    if (!isEarlier) insertionIndex = ordered.length;
    ordered.splice(insertionIndex, 0, link);
  });
  return ordered;
}

// Times are compared within 12 hours of the first, so 2300 precedes 0100.
function orderByClockTime(links) {
  const timedLinks = links.filter(({ clockTime }) => clockTime);
  const sortedLinks = sortBy(timedLinks, (link) => {
    const offset = getMinuteOfDay(link.clockTime) - getMinuteOfDay(timedLinks[0].clockTime);
    return (offset + minutesInDay * 1.5 - 1) % minutesInDay;
  }).values();
  return links.map((link) => (link.clockTime ? sortedLinks.next().value : link));
}

/** Reorders the links of each measure into the order taken. Measures keep their text order. */
export function orderReadings(links) {
  const measures = new Set(links.map(({ measure }) => measure));
  if (measures.size === links.length) return links;
  const iteratorsByMeasure = mapValues(groupBy(links, 'measure'), (measureLinks) =>
    orderByClockTime(orderByWording(measureLinks)).values(),
  );
  return links.map(({ measure }) => iteratorsByMeasure[measure].next().value);
}
