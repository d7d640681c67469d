import fc from 'fast-check';

import {
  buildMedication,
  buildNote,
  buildPatientRecord,
  buildTask,
  buildVitalEntry,
} from '../../../../test/factories.js';
import { createClaimMatcher } from './matchClaims.js';

const options = { now: new Date('2027-01-09T06:40'), tempUnit: 'C' };
const note = buildNote({ text: 'lactate 3.4, call if systolic under 85' });
const matchClaims = createClaimMatcher(
  buildPatientRecord({
    notes: [note],
    vitals: [buildVitalEntry({ systolic: 86, diastolic: 50, heartRate: 88 })],
    medications: [buildMedication()],
    tasks: [buildTask({ dueAt: new Date('2027-01-09T07:00').toISOString() })],
  }),
  options,
);

test('returns the range and the source of a claim', () => {
  const source = { kind: 'note', time: note.createdAt, text: note.text };
  expect(matchClaims('Lactate 3.4')).toEqual([
    { startIndex: 8, endIndex: 11, isCritical: false, source },
  ]);
});

test.each([
  ['HR 88', 'vitals'],
  ['Lisinopril 20 mg', 'medication'],
  ['Lactate due 07:00', 'task'],
  ['67-year-old', 'patient'],
])('traces %j to a %s entry', (text, expectedKind) => {
  expect(matchClaims(text)[0].source.kind).toBe(expectedKind);
});

test.each([
  ['BP 86/50', true],
  ['HR 88', false],
  ['Call if systolic is under 85', false],
])('isCritical for %j is %s', (text, expectedResult) => {
  expect(matchClaims(text)[0].isCritical).toBe(expectedResult);
});

test('shortens a long note to the words around the match', () => {
  const padding = 'slept well '.repeat(20);
  const notes = [buildNote({ text: `${padding}lactate 3.4 ${padding}` })];
  const [{ source }] = createClaimMatcher(buildPatientRecord({ notes }), options)('Lactate 3.4');
  expect(source.text).toMatch(/^….{30,50}lactate 3\.4.{30,50}…$/);
});

test('returns sorted, non-overlapping ranges for any text', () => {
  const words =
    'BP HR pain 86/50 88 - / 10 to 1400 at 07:00 lactate 4.3 mg no fall allergy , . \n'.split(' ');
  const property = fc.property(fc.array(fc.constantFrom(...words), { maxLength: 30 }), (items) => {
    const indices = matchClaims(items.join(' ')).flatMap((match) => [
      match.startIndex,
      match.endIndex,
    ]);
    expect(indices).toEqual([...indices].sort((first, second) => first - second));
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
