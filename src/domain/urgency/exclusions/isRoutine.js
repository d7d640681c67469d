import { createWordSet, hasWord } from '../../text/vocabulary.js';
import { createEventVocabulary } from '../events/eventDefinitions.js';
import { listAdjacentPhrases } from './mentionSyntax.js';

const MAX_CHANGE_DISTANCE = 24;
const ROUTINE_PHRASES = createEventVocabulary('routinePhrases');
const CHANGE_WORDS = createWordSet(`new newly now tonight sudden suddenly worse worsening worsened
  more increased increasing again another recurred started initiated stat urgent urgently notified`);

/**
 * True when the mention is a known diagnosis, a baseline deficit or routine care, and no word
 * near it reports a change.
 */
export function isRoutine({ tokens }, mention) {
  if (listAdjacentPhrases(ROUTINE_PHRASES, tokens, mention).length === 0) return false;
  const firstIndex = Math.max(0, mention.start - MAX_CHANGE_DISTANCE);
  return !hasWord(tokens.slice(firstIndex, mention.end + MAX_CHANGE_DISTANCE), CHANGE_WORDS);
}
