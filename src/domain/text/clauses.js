import { createWordSet } from './vocabulary.js';

const SENTENCE_SEPARATORS = new Set(['\n', ...createWordSet('. ! ? ; •')]);
const CLAUSE_SEPARATORS = new Set([
  ...SENTENCE_SEPARATORS,
  ...createWordSet(', | but however although though whereas so then because'),
]);

export function isSentenceSeparator(token) {
  return SENTENCE_SEPARATORS.has(token.text);
}

export function isClauseSeparator(token) {
  return CLAUSE_SEPARATORS.has(token.text);
}

/**
 * Returns `{ start, end, sentenceIndex }` token spans that cover `tokens`. A separator is the
 * first token of the clause that follows it.
 */
export function splitClauses(tokens) {
  const clauses = [];
  let sentenceIndex = 0;
  tokens.forEach((token, index) => {
    if (isSentenceSeparator(token)) sentenceIndex += 1;
    if (index === 0 || isClauseSeparator(token))
      clauses.push({ start: index, end: 0, sentenceIndex });
    clauses[clauses.length - 1].end = index + 1;
  });
  return clauses;
}

/** Returns up to `maxCount` tokens before `index`, back to the nearest boundary token. */
export function getTokensBefore(tokens, index, maxCount, isBoundary = isClauseSeparator) {
  let start = index;
  while (start > 0 && index - start < maxCount && !isBoundary(tokens[start - 1])) start -= 1;
  return tokens.slice(start, index);
}

/** Returns up to `maxCount` tokens from `index` on, up to the nearest boundary token. */
export function getTokensFrom(tokens, index, maxCount, isBoundary = isClauseSeparator) {
  let end = index;
  while (end < tokens.length && end - index < maxCount && !isBoundary(tokens[end])) end += 1;
  return tokens.slice(index, end);
}
