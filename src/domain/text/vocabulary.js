const ANY_NUMBER = '#';
const WORD_GAP = '*';
const MAX_GAP_WORD_COUNT = 3;

/** Returns the whitespace-separated words of `source` as a Set. */
export function createWordSet(source) {
  return new Set(source.trim().split(/\s+/));
}

/** Returns whether any of `tokens` is in the Set `words`. */
export function hasWord(tokens, words) {
  return tokens.some(({ text }) => words.has(text));
}

function parseSlots(phrase) {
  return phrase.split(/\s+/).flatMap((slot) => {
    if (slot === WORD_GAP) return Array(MAX_GAP_WORD_COUNT).fill({ words: null, isOptional: true });
    const words = slot
      .replace(/\?$/, '')
      .replace(/\bcomma\b/, ',')
      .split('|');
    return { words: new Set(words), isOptional: slot.endsWith('?') };
  });
}

/**
 * Compiles `{ tag: 'phrase, phrase' }` for `matchPhrase` and `findPhrases`. A phrase has one slot
 * for each token: `a|b` matches either word, `a?` is optional, `#` matches any number, `comma`
 * matches "," and `*` matches up to three words. The first slot must be literal and required.
 */
export function createVocabulary(phrasesByTag) {
  const patternsByFirstWord = new Map();
  for (const [tag, phrases] of Object.entries(phrasesByTag)) {
    for (const phrase of phrases.split(',')) {
      const [firstSlot, ...slots] = parseSlots(phrase.trim());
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

/** Returns every phrase at token index `start`, for a vocabulary whose tags share phrases. */
export function listPhrasesAt(vocabulary, tokens, start) {
  const patterns = vocabulary.get(tokens[start].text);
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
