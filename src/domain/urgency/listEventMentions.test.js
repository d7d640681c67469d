import { listEventMentions } from './listEventMentions.js';

test('lists negated and affirmed mentions', () => {
  expect(listEventMentions('no seizure but fell')).toEqual([
    { reason: 'Seizure', isAffirmed: false, startIndex: 3, endIndex: 10 },
    { reason: 'Fall', isAffirmed: true, startIndex: 15, endIndex: 19 },
  ]);
});

test('omits another sense of an event word', () => {
  expect(listEventMentions('fell back to sleep')).toEqual([]);
});
