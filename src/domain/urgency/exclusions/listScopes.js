import { getTokensFrom } from '../../text/clauses.js';
import { createVocabulary, createWordSet, matchPhrase } from '../../text/vocabulary.js';
import {
  findPhraseStart,
  isCurrentState,
  isModifier,
  isPastTense,
  LIST_JOINERS,
} from './mentionSyntax.js';

const MAX_VERB_CUE_DISTANCE = 2;

const MODIFIER_PATTERN = /..(?:al|ic|ive|ous|ary|ent|able|ible|oid|ly)$/;
const ATTACHING_WORDS =
  createWordSet(`and or nor of for to about on in with from by as re any a an the
  his her some another that he she they pt patient be been being is was are were has had have having
  get gets become becomes develop develops experience experiencing feel feels feeling seem seems
  also just longer s/s past ongoing witnessed`);
const VERB_PREFIXES = createWordSet(
  'he she they pt patient that been ever yet had has have having think',
);
const NEGATOR_TAGS = createWordSet('negated negatedVerb');
const NEGATORS = createWordSet('no not');
const OWN_DETAILS = createVocabulary({
  detail: `at|@|x #, now|heavily|profusely|pr|pv|radiating|started|began|continues|persists|returned,
    is|has still|now|getting|come? present|worse|worsening|ongoing|back|severe|started|increased`,
});

/**
 * True when only modifiers separate the mention from the cue of `scope`, or from a word or symbol
 * that continues the cue's phrase: "no exertional chest pain", "no fever or chest pain".
 */
export function isAttached(tokens, mention, scope) {
  const isAdjective = (token) => isModifier(token) || MODIFIER_PATTERN.test(token.text);
  const phraseStart = findPhraseStart(tokens, mention, isAdjective);
  if (phraseStart <= scope.end) return true;
  const { kind, text } = tokens[phraseStart - 1];
  return kind === 'symbol' || ATTACHING_WORDS.has(text);
}

export function hasOwnDetails(tokens, { end }) {
  return matchPhrase(OWN_DETAILS, tokens, end) !== null;
}

function isOwnStatement(tokens, mention, scope) {
  const previousText = tokens[mention.start - 1].text;
  if (isPastTense(tokens, mention)) {
    const isVerbEnd = ({ text }) => !VERB_PREFIXES.has(text);
    const gap = getTokensFrom(tokens, scope.end, MAX_VERB_CUE_DISTANCE, isVerbEnd);
    return previousText !== 'or' && scope.end + gap.length < mention.start;
  }
  const isAfterNegator = NEGATOR_TAGS.has(scope.tag);
  // "no BP no pulse"
  if (isAfterNegator && NEGATORS.has(tokens[mention.start].text)) return true;
  if (isCurrentState(tokens, mention))
    return (isAfterNegator && previousText === 'and') || !isAttached(tokens, mention, scope);
  // A hesitation stands for a comma: "no BM, um, bleeding from the rectum".
  const startsClause =
    isAfterNegator &&
    tokens[mention.start].followsPause &&
    !LIST_JOINERS.has(tokens[mention.end]?.text);
  return !isAttached(tokens, mention, scope) && (startsClause || hasOwnDetails(tokens, mention));
}

/**
 * Returns the scopes with a tag in the Set `tags` that govern the mention. Without punctuation a
 * scope can run into the next statement, which shows by its verb ("no socks on fell"), its state
 * ("no answer unresponsive") or its details ("no visitors seizure at 0300").
 */
export function listScopes(tokens, mention, tags) {
  return mention.scopes.filter(
    (scope) => tags.has(scope.tag) && !isOwnStatement(tokens, mention, scope),
  );
}
