import memoize from 'lodash/memoize.js';

import { listInflections } from './inflections.js';

const ANY_NUMBER = '#';
const WORD_GAP = '*';
const END_ANCHOR = '$';
const MAX_GAP_WORD_COUNT = 3;
const MAX_PREFIX_LENGTH = 8;

/** Returns the whitespace-separated words of `source` as a Set. */
export function createWordSet(source) {
  return new Set(source.trim().split(/\s+/));
}

/** Returns whether any of `tokens` is in the Set `words`. */
export function hasWord(tokens, words) {
  return tokens.some(({ text }) => words.has(text));
}

// Memoised, because the tables repeat their word classes.
const parseSlot = memoize((slot) => {
  if (slot === WORD_GAP) return Array(MAX_GAP_WORD_COUNT).fill({ words: null, isOptional: true });
  if (slot === END_ANCHOR) return { isEndAnchor: true };
  const words = slot
    .replace(/^~|\?$/g, '')
    .replace(/\bcomma\b/, ',')
    .split('|');
  return {
    words: new Set(slot.startsWith('~') ? words.flatMap(listInflections) : words),
    isOptional: slot.endsWith('?'),
  };
});

/**
 * Compiles `{ tag: 'phrase, phrase' }` for `matchPhrase` and `findPhrases`. A phrase has one slot
 * for each token, and its first slot must be literal and required.
 *
 *     a|b    either word          #      any number
 *     ~a|b   any of their forms   comma  ","
 *     a?     an optional word     *      up to three words
 *     $      last in a phrase: no word or number follows
 */
export function createVocabulary(phrasesByTag) {
  const patternsByFirstWord = new Map();
  for (const [tag, phrases] of Object.entries(phrasesByTag)) {
    for (const phrase of phrases.split(',')) {
      const [firstSlot, ...slots] = phrase.trim().split(/\s+/).flatMap(parseSlot);
      for (const word of firstSlot.words) {
        patternsByFirstWord.set(word, [...(patternsByFirstWord.get(word) ?? []), { tag, slots }]);
      }
    }
  }
  return patternsByFirstWord;
}

function isSlotMatch({ words }, token) {
  if (!words) return token.kind === 'word';
  return words.has(token.text) || (token.kind === 'number' && words.has(ANY_NUMBER));
}

// Returns the exclusive end of the longest match, or -1.
function matchSlots(slots, slotIndex, tokens, index) {
  if (slotIndex === slots.length) return index;
  const slot = slots[slotIndex];
  if (slot.isEndAnchor) return (tokens[index]?.kind ?? 'symbol') === 'symbol' ? index : -1;
  const isMatch = index < tokens.length && isSlotMatch(slot, tokens[index]);
  const end = isMatch ? matchSlots(slots, slotIndex + 1, tokens, index + 1) : -1;
  return slot.isOptional ? Math.max(end, matchSlots(slots, slotIndex + 1, tokens, index)) : end;
}

/**
 * Returns the longest phrase at token index `start` as `{ tag, start, end }`, or null. `end` is
 * exclusive. On equal lengths the tag declared first wins.
 */
export function matchPhrase(vocabulary, tokens, start) {
  if (start < 0 || start >= tokens.length) return null;
  const patterns = vocabulary.get(tokens[start].text);
  if (!patterns) return null;
  let longestMatch = null;
  for (const { tag, slots } of patterns) {
    const end = matchSlots(slots, 0, tokens, start + 1);
    if (end > (longestMatch?.end ?? start)) longestMatch = { tag, start, end };
  }
  return longestMatch;
}

/** Returns the longest phrase that ends directly before token index `end`, or null. */
export function matchPhraseBefore(vocabulary, tokens, end) {
  const offset = Math.max(0, end - MAX_PREFIX_LENGTH);
  const prefix = tokens.slice(offset, end);
  for (let start = 0; start < prefix.length; start += 1) {
    const phrase = matchPhrase(vocabulary, prefix, start);
    if (phrase?.end === prefix.length) return { tag: phrase.tag, start: offset + start, end };
  }
  return null;
}

/** Returns every phrase at token index `start`, for a vocabulary whose tags share phrases. */
export function listPhrasesAt(vocabulary, tokens, start) {
  const patterns = vocabulary.get(tokens[start]?.text);
  if (!patterns) return [];
  return patterns
    .map(({ tag, slots }) => ({ tag, start, end: matchSlots(slots, 0, tokens, start + 1) }))
    .filter(({ end }) => end > start);
}

/** Returns the non-overlapping `{ end }` spans that `matchAt(index)` finds, left to right. */
export function scanTokens(tokens, matchAt) {
  const matches = [];
  for (let index = 0; index < tokens.length;) {
    const match = matchAt(index);
    if (match) matches.push(match);
    index = match ? match.end : index + 1;
  }
  return matches;
}

/** Returns every phrase of `vocabulary` in `tokens`. A longer phrase masks those inside it. */
export function findPhrases(vocabulary, tokens) {
  return scanTokens(tokens, (index) => matchPhrase(vocabulary, tokens, index));
}
