import { parseText } from '../text/parseText.js';
import { listEventMentions } from './listEventMentions.js';

test('lists negated and affirmed mentions', () => {
  expect(listEventMentions(parseText('no seizure but fell'))).toEqual([
    { reason: 'Seizure', isAffirmed: false, start: 1, end: 2 },
    { reason: 'Fall', isAffirmed: true, start: 3, end: 4 },
  ]);
});

test('omits another sense of an event word', () => {
  expect(listEventMentions(parseText('fell back to sleep'))).toEqual([]);
});
