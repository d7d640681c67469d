import sortBy from 'lodash/sortBy.js';

import { classifyWord } from './classifyWord.js';
import { findNamesAfterCues } from './findNamesAfterCues.js';
import { findNamesBeforeCues } from './findNamesBeforeCues.js';

const PLACEHOLDER = '[name]';

// "daughter [name] and Claire", "Mrs [name] (Peggy)"
const WORD_AFTER_NAME_PATTERN = /(\[name\] (?:and |& |\())([a-z]{2,20})\b/gi;

/** Replaces each span of `text` with the placeholder. Spans that overlap share one. */
function replaceSpans(text, spans) {
  let redactedText = '';
  let copiedIndex = 0;
  for (const { startIndex, endIndex } of sortBy(spans, 'startIndex')) {
    if (startIndex >= copiedIndex)
      redactedText += text.slice(copiedIndex, startIndex) + PLACEHOLDER;
    copiedIndex = Math.max(copiedIndex, endIndex);
  }
  return redactedText + text.slice(copiedIndex);
}

/** Replaces each name beside a title, a naming phrase, a relative, the patient or an identifier. */
export function redactNames(text) {
  const spans = [...findNamesAfterCues(text), ...findNamesBeforeCues(text)];
  if (spans.length === 0) return text;
  return replaceSpans(text, spans).replace(WORD_AFTER_NAME_PATTERN, (match, prefix, word) =>
    classifyWord(word) === 'givenName' ? prefix + PLACEHOLDER : match,
  );
}
