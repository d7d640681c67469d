import { matchQuantityUnit } from './units.js';
import { createWordSet, scanTokens } from './vocabulary.js';

const NAMED_HOURS = new Map([
  ['midnight', 0],
  ['noon', 12],
  ['midday', 12],
]);
const MERIDIEM_OFFSETS = new Map([
  ['am', 0],
  ['pm', 12],
]);
const TIME_PREFIXES = new Set([
  '\n',
  ...createWordSet('obs vitals vs at @ for from since by until around . , ; ( -'),
]);
const TIME_SUFFIXES = createWordSet('h hrs hours');
const TIMED_NOUNS = createWordSet('obs vitals vs round rounds check');

// Four digits may also be a volume or a year, so the neighbouring tokens decide.
function isMilitaryTime(tokens, index) {
  const { text } = tokens[index];
  const nextText = tokens[index + 1]?.text;
  if (text.length !== 4) return false;
  if (text.startsWith('0') || TIME_SUFFIXES.has(nextText) || TIMED_NOUNS.has(nextText)) return true;
  if (matchQuantityUnit(tokens, index + 1)?.tag === 'amount') return false;
  return index === 0 || TIME_PREFIXES.has(tokens[index - 1].text);
}

function matchDigits(tokens, index) {
  const [{ text, value, endIndex }, separator, minutesToken] = tokens.slice(index, index + 3);
  const hasMinutes =
    separator?.text === ':' &&
    minutesToken?.startIndex === endIndex + 1 &&
    /^\d\d$/.test(minutesToken.text);
  if (hasMinutes) {
    return { hours: value, minutes: minutesToken.value, end: index + 3, isComplete: true };
  }
  if (text.length <= 2) return { hours: value, minutes: 0, end: index + 1, isComplete: false };
  const isComplete = isMilitaryTime(tokens, index);
  return { hours: Math.floor(value / 100), minutes: value % 100, end: index + 1, isComplete };
}

function matchClockTime(tokens, start) {
  const { kind, text } = tokens[start];
  if (NAMED_HOURS.has(text)) {
    return { clockTime: { hours: NAMED_HOURS.get(text), minutes: 0 }, start, end: start + 1 };
  }
  if (kind !== 'number' || !/^\d{1,4}$/.test(text)) return null;
  const { hours, minutes, end, isComplete } = matchDigits(tokens, start);
  if (hours > 24 || minutes > 59) return null;

  const suffix = tokens[end]?.text;
  if (MERIDIEM_OFFSETS.has(suffix) && hours <= 12) {
    const clockTime = { hours: (hours % 12) + MERIDIEM_OFFSETS.get(suffix), minutes };
    return { clockTime, start, end: end + 1 };
  }
  if (!isComplete) return null;
  const clockTime = { hours: hours % 24, minutes };
  return { clockTime, start, end: TIME_SUFFIXES.has(suffix) ? end + 1 : end };
}

/** Returns `{ clockTime: { hours, minutes }, start, end }` for "0400", "22:30", "4 pm", "noon". */
export function findClockTimes(tokens) {
  return scanTokens(tokens, (index) => matchClockTime(tokens, index));
}
