import { getTokensBefore, getTokensFrom } from '../../text/clauses.js';
import { NEGATION_TAGS } from '../../text/context.js';
import {
  createVocabulary,
  createWordSet,
  hasWord,
  matchPhrase,
  matchPhraseBefore,
} from '../../text/vocabulary.js';
import { NOT, PATIENT } from '../../text/wordClasses.js';
import { hasOwnDetails, isAttached, listScopes } from './listScopes.js';
import {
  findPhraseEnd,
  findPredicateIndex,
  isCurrentState,
  isDefinite,
  isPastTense,
  isReported,
} from './mentionSyntax.js';

const MAX_QUESTION_LENGTH = 5;
const MAX_ABBREVIATION_LENGTH = 3;
const MAX_CHECK_DISTANCE = 8;

const DEGREES = 'bad|badly|severe|strong|intense|heavy|heavily|hard|big|much|painful|terrible';
const PRESUPPOSING_PREFIXES = createVocabulary({
  degree: `this|so|such a? ${DEGREES}|long, never had|felt|seen a? worse`,
});
const PRESUPPOSING_SUFFIXES = createVocabulary({
  degree: `this|so ${DEGREES}, this|so long $, as ${DEGREES}|long as this|now, like this,
    worse than this`,
  onset: 'until|till, before now|today|tonight, before this 1|episode|event|time? $',
});
const SIGNS = createWordSet('+ -');
const LEADING_RESULTS = createWordSet('0 neg negative');
const APPROXIMATORS = createWordSet('almost nearly');

const NEGATING_PREFIXES = createVocabulary({
  negated: 'clear|lack of, absent|non, almost|nearly had a',
});
const NOT_SEEN = `${NOT} been? seen|noted|observed|reported|found|detected|identified`;
const NEGATING_PREDICATES = createVocabulary({
  affirmed: `${NOT_SEEN} by|to|until, free flowing`,
  negated: `free|excluded|unlikely, ruled out, ${NOT_SEEN},
    avoided|prevented|averted by|with, avoided|prevented|averted $,
    ${NOT} present|evident|apparent|suspected|called|activated|needed|required|indicated,
    ${NOT} ~recur|return|occur, ${NOT} ~come back, ${NOT} been? a|an issue|problem|concern,
    denied|absent on|at|by|when|today|tonight|overnight|this|throughout, denied|absent $`,
});
const NEGATED_LISTS = createVocabulary({
  negated: `and|or|/ * denied $, comma * and|or * were|are|all denied $, or * ${NOT_SEEN}`,
});

const ANSWER_SEPARATORS = createWordSet(': - ? = , (');
const QUESTION_EXTENDERS = createWordSet('and or / at on in from since');
const NEGATIVE_ANSWERS = createVocabulary({
  negative: `no|none|nil|denies|denied|absent|negative|neg|0|ve seen|noted|reported|overnight|today? $,
    none|nil this shift, none|nil so far, - ), ${PATIENT} says|said|states no $, ${PATIENT} denies $`,
});
const CHECK_VERBS = createWordSet(`asked questioned enquired inquired inspected examined evaluated
  tested checked checks rechecked assessed reassessed looked scanned rule`);
const RESULT_SEPARATOR = 'and|but|comma|-|:|. and|but|which?';
const NEGATIVE_RESULTS = createVocabulary({
  negative: `${RESULT_SEPARATOR} ${PATIENT}? ~say|answer|reply no|none $,
    ${RESULT_SEPARATOR} ${PATIENT}? ~deny it|any|this? $,
    ${RESULT_SEPARATOR} there? found|saw|was? nil|none|nothing was? found|seen|noted|evident? $,
    ${RESULT_SEPARATOR} all? dry|clear|clean|intact $, was|is negative|clear $`,
});

// "no cause for the bleeding", "never had chest pain this bad", "no bleeding until 0400"
function isPresupposed(tokens, mention) {
  return (
    isDefinite(tokens, mention) ||
    matchPhraseBefore(PRESUPPOSING_PREFIXES, tokens, mention.start) !== null ||
    matchPhrase(PRESUPPOSING_SUFFIXES, tokens, mention.end) !== null
  );
}

// The negation ends before the mention in "not sleeping chest pain" and "denies pain, vomiting blood".
function isInNegatedScope({ tokens, contexts }, mention) {
  const { clause } = contexts[mention.start];
  const isStatement =
    (isCurrentState(tokens, mention) && !clause.isInSeries) ||
    (hasOwnDetails(tokens, mention) && !clause.isDisjunct);
  const isGoverned = listScopes(tokens, mention, NEGATION_TAGS).some((scope) =>
    scope.tag === 'negatedVerb'
      ? isAttached(tokens, mention, scope)
      : !isStatement || scope.start >= clause.start,
  );
  return isGoverned && !isPresupposed(tokens, mention);
}

// "non-bleeding", "almost fell", but not "almost unresponsive"
function hasNegatingPrefix(tokens, mention) {
  return (
    matchPhraseBefore(NEGATING_PREFIXES, tokens, mention.start) !== null ||
    (APPROXIMATORS.has(tokens[mention.start - 1]?.text) && isPastTense(tokens, mention))
  );
}

function isSign(tokens, index) {
  const sign = tokens[index];
  return (
    SIGNS.has(sign?.text) &&
    sign.endIndex === tokens[index + 1]?.startIndex &&
    sign.startIndex !== tokens[index - 1]?.endIndex
  );
}

// "lungs clear, -CP", "+nausea -chest pain". Any other hyphen is a bullet or a dash.
function hasMinusSign(tokens, mention) {
  const { start, end } = mention;
  if (tokens[start - 1]?.text !== '-' || !isSign(tokens, start - 1)) return false;
  if (isPastTense(tokens, mention) || hasOwnDetails(tokens, mention)) return false;
  const isLineStart = start === 1 || tokens[start - 2].text === '\n';
  const isAbbreviation = tokens[start].text.length <= MAX_ABBREVIATION_LENGTH;
  const nextItemIndex = tokens[end]?.text === ',' ? end + 1 : end;
  return (
    (isAbbreviation && !isLineStart && tokens[start - 2].kind !== 'number') ||
    isSign(tokens, nextItemIndex) ||
    isSign(tokens, start - 3)
  );
}

// "0 falls", "neg chest pain", but not "trop neg chest pain continues"
function hasLeadingResult(tokens, { start }) {
  const prefix = getTokensBefore(tokens, start, 2);
  return prefix.length === 1 && hasWord(prefix, LEADING_RESULTS);
}

// "seizure free", "bleeding has not recurred", "chest pain and SOB denied"
function hasNegatingPredicate(tokens, mention) {
  const predicate =
    matchPhrase(NEGATING_PREDICATES, tokens, findPredicateIndex(tokens, mention)) ??
    matchPhrase(NEGATED_LISTS, tokens, mention.end);
  return predicate?.tag === 'negated';
}

// "Bleeding: none", "Chest pain or SOB? No.", but not "troponin sent for chest pain, negative"
function hasNegativeAnswer(tokens, mention) {
  const end = findPhraseEnd(tokens, mention);
  const question = getTokensFrom(tokens, end, MAX_QUESTION_LENGTH);
  // "Fall at 0300 witnessed? No" and "Fall with injury? No" ask about something else.
  const isAboutMention =
    QUESTION_EXTENDERS.has(question[0]?.text) && !hasOwnDetails(tokens, mention);
  const questionEnd = isAboutMention ? end + question.length : end;
  const separatorIndex = tokens[questionEnd]?.text === '?' ? questionEnd : end;
  const hasSeparator = ANSWER_SEPARATORS.has(tokens[separatorIndex]?.text);
  const answer = matchPhrase(NEGATIVE_ANSWERS, tokens, hasSeparator ? separatorIndex + 1 : end);
  return answer !== null && tokens[mention.start - 1]?.text !== 'for';
}

// "inspected for bleeding, nil found", but not "chest pain, nothing found"
function hasNegativeResult(tokens, { start, end }) {
  return (
    matchPhrase(NEGATIVE_RESULTS, tokens, end) !== null &&
    hasWord(getTokensBefore(tokens, start, MAX_CHECK_DISTANCE), CHECK_VERBS)
  );
}

// "Had a fall?", "Lost consciousness:"
function isQuestion(tokens, mention) {
  const nextText = tokens[mention.end]?.text;
  return nextText === '?' || (nextText === ':' && isPastTense(tokens, mention));
}

/** True when the note denies the mention, before or after it. */
export function isNegated(analyzedText, mention) {
  const { tokens } = analyzedText;
  const isNegatedBefore =
    isInNegatedScope(analyzedText, mention) ||
    hasNegatingPrefix(tokens, mention) ||
    hasMinusSign(tokens, mention) ||
    hasLeadingResult(tokens, mention);
  if (isNegatedBefore) return true;
  const isNegatedAfter =
    hasNegatingPredicate(tokens, mention) ||
    hasNegativeAnswer(tokens, mention) ||
    hasNegativeResult(tokens, mention);
  return isNegatedAfter && (isQuestion(tokens, mention) || !isReported(tokens, mention));
}
