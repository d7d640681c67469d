import { tokenize } from './tokenize.js';
import { createVocabulary, findPhrases } from './vocabulary.js';

function listTags(phrasesByTag, text) {
  return findPhrases(createVocabulary(phrasesByTag), tokenize(text)).map(({ tag }) => tag);
}

test.each([
  ['left|right arm', 'right arm'],
  ['on the? floor', 'on floor'],
  ['bed #', 'bed twelve'],
  ['found * down', 'found him face down'],
  ['yes comma no', 'yes, no'],
])('"%s" matches "%s"', (phrase, text) => {
  expect(listTags({ match: phrase }, text)).toEqual(['match']);
});

test('a word gap does not cross punctuation', () => {
  expect(listTags({ match: 'found * down' }, 'found it. Lay down')).toEqual([]);
});

test('a longer phrase masks a shorter one', () => {
  expect(listTags({ short: 'fell', long: 'fell asleep' }, 'fell asleep')).toEqual(['long']);
});
