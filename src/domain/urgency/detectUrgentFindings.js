import { parseText } from '../text/parseText.js';
import { getTextRange } from '../text/tokenize.js';
import { listEventMentions } from './listEventMentions.js';

/**
 * Returns `{ reason, startIndex, endIndex }` for each affirmed urgent event, in text order.
 * `parsedText` is from `parseText` or `annotateNote`. `reason` is display text. Vital sign values
 * are not considered.
 */
export function listUrgentFindings(parsedText) {
  return listEventMentions(parsedText)
    .filter(({ isAffirmed }) => isAffirmed)
    .map((mention) => ({ reason: mention.reason, ...getTextRange(parsedText.tokens, mention) }));
}

/** Returns `listUrgentFindings` for a text that is not parsed yet. */
export function detectUrgentFindings(text) {
  return listUrgentFindings(parseText(text));
}
