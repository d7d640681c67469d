import { getTokensBefore, isSentenceSeparator } from '../../text/clauses.js';
import { OTHER_PEOPLE } from '../../text/cues/personCues.js';
import {
  createVocabulary,
  createWordSet,
  hasWord,
  matchPhrase,
  matchPhraseBefore,
} from '../../text/vocabulary.js';
import { DETERMINER, PATIENT_OBJECT, POSSESSIVE } from '../../text/wordClasses.js';
import { isAttached } from './listScopes.js';
import { isCurrentState, isModifier, isPastTense, isReported } from './mentionSyntax.js';

const MAX_DISTURBANCE_DISTANCE = 10;

// One of these between a person and a mention gives the event to that person.
const EXPERIENCE_WORDS =
  createWordSet(`has have had having is was are were with died deceased passed
  suffered suffers developed complained experiencing gets took diagnosed history hx who to : - (`);
// After one of these the person only talks about the event.
const TOPIC_WORDS = createWordSet('about re regarding aware informed notified updated');
const RESPONSE_VERBS = createWordSet(
  'started starting doing gave giving pulled pressed put lowered',
);
const FAMILY_HISTORY_WORDS = createWordSet('history hx fhx fh side');
const PATIENT_OBJECTS = createVocabulary({
  patient: `on|onto|against|with ${PATIENT_OBJECT} $, ${PATIENT_OBJECT} up|off, ${PATIENT_OBJECT} $`,
});
// On a maternity ward "mum" is the patient.
const MOTHER_PREFIXES = createVocabulary({
  relative: `${POSSESSIVE}|pt|patient mum|mom|mother is? now|still?`,
  patient: 'mum|mom|mother is|started? now|still?',
});
const OTHER_PERSON_SUFFIXES = createVocabulary({
  person: `in ${DETERMINER}|a|an? maternal|paternal? ${OTHER_PEOPLE} $,
    in ${DETERMINER}|a|an? maternal|paternal? ${OTHER_PEOPLE} and|at|who,
    ~run in ${DETERMINER} family, in the family $, on ${DETERMINER} ${OTHER_PEOPLE} side,
    for|on|in|with a? another|different patient|pt|resident`,
  location: `in|on the? next|adjacent|neighboring|neighbouring|opposite|another room|bed|bay|ward|unit,
    next door, down|across the hall|hallway|corridor, on the unit|ward, elsewhere`,
});
const DISTURBANCE_WORDS = createWordSet(`awake awakened woken disturbed upset frightened scared
  unsettled heard overheard noise commotion slept delayed`);

function isMaternityPatient(tokens, mention) {
  const isVerb =
    isCurrentState(tokens, mention) ||
    isPastTense(tokens, mention) ||
    tokens[mention.start].text === 'bleeding';
  return isVerb && matchPhraseBefore(MOTHER_PREFIXES, tokens, mention.start)?.tag === 'patient';
}

// "wife fainted", "wife is in ED with chest pain", but not "wife left chest pain started"
function isExperiencer(tokens, mention, scope) {
  if (FAMILY_HISTORY_WORDS.has(tokens[scope.end - 1].text)) return true;
  const gap = tokens.slice(scope.end, mention.start);
  const isBystander =
    hasWord(gap, TOPIC_WORDS) ||
    gap.at(-1)?.text === 'the' ||
    RESPONSE_VERBS.has(tokens[mention.start].text);
  const involvesPatient = [mention.start + 1, mention.end].some((index) =>
    matchPhrase(PATIENT_OBJECTS, tokens, index),
  );
  if (isBystander || involvesPatient || isMaternityPatient(tokens, mention)) return false;
  if (isPastTense(tokens, mention) || isCurrentState(tokens, mention))
    return gap.at(-1)?.text !== 'her' && isAttached(tokens, mention, scope);
  return hasWord(gap, EXPERIENCE_WORDS)
    ? !RESPONSE_VERBS.has(gap.at(-1).text)
    : gap.every(isModifier);
}

// "seizures in a cousin", "woken by a code blue next door", but not "fall in the next room"
function hasOtherPersonSuffix(tokens, mention) {
  const suffix = matchPhrase(OTHER_PERSON_SUFFIXES, tokens, mention.end);
  if (!suffix || isReported(tokens, mention)) return false;
  if (suffix.tag === 'person') return true;
  const prefix = getTokensBefore(
    tokens,
    mention.start,
    MAX_DISTURBANCE_DISTANCE,
    isSentenceSeparator,
  );
  return hasWord(prefix, DISTURBANCE_WORDS) && !['his', 'her'].includes(prefix.at(-1).text);
}

/** True when the event happened to someone other than the patient. */
export function isAboutOtherPerson({ tokens }, mention) {
  const scope = mention.scopes.find(({ tag }) => tag === 'otherPerson');
  return (
    (scope !== undefined && isExperiencer(tokens, mention, scope)) ||
    hasOtherPersonSuffix(tokens, mention)
  );
}
