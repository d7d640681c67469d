import { minutesInDay, minutesInHour } from 'date-fns/constants';

import { mergeNumberWords } from '../text/numberWords.js';

const MAX_INTERVAL_MINUTES = 7 * minutesInDay;

// Spaces, full stops and hyphens only separate tokens, so the range "4-6" is two numbers.
const TOKEN_PATTERN = /\d+(?:[.,]5)?|[a-z]+|[^\s.\-–]/g;
// "q.5h" is either 0.5 or 5 hours.
const AMBIGUOUS_DECIMAL_PATTERN = /(?<!\d)\.[27]?5(?!\d)/;

const PREFIX = '(?:q|every) ';
const COUNT = '(\\d+(?:[.,]5)?) ';
const SUFFIX = '(?: (?:scheduled|regular|regularly|atc|around the clock))?';

// Each pattern matches the whole frequency: any other word (PRN, "x3", "until") may limit doses.
const INTERVAL_FORMATS = [
  { source: `${PREFIX}(?:${COUNT})?(?:h|hrs?|hours?|°)`, unitMinutes: minutesInHour },
  { source: `(?:${PREFIX})?(?:${COUNT})?(?:hourly|hrly)`, unitMinutes: minutesInHour },
  { source: `${PREFIX}${COUNT}(?:mins?|minutes?)`, unitMinutes: 1 },
].map(({ source, unitMinutes }) => ({ pattern: new RegExp(`^${source}${SUFFIX}$`), unitMinutes }));

function normalizeFrequency(frequency) {
  const words = frequency.toLowerCase().match(TOKEN_PATTERN) ?? [];
  return mergeNumberWords(words.map((text) => ({ text })))
    .map(({ text }) => text)
    .join(' ')
    .replace(/\bhalf(?: an)?\b/, '0.5');
}

/** Returns the minutes between doses, or null when `frequency` is not one fixed interval. */
export function parseDoseInterval(frequency) {
  if (AMBIGUOUS_DECIMAL_PATTERN.test(frequency)) return null;
  const text = normalizeFrequency(frequency);
  const format = INTERVAL_FORMATS.find(({ pattern }) => pattern.test(text));
  if (!format) return null;
  const [, countText = '1'] = text.match(format.pattern);
  const intervalMinutes = Number(countText.replace(',', '.')) * format.unitMinutes;
  return intervalMinutes > 0 && intervalMinutes <= MAX_INTERVAL_MINUTES ? intervalMinutes : null;
}
