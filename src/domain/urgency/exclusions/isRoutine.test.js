import { detectUrgentFindings } from '../detectUrgentFindings.js';

function listReasons(text) {
  return detectUrgentFindings(text).map(({ reason }) => reason);
}

test.each([
  'Residual slurred speech',
  'L arm flaccid at baseline',
  'Facial droop unchanged from admission',
  'NSTEMI day 3',
  'GI bleed workup, NPO',
  's/p fall at home',
  'Septic shock resolved',
])('does not flag the known condition in "%s"', (text) => {
  expect(listReasons(text)).toEqual([]);
});

test.each([
  ['Residual facial droop, now worse', 'Stroke signs'],
  ['Facial droop, not at baseline', 'Stroke signs'],
  ['Clear speech at baseline slurred speech tonight', 'Stroke signs'],
  ['Here for GI bleed, large melena at 0300', 'Bleeding'],
  ['Bleeding day 3 post op', 'Bleeding'],
  ['s/p fall at 0200', 'Fall'],
  ['MD notified about falls x2', 'Fall'],
  ['Called the rapid response team following a drop in BP', 'Rapid response'],
  ['Called for CPR', 'Cardiac arrest'],
])('flags the change in "%s" as %s', (text, expectedReason) => {
  expect(listReasons(text)).toContain(expectedReason);
});
