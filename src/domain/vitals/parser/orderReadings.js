import { minutesInDay, minutesInHour } from 'date-fns/constants';
import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import sortBy from 'lodash/sortBy.js';

import { createWordSet } from '../../text/vocabulary.js';
import { hasWord } from './connectors.js';

const EARLIER_WORDS = createWordSet(
  'earlier previously previous prior initially initial before pre originally arrival',
);
const MAX_ASIDE_LENGTH = 4;
const NARRATIVE_WORDS = createWordSet('and given gave manual standing');
const PAST_TENSE_WORDS = createWordSet('was were been');
const LATER_WORDS = createWordSet(
  'then later after post repeat repeated rpt recheck rechecked retaken',
);
const PRESENT_WORDS = createWordSet('now currently current latest');

function getLeadIn({ prefix, infix }) {
  return [...prefix, ...infix];
}

// Without punctuation, the words after a value may lead the next one: "88 now 94".
function getOwnSuffix(link, nextLink) {
  return nextLink?.start === link.end + link.suffix.length ? [] : link.suffix.slice(0, 3);
}

function precedesPrevious(link, previousLink, nextLink) {
  const leadIn = getLeadIn(link);
  const ownWords = [...leadIn.slice(-3), ...getOwnSuffix(link, nextLink)];
  if (leadIn.slice(-2).some(({ text }) => text === 'from')) return true;
  const isPastTense = hasWord(leadIn, PAST_TENSE_WORDS);
  const isBarePastTense =
    isPastTense &&
    !link.hasLabel &&
    link.separation?.length <= MAX_ASIDE_LENGTH + previousLink.suffix.length &&
    !hasWord(link.separation, LATER_WORDS) &&
    !hasWord(leadIn, NARRATIVE_WORDS);
  const wasPreviousPast = hasWord(getLeadIn(previousLink), PAST_TENSE_WORDS);
  if (hasWord(ownWords, LATER_WORDS)) return false;
  if (isBarePastTense && !wasPreviousPast) return true;
  if (hasWord(ownWords, PRESENT_WORDS)) return false;

  const sharesClause = link.separation?.length === link.prefix.length;
  const cueTokens = sharesClause
    ? [...leadIn.slice(-1), ...getOwnSuffix(link, nextLink)]
    : [...leadIn, ...ownWords];
  const previousWords = [...getLeadIn(previousLink), ...previousLink.suffix.slice(0, 2)];
  const isPreviousLatest =
    hasWord(previousWords, PRESENT_WORDS) || hasWord(previousWords, LATER_WORDS);
  return (
    hasWord(cueTokens, EARLIER_WORDS) ||
    (isPastTense && isPreviousLatest && !wasPreviousPast && !hasWord(leadIn, LATER_WORDS))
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

function getMinuteOfDay({ clockTime }) {
  return clockTime.hours * minutesInHour + clockTime.minutes;
}

// Times are compared within 12 hours of the first, so 2300 precedes 0100.
function orderByClockTime(links) {
  const timedLinks = links.filter(({ clockTime }) => clockTime);
  const sortedLinks = sortBy(timedLinks, (link) => {
    const offset = getMinuteOfDay(link) - getMinuteOfDay(timedLinks[0]);
    return (offset + minutesInDay * 1.5 - 1) % minutesInDay;
  }).values();
  return links.map((link) => (link.clockTime ? sortedLinks.next().value : link));
}

/** Reorders the links of each measure into the order taken. Measures keep their text order. */
export function orderReadings(links) {
  const iteratorsByMeasure = mapValues(groupBy(links, 'measure'), (measureLinks) =>
    orderByClockTime(orderByWording(measureLinks)).values(),
  );
  return links.map(({ measure }) => iteratorsByMeasure[measure].next().value);
}
