import { buildDefaultShiftLabel } from './shiftLabel.js';

test.each([
  ['00:30', 'Jan 8 Night'],
  ['05:45', 'Jan 8 Day'],
  ['06:45', 'Jan 8 Day'],
  ['15:00', 'Jan 8 Day'],
  ['17:45', 'Jan 8 Night'],
  ['18:45', 'Jan 8 Night'],
  ['23:00', 'Jan 8 Night'],
])('labels a shift that starts at %s "%s"', (clockTime, expected) => {
  const startedAt = new Date(`2027-01-08T${clockTime}`).toISOString();
  expect(buildDefaultShiftLabel(startedAt)).toBe(expected);
});
