import { IDENTIFIER_RULES } from './redaction/identifierRules.js';
import { redactNames } from './redaction/redactNames.js';

function applyRule(text, { pattern, placeholder }) {
  return text.replace(pattern, `$<cue>${placeholder}`);
}

/**
 * Returns `text` with a placeholder, such as "[name]", for each recognised identifier. Text that
 * could also be clinical stays, because losing it is more dangerous than sending an identifier.
 */
export function redactIdentifiers(text) {
  // Names come last, because a following "[phone]" is evidence of a name.
  return redactNames(IDENTIFIER_RULES.reduce(applyRule, text));
}
