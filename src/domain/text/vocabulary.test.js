import { tokenize } from './tokenize.js';
import { createVocabulary, findPhrases, matchPhraseBefore } from './vocabulary.js';

function listTags(phrasesByTag, text) {
  return findPhrases(createVocabulary(phrasesByTag), tokenize(text)).map(({ tag }) => tag);
}

test.each([
  ['left|right arm', 'right arm'],
  ['on the? floor', 'on floor'],
  ['bed #', 'bed twelve'],
  ['found * down', 'found him face down'],
  ['yes comma no', 'yes, no'],
  ['~slip|slide off', 'slid off'],
  ['fell out $', 'fell out, replaced'],
  ['fell out $', 'fell out'],
])('"%s" matches "%s"', (phrase, text) => {
  expect(listTags({ match: phrase }, text)).toEqual(['match']);
});

test('a word gap does not cross punctuation', () => {
  expect(listTags({ match: 'found * down' }, 'found it. Lay down')).toEqual([]);
});

test('a longer phrase masks a shorter one', () => {
  expect(listTags({ short: 'fell', long: 'fell asleep' }, 'fell asleep')).toEqual(['long']);
});

test('an end anchor does not match before a word', () => {
  expect(listTags({ match: 'fell out $' }, 'fell out of bed')).toEqual([]);
});

describe('matchPhraseBefore', () => {
  const vocabulary = createVocabulary({ short: 'any', long: 'than any' });

  test('returns the longest phrase that ends at the index', () => {
    const phrase = matchPhraseBefore(vocabulary, tokenize('worse than any pain'), 3);
    expect(phrase).toEqual({ tag: 'long', start: 1, end: 3 });
  });

  test('returns null for a phrase that ends earlier', () => {
    expect(matchPhraseBefore(vocabulary, tokenize('any other pain'), 2)).toBeNull();
  });
});
