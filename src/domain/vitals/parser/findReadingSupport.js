import { getTokensFrom } from '../../text/clauses.js';
import { findSpan, listIndices } from '../../text/spans.js';
import { createWordSet } from '../../text/vocabulary.js';

const MAX_SUPPORT_PREFIX_LENGTH = 4;
const SUPPORT_PREFIXES = createWordSet(
  'on with via a an the while despite even his her at , ( - / @ w',
);
const SUPPORT_CHANGE_WORDS = createWordSet(
  'applied started placed commenced given off removed refused',
);

/**
 * Returns the oxygen support at the time of an SpO2 reading, or undefined. Support that starts
 * afterwards ("88%, placed on 2 L") does not count.
 */
export function findReadingSupport(
  { tokens, supportAt },
  { start, end, prefix, infix, separation },
) {
  const skipped = getTokensFrom(
    tokens,
    end,
    MAX_SUPPORT_PREFIX_LENGTH,
    ({ text }) => !SUPPORT_PREFIXES.has(text),
  );
  const ownPrefixLength = separation?.length === prefix.length ? 0 : prefix.length;
  const support =
    findSpan(supportAt, listIndices(start, infix.length)) ??
    findSpan(supportAt, listIndices(end, skipped.length + 1)) ??
    findSpan(supportAt, listIndices(start - ownPrefixLength, ownPrefixLength).reverse());
  if (!support) return undefined;
  const isStartedLater =
    support.start >= end &&
    SUPPORT_CHANGE_WORDS.has(tokens[support.end]?.text) &&
    tokens[end].text === ',';
  const isRemoved = tokens[support.start - 1]?.text === 'off';
  return isStartedLater || isRemoved ? undefined : support.description;
}
