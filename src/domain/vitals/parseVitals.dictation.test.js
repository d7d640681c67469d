import { parseVitals } from './parseVitals.js';

test.each([
  ['saturation with FiO2 of 40% is 92%', 'spo2', 92],
  ['A&O x3 HR 135', 'heartRate', 135],
  ['unable to maintain sats 84% on 6L', 'spo2', 84],
  ['peak flow 250 sats 89', 'spo2', 89],
  ['keep NPO temp 39.1', 'tempC', 39.1],
  ['tempature 39.4', 'tempC', 39.4],
  ['stats dropped to 85', 'spo2', 85],
])('reads "%s" as %s %d', (text, measure, value) => {
  expect(parseVitals(text).readings).toMatchObject([{ measure, value }]);
});

test.each(['BP dropped 60 points', 'BP dropped by 60 mmHg', 'T4 level 38'])(
  'stores no reading from "%s"',
  (text) => {
    expect(parseVitals(text).readings).toEqual([]);
  },
);

test.each(['surgery yesterday temp 39.2', 'will notify MD BP 82/40'])(
  'rejects the possibly current critical value in "%s" as ambiguous',
  (text) => {
    expect(parseVitals(text)).toMatchObject({
      readings: [],
      rejectedReadings: [{ reason: 'ambiguous' }],
    });
  },
);

test('rejects every value of a list whose first value is ambiguous', () => {
  expect(parseVitals('notify MD SBP 85, HR 130').rejectedReadings).toMatchObject([
    { measure: 'bloodPressure', reason: 'ambiguous' },
    { measure: 'heartRate', reason: 'ambiguous' },
  ]);
});
