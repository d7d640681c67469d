import { findClockTimes } from './clockTimes.js';
import { tokenize } from './tokenize.js';

test.each([
  ['seen 0315', 3, 15],
  ['at 2145', 21, 45],
  ['21:45', 21, 45],
  ['9:45 p.m.', 21, 45],
  ['12 am', 0, 0],
  ['615am', 6, 15],
  ['noon', 12, 0],
])('reads "%s"', (text, hours, minutes) => {
  expect(findClockTimes(tokenize(text))).toMatchObject([{ clockTime: { hours, minutes } }]);
});

test.each(['1200 mL', 'output 1450', 'at 2575', 'at 9'])('finds no time in "%s"', (text) => {
  expect(findClockTimes(tokenize(text))).toEqual([]);
});
