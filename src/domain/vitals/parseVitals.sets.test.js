import { formatReadings, formatRejectedReading } from './formatReading.js';
import { parseVitals } from './parseVitals.js';

function formatResult(text) {
  const { readings, rejectedReadings } = parseVitals(text);
  return {
    stored: formatReadings(readings, 'C'),
    rejected: rejectedReadings.map(formatRejectedReading).join(', '),
  };
}

describe('an unlabelled set', () => {
  test.each([
    ['VS 118/66, 72, 16, 98.2', 'BP 118/66, HR 72, RR 16, Temp 36.8 °C'],
    ['TPR 37.1, 110, 24', 'Temp 37.1 °C, HR 110, RR 24'],
    ['obs 132/78, 88, 18, 96%', 'BP 132/78, HR 88, RR 18, SpO2 96%'],
    ['routine vitals: 120/80 112 98 36.8', 'BP 120/80, HR 112, SpO2 98%, Temp 36.8 °C'],
    ['VS 120/80, 300 voided', 'BP 120/80'],
    ['VS 120/80, 72, 36.8, 97', 'BP 120/80, HR 72, Temp 36.8 °C, SpO2 97%'],
    ['VS 120/80 88 RA 97%', 'BP 120/80, HR 88, SpO2 97%'],
    ['obs 22.00 120/80 72', 'BP 120/80, HR 72'],
    ['VS 120/80, 50 out from JP', 'BP 120/80'],
    ['VS 120/80, 110 BG', 'BP 120/80'],
    ['Vitals at 145 110/70', 'BP 110/70'],
    ['obs 120/80, 94% on 15', 'BP 120/80, SpO2 94%'],
  ])('reads "%s" as %s', (text, expectedReadings) => {
    expect(formatResult(text)).toEqual({ stored: expectedReadings, rejected: '' });
  });

  test.each([
    ['obs 120/80 98', 'HR 98'],
    ['obs 120/80 72 64', 'HR 72, HR 64'],
    ['VS 120/80, 92, 82', 'HR 92, HR 82'],
    ['VS 120/80, 8', 'RR 8'],
  ])('rejects the value that fits no single measure in "%s"', (text, expectedRejections) => {
    expect(formatResult(text)).toEqual({ stored: 'BP 120/80', rejected: expectedRejections });
  });

  test.each([
    'obs at 10, 14, 18',
    'vitals 15, 30, 45, 60',
    'weight 99.5 vs 98.2, 97',
    'Target obs 120/80, 72',
  ])('ignores the other list "%s"', (text) => {
    expect(formatResult(text)).toEqual({ stored: '', rejected: '' });
  });
});

describe('a list that starts with an earlier value', () => {
  test.each([
    'yesterday BP 120/80, HR 72, RR 16',
    'yesterday VS 120/80, 72, 16',
    'Yesterday, BP was 120/80, HR 72, RR 16',
    'baseline vitals 120/80, 72, 16',
  ])('rejects the further values in "%s"', (text) => {
    expect(formatResult(text)).toEqual({ stored: '', rejected: 'HR 72, RR 16' });
  });

  test('marks a rejected value that is critical', () => {
    const { rejectedReadings } = parseVitals('on admission BP 120/80, HR 140');
    expect(rejectedReadings).toMatchObject([{ valueText: '140', isCritical: true }]);
  });

  test('ends at a value with its own time', () => {
    expect(formatResult('yesterday temp 38, HR 88 now').stored).toBe('HR 88');
  });
});

describe('a target', () => {
  test.each([
    ['sats 86% aim 88-92%, RR 18', 'SpO2 86%, RR 18'],
    ['Sats 86%, target sats 88-92%, RR 20', 'SpO2 86%, RR 20'],
    ['Target sats 88-92%, RR 28', 'RR 28'],
  ])('does not cover the reading after it in "%s"', (text, expectedReadings) => {
    expect(formatResult(text).stored).toBe(expectedReadings);
  });
});

test('a number that may be the dose of the drug before it is rejected', () => {
  expect(formatResult('recheck HR after metoprolol 50')).toEqual({ stored: '', rejected: 'HR 50' });
});

describe('a duration', () => {
  test.each([
    ['recheck HR 30 min 110', 'HR 110'],
    ['RR 2 min after narcan 12', 'RR 12'],
    ['BP 4 hr post op 82/40', 'BP 82/40'],
    ['pain 1 hr post oxy 4/10', 'Pain 4/10'],
    ['temp 1 hr post tylenol 37.5', 'Temp 37.5 °C'],
  ])('between label and value is skipped in "%s"', (text, expectedReadings) => {
    expect(formatResult(text)).toEqual({ stored: expectedReadings, rejected: '' });
  });

  test.each(['BG 4 hr post insulin 180', 'Sat 2 hrs at 75'])('gives no reading in "%s"', (text) => {
    expect(formatResult(text)).toEqual({ stored: '', rejected: '' });
  });

  test.each(['HR 130', 'RR 8'])('that may be a rate is rejected in "%s min"', (valueText) => {
    expect(formatResult(`${valueText} min`)).toEqual({ stored: '', rejected: valueText });
  });
});
