import { formatReadings } from './formatReading.js';
import { parseVitals } from './parseVitals.js';

function formatParsedReadings(text) {
  return formatReadings(parseVitals(text).readings, 'C');
}

test.each([
  ['Heart rate, uh, from the monitor, is sitting at 105.', 'HR 105'],
  ['Blood pressure 120. Over 80.', 'BP 120/80'],
  ['systolic of 150 and a diastolic of 115', 'BP 150/115'],
  ['RR 6 HR of 48', 'RR 6, HR 48'],
  ['BP 82/50 of note she missed lunch', 'BP 82/50'],
  ['NSVT 25 beats, HR 88', 'HR 88'],
  ['pain 2 controlled A1c is 8', 'Pain 2/10'],
  ['H.R. 88', 'HR 88'],
  ['apex 64', 'HR 64'],
  ['BP 70/palp', 'SBP 70'],
  ['temp thirty eight five', 'Temp 38.5 °C'],
  ['temp 38. 5', 'Temp 38.5 °C'],
  ['T37.2 P88 R18', 'Temp 37.2 °C, HR 88, RR 18'],
  ['120/80 BP 72 HR 18 RR', 'BP 120/80, HR 72, RR 18'],
  ['afebrile, 95 on room air', 'SpO2 95% on room air'],
  ['pain on a scale of 0 to 10 is 6', 'Pain 6/10'],
  ['headache 6/10', 'Pain 6/10'],
  ['resps 22 bpm', 'RR 22'],
  ['RR 28 L lung crackles', 'RR 28'],
  ['HR 110 C diff pending', 'HR 110'],
  ['BP 80/40 HR stable', 'BP 80/40'],
  ['HR 140 min assist to chair', 'HR 140'],
  [', RR 9', 'RR 9'],
  ['metoprolol held for HR 48', 'HR 48'],
  ['PRN given for pain 8/10', 'Pain 8/10'],
  ['baseline BP 100/60, HR 135', 'HR 135'],
  ['Tmax 39.1, now 37.4', 'Temp 37.4 °C'],
  ['surgery was yesterday and her pain is 6', 'Pain 6/10'],
  ['HR 88, heparin now at 120', 'HR 88'],
  ['RR 18, recheck in 30', 'RR 18'],
])('reads "%s" as %s', (text, expected) => {
  expect(formatParsedReadings(text)).toBe(expected);
});

test.each([
  ['BP 88/50, was 120/80', 'BP 120/80, BP 88/50'],
  ['BP 88/50 down from 120/80', 'BP 120/80, BP 88/50'],
  ['BP 88/50 (120/80 earlier)', 'BP 120/80, BP 88/50'],
  ['BP was 120/80 earlier now 88/50', 'BP 120/80, BP 88/50'],
  ['BP 88/50, recheck was 100/60', 'BP 88/50, BP 100/60'],
  ['BP 88/50, bolus given and it was 100/60', 'BP 88/50, BP 100/60'],
  ['HR went from 88 to 132', 'HR 88, HR 132'],
  ['HR 130, metoprolol given, now 98', 'HR 130, HR 98'],
  ['pain 3/10 after morphine, 8/10 before', 'Pain 8/10, Pain 3/10'],
  ['temp 37.2 at 0100, 38.9 at 2300', 'Temp 38.9 °C, Temp 37.2 °C'],
])('orders "%s" as %s', (text, expected) => {
  expect(formatParsedReadings(text)).toBe(expected);
});

test.each([
  ['temp 37.5 no wait 38.5', 'Temp 38.5 °C'],
  ['HR 64 I mean 84 will recheck', 'HR 84'],
  ['BP 150 sorry 160 over 90', 'BP 160/90'],
  ['RR 16 or rather 26', 'RR 26'],
  ['HR 96 not 76', 'HR 96'],
  ["pulse 96 sorry that's sats 96", 'SpO2 96%'],
  ['temp 38.5 (101.3F)', 'Temp 38.5 °C'],
])('keeps one value of "%s"', (text, expected) => {
  expect(formatParsedReadings(text)).toBe(expected);
});

test.each([
  ['0400 obs: BP 120/80, GCS 15, HR 72', [4, 4]],
  ['BP 120/80 HR 72 at 4am', [4, 4]],
  ['temp at 2200 was 38.4', [22]],
  ['HR 120 at 0100, now 96', [1, undefined]],
  ['temp 38.4, recheck at 0600', [undefined]],
  ['temp 38.4 recheck at 0600 HR 90', [undefined, undefined]],
  ['tylenol at 2100, temp 37.5', [undefined]],
])('assigns the readings of "%s" the hours %j', (text, expectedHours) => {
  expect(parseVitals(text).readings.map(({ clockTime }) => clockTime?.hours)).toEqual(
    expectedHours,
  );
});

test.each([
  ['sats 97 RA', 'room air'],
  ['sats 85% on 15L NRB', '15 L NRB'],
  ['on two litres sats 94', '2 L'],
  ['sats 94,2L', '2 L'],
  ['sats 94% on 28% venturi', '28% Venturi'],
  ['sats 88%, placed on 2L', undefined],
])('reads the oxygen support of "%s" as %s', (text, expected) => {
  expect(parseVitals(text).readings.map(({ oxygenSupport }) => oxygenSupport)).toEqual([expected]);
});

test.each([
  ['HR 80s-90s', '80s-90s', 'range', false],
  ['sats in the 70s', '70s', 'range', true],
  ['sats <85%', '<85%', 'range', true],
  ['sats above 90%', 'above 90%', 'range', false],
  ['pain seven or eight', 'seven or eight', 'range', true],
  ['BP 80/120', '80/120', 'implausible', false],
  ['temp 101 C', '101 C', 'implausible', false],
  ['BP 120 80', '120 80', 'ambiguous', false],
  ['BP 120-80', '120-80', 'ambiguous', false],
  ['BP 150 over 80 sorry 90', '90', 'ambiguous', false],
  ['pain 6.5', '6.5', 'ambiguous', false],
  ['HR 142,5 mg given', '142,5', 'ambiguous', false],
  ['sats eighty two liters', 'eighty two', 'ambiguous', false],
])('rejects "%s"', (text, valueText, reason, isCritical) => {
  expect(parseVitals(text)).toMatchObject({
    readings: [],
    rejectedReadings: [{ valueText, reason, isCritical }],
  });
});

test.each([
  'call if temp 38.5, HR 130 or RR 30',
  'keep sats 92%',
  'fever of 102 two days ago',
  'HR stable, fluids at 125',
  'for pain 2 percocet given',
  'pain started at 3',
  'back pain L5',
  'nausea 6/10',
  'answered 8 out of 10 questions',
  '24 hr urine 1200',
  'Advair 250/50',
  'on 100% oxygen',
  'wound vac pressure 125 mmHg',
  'pacer set at 60 bpm',
  '98F admitted with UTI',
  'sats fine, finished 100% lunch',
])('finds no vitals in "%s"', (text) => {
  expect(parseVitals(text)).toEqual({ readings: [], rejectedReadings: [] });
});
