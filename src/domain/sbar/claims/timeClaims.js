import { minutesInDay } from 'date-fns/constants';
import minBy from 'lodash/minBy.js';

import { createVocabulary, createWordSet, findPhrases } from '../../text/vocabulary.js';
import { getMinuteOfDay } from '../../time/minuteOfDay.js';

const TIME_PREPOSITIONS = createWordSet('at @ by due until since');
const O_CLOCK = "o'clock";
const MERIDIEMS = createWordSet('am pm');
// "since 22:00" and "as of 07:00" bound a period and do not date the values near them.
const PERIOD_PREPOSITIONS = createWordSet('since of');
const DATES = createVocabulary({
  date: `jan|january|feb|february|mar|march|apr|april|may|jun|june|jul|july|aug|august #,
    sep|sept|september|oct|october|nov|november|dec|december #`,
});
const MONTH_ABBREVIATIONS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MAX_DAY_OF_MONTH = 31;
// 1000 to 2359. `findClockTimes` reads every time with a leading zero.
const BARE_TIME_PATTERN = /^(?:1\d|2[0-3])[0-5]\d$/;

function buildTimeClaim({ tokens }, { clockTime, start, end }) {
  const { text } = tokens[start];
  const previousText = tokens[start - 1]?.text;
  const minute = getMinuteOfDay(clockTime);
  const suffix = tokens[end - 1].text;
  const lacksMeridiem = suffix === O_CLOCK || (/^[1-9]$/.test(text) && !MERIDIEMS.has(suffix));
  return {
    type: 'time',
    minutes: lacksMeridiem ? [minute, (minute + minutesInDay / 2) % minutesInDay] : [minute],
    // "net 1400" has the form of a clock time, so it is read as a number too.
    isAmbiguous:
      /^[12]\d{3}$/.test(text) && end === start + 1 && !TIME_PREPOSITIONS.has(previousText),
    isPeriodBound: PERIOD_PREPOSITIONS.has(previousText),
    start,
    end,
  };
}

// "last dose 2100" and "ten o'clock" have none of the cues that `findClockTimes` requires.
function findBareTimes({ tokens, quantities }) {
  return quantities.flatMap(({ start, unit }) => {
    const { text, value, startIndex, endIndex } = tokens[start];
    if (tokens[start + 1]?.text === O_CLOCK)
      return { clockTime: { hours: value, minutes: 0 }, start, end: start + 2 };
    const isTime = !unit && endIndex - startIndex === 4 && BARE_TIME_PATTERN.test(text);
    const clockTime = { hours: Math.floor(value / 100), minutes: value % 100 };
    return isTime ? { clockTime, start, end: start + 1 } : [];
  });
}

/** Returns a claim for each clock time. `minutes` lists the minutes of the day that it may mean. */
export function findTimeClaims(annotation) {
  return [...annotation.clockTimes, ...findBareTimes(annotation)].map((time) =>
    buildTimeClaim(annotation, time),
  );
}

function formatDateKey(monthName, dayOfMonth) {
  return `date ${monthName.slice(0, 3)} ${dayOfMonth}`;
}

/** Returns the `key` of a claim that names the local day of `date`. */
export function getDateKey(date) {
  return formatDateKey(MONTH_ABBREVIATIONS[date.getMonth()], date.getDate());
}

/** Returns a claim for each date written as "Jan 5". */
export function findDateClaims({ tokens }) {
  return findPhrases(DATES, tokens)
    .filter(({ start }) => tokens[start + 1].value <= MAX_DAY_OF_MONTH)
    .map(({ start, end }) => {
      const key = formatDateKey(tokens[start].text, tokens[start + 1].value);
      return { type: 'term', key, start, end };
    });
}

// In a note, "7:30" means whichever of 07:30 and 19:30 is nearer to the note's time.
function resolveMinute({ minutes, entry }) {
  if (minutes.length === 1) return minutes[0];
  return minBy(minutes, (minute) => {
    const distance = Math.abs(minute - entry.minute);
    return Math.min(distance, minutesInDay - distance);
  });
}

/**
 * Returns a fact with the claim's time, or undefined. The time of a drug, test or vital must come
 * from an entry on the same topic.
 */
export function findTimeFact(claim, { facts }) {
  const candidates = facts.time.filter((fact) => claim.minutes.includes(resolveMinute(fact)));
  const topics = claim.getTopics();
  const relatedFact = candidates.find(({ entry }) => topics.some((topic) => entry.hasTopic(topic)));
  const needsTopic = claim.isAmbiguous || (claim.hasSubject() && !claim.isPeriodBound);
  return relatedFact ?? (needsTopic && topics.length > 0 ? undefined : candidates[0]);
}
