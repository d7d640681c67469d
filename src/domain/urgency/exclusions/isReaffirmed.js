import { getTokensFrom, isClauseSeparator, isSentenceSeparator } from '../../text/clauses.js';
import { HISTORY_TAGS, listTimeCues } from '../../text/context.js';
import {
  createVocabulary,
  createWordSet,
  matchPhrase,
  matchPhraseBefore,
} from '../../text/vocabulary.js';
import { NOT } from '../../text/wordClasses.js';

const MAX_SUFFIX_LENGTH = 5;
const MAX_RECURRENCE_DISTANCE = 12;
const REAFFIRMATIONS = createVocabulary({
  affirmed: `but|comma but? he|she|pt? has|does|is|had|having it|some|1|another? now|today|tonight,
    but|comma but? now he|she|pt? has|having it|some|1,
    but|comma but? it? is|came|has? back now|again, but|comma but? it? has? recurred|restarted,
    but|comma but? he|she|pt? had another 1? at|this|just, until now|today|tonight,
    he|she|pt is having|experiencing $,
    stopping|slowing|easing|settling`,
});
const PAIN_SCORES = createVocabulary({ score: '1|2|3|4|5|6|7|8|9|10 /|out of? 10' });
const DOUBLE_NEGATORS = createVocabulary({ negator: `no longer, ${NOT} yet|been?` });
const RECURRENCE_VERBS =
  'had|having|suffered|witnessed|called|calling|activated|activating|triggered';
const RECURRENCES = createVocabulary({
  recurrence: `${RECURRENCE_VERBS} another|1 1|more|episode?,
    ${RECURRENCE_VERBS} a|another new|second|third|further|big|bad|small|brief|short|long 1|episode,
    another 1|episode, happened|happening again`,
});
// After any other word, "one" or "another" counts a noun: "had one biscuit".
const ADVERBIAL_WORDS = createWordSet(`just right now today tonight overnight this at after during
  while when in on about around earlier again lasting and with`);

function isRecurrenceAt(tokens, contexts, index) {
  const recurrence = matchPhrase(RECURRENCES, tokens, index);
  if (!recurrence) return false;
  const { end } = recurrence;
  const nextToken = tokens[end];
  const isPronoun =
    !nextToken || isClauseSeparator(nextToken) || ADVERBIAL_WORDS.has(nextToken.text);
  const isCancelled = contexts[index].scopes.some(({ tag }) => !HISTORY_TAGS.has(tag));
  const clauseEnd = end + getTokensFrom(tokens, end, MAX_SUFFIX_LENGTH).length;
  const isRemote = listTimeCues(contexts, index, clauseEnd).some(({ tag }) => tag === 'remoteTime');
  return isPronoun && !isCancelled && !isRemote;
}

// A pronoun refers to the mention in the same sentence or in the first clause of the next one.
function hasRecurrence(tokens, contexts, end) {
  const sentenceEnd =
    end + getTokensFrom(tokens, end, MAX_RECURRENCE_DISTANCE, isSentenceSeparator).length;
  const nextClause = getTokensFrom(tokens, sentenceEnd + 1, MAX_SUFFIX_LENGTH);
  return tokens
    .slice(end, sentenceEnd + 1 + nextClause.length)
    .some((_, offset) => isRecurrenceAt(tokens, contexts, end + offset));
}

/**
 * True when other tokens overturn an exclusion: "never had chest pain before but has it now",
 * "seizure free for years but had one after supper", "no longer seizure free".
 */
export function isReaffirmed({ tokens, contexts }, { start, end }) {
  const clauseEnd = end + getTokensFrom(tokens, end, MAX_SUFFIX_LENGTH).length;
  return (
    [end, clauseEnd].some((index) => matchPhrase(REAFFIRMATIONS, tokens, index)) ||
    matchPhrase(PAIN_SCORES, tokens, end) !== null ||
    hasRecurrence(tokens, contexts, end) ||
    (tokens[end]?.text === 'free' && matchPhraseBefore(DOUBLE_NEGATORS, tokens, start) !== null)
  );
}
