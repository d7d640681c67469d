import { formatReadings } from './formatReading.js';
import { parseVitals } from './parseVitals.js';

function formatParsedReadings(text) {
  return formatReadings(parseVitals(text).readings, 'C');
}

describe.each([
  ['BP', '128/76', '86/50'],
  ['BP', '86 over 50', '128 over 76'],
  ['SBP', '140', '190'],
  ['HR', '88', '130'],
  ['temp', '102.4F', '99.1F'],
  ['sats', '88%', '96%'],
  ['RR', '28', '16'],
  ['pain', '3/10', '8/10'],
])('%s from %s to %s', (label, first, second) => {
  test.each([
    `went from ${first} to ${second}`,
    `spiked from ${first} to ${second}`,
    `worsened to ${second} from ${first}`,
    `improved ${first} to ${second}`,
    `${first} improved to ${second}`,
    ...['->', '⇒', '➡️', '>', '>>', '↓'].map((symbol) => `${first} ${symbol} ${second}`),
  ])('reads "%s" as two readings in the order taken', (text) => {
    const expectedReadings = [first, second].map((value) =>
      formatParsedReadings(`${label} ${value}`),
    );
    expect(formatParsedReadings(`${label} ${text}`)).toBe(expectedReadings.join(', '));
  });
});

test.each([
  ['BP fell from 128/76 to 86/50', 'BP 128/76, BP 86/50'],
  ['HR spiked to 104', 'HR 104'],
  ['HR 110 spiked to 38.9', 'HR 110, Temp 38.9 °C'],
  ['HR 130 min 110', 'HR 130'],
  ['oxycodone 5 mg prn for pain 9/10', 'Pain 9/10'],
])('reads "%s" as %s', (text, expectedText) => {
  expect(formatParsedReadings(text)).toBe(expectedText);
});

test.each([
  ['BP 110/60-130/80', '110/60-130/80', 'range'],
  ['BP ranged from 86/50 to 128/76', '86/50 to 128/76', 'range'],
  ['HR rose 20 to 110', '20 to 110', 'range'],
  ['tylenol prn for temp 38.5', '38.5', 'ambiguous'],
])('rejects the value of "%s"', (text, valueText, reason) => {
  expect(parseVitals(text)).toMatchObject({
    readings: [],
    rejectedReadings: [{ valueText, reason }],
  });
});

test.each([
  'oxycodone q4h prn for pain 8/10',
  'oxycodone prn for pain 7-10',
  'oxycodone prn for pain >7',
  'oxycodone prn for pain 7/10 or more',
  'give oxycodone prn for pain 8/10',
  'glucose spiked to 102',
])('finds no vitals in "%s"', (text) => {
  expect(parseVitals(text)).toEqual({ readings: [], rejectedReadings: [] });
});
