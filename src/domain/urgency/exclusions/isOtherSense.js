import dropRightWhile from 'lodash/dropRightWhile.js';

import { getTokensBefore, getTokensFrom, isClauseSeparator } from '../../text/clauses.js';
import {
  createVocabulary,
  createWordSet,
  findPhrases,
  hasWord,
  matchPhraseBefore,
} from '../../text/vocabulary.js';
import { DETERMINER, PATIENT_OBJECT } from '../../text/wordClasses.js';
import { STIMULI } from '../events/consciousnessEvents.js';
import { createEventVocabulary } from '../events/eventDefinitions.js';
import * as nouns from '../events/nouns.js';
import { listAdjacentPhrases } from './mentionSyntax.js';

const MAX_CLAUSE_LENGTH = 10;
const MAX_OBJECT_LENGTH = 5;

const OTHER_SENSES = createEventVocabulary('otherSenses');

// With one of `subjects`, none of `verbs` is an event.
const SUBJECT_RULES = [
  {
    verbs: 'fall falls fell fallen falling',
    subjects: [nouns.MEASUREMENTS, nouns.OBJECTS, nouns.DEVICES, nouns.ABSTRACTIONS],
  },
  { verbs: 'falls', subjects: [nouns.SCHEDULED_ITEMS, nouns.BODY_PARTS] },
  {
    verbs: 'found is was lying landed dropped slid slipped slipping rolled tripped toppled',
    subjects: [nouns.OBJECTS, nouns.DEVICES],
  },
  {
    verbs: 'collapse collapses collapsed collapsing',
    subjects: [nouns.HOLLOW_STRUCTURES, nouns.OBJECTS, nouns.ABSTRACTIONS],
  },
  {
    verbs: 'seize seizes seized',
    subjects: [nouns.BODY_PARTS, nouns.OBJECTS, nouns.DEVICES, nouns.SERVICES],
  },
  { verbs: 'unresponsive nonresponsive non responding', subjects: [nouns.DEVICES, nouns.SERVICES] },
  { verbs: 'bleeds bled bleeding', subjects: [nouns.PIGMENTS] },
].map(({ verbs, subjects }) => ({
  verbs: createWordSet(verbs),
  subjects: new Set(subjects.join('|').split('|')),
}));
const AUXILIARIES = createWordSet(`is was are were has have had been being keep keeps kept continue
  continues continued started starting tends to still just now slowly steadily sometimes often`);
const CLAUSE_OPENERS = createWordSet('and that when as says said states reports - : (');
// After one of these a noun is an object, so the verb's subject is the patient: "tripped on the
// tubing fell".
const OBJECT_MARKERS = createWordSet(`for on in at to with without from over by off out after
  during post no incontinent go get got came took lost felt low high c/o`);
const PARTICIPLE_PATTERN = /(?:ed|ing)$/;
const COMPOUND_MODIFIERS = createWordSet(
  'hearing dressing feeding reading breathing standing lying fasting bed red',
);
const PATIENT_INVOLVEMENT = createVocabulary({
  involved: `on|onto|against|with|transferring|helping|lifting ${PATIENT_OBJECT} $,
    on|onto|hit|hitting ${DETERMINER}? head|face|knees|hip, out of bed`,
});
// A measurement has no location: "low BP fell in the bathroom".
const LOCATIONS = createWordSet(
  'floor ground bathroom shower toilet hall hallway corridor commode',
);
const MEASUREMENTS = new Set(nouns.MEASUREMENTS.split('|'));

const SEASON_PREFIXES = createVocabulary({
  event: 'of|about|re|from|with|for|after|before|since this',
  season: 'in the? early|late?, over|until|through the, this coming?',
});
const INJURIES = createVocabulary({
  injury: `~hit|hurt|strike|injure|injury|sustain|fracture|bruise|cut|graze|laceration|dislodge,
    broke|broken|tear|tore|torn|head|loc|witnessed|unwitnessed, at|@ #`,
});

const CONDITIONS = new Set(`${nouns.CONDITIONS}|${nouns.MEASUREMENTS}`.split('|'));
const CONDITION_PATTERN = /(?:itis|osis|emia|algia|noma|rrhea|rrhoea)$/;
const TIME_PREPOSITIONS = createWordSet('after following post since');
const TREATMENTS = new Set(nouns.TREATMENTS.split('|'));
const AROUSAL_STIMULI = new Set(STIMULI.split('|'));

// Returns the noun before the mention, or undefined when it is an object.
function findSubject(tokens, { start }) {
  const isBoundary = (token) => isClauseSeparator(token) || CLAUSE_OPENERS.has(token.text);
  const words = getTokensBefore(tokens, start, MAX_CLAUSE_LENGTH, isBoundary).map(
    ({ text }) => text,
  );
  const subjectWords = dropRightWhile(words, (word) => AUXILIARIES.has(word));
  const isObject = subjectWords
    .slice(0, -1)
    .some(
      (word) =>
        OBJECT_MARKERS.has(word) ||
        (PARTICIPLE_PATTERN.test(word) && !COMPOUND_MODIFIERS.has(word)),
    );
  return isObject ? undefined : subjectWords.at(-1);
}

// "Hb fell", "call bell unresponsive", but not "bottle fell on his head"
function hasOtherSubject(tokens, mention) {
  const verb = tokens.slice(mention.start, mention.end).find(({ text }) => text !== 'not').text;
  const subject = findSubject(tokens, mention);
  if (!SUBJECT_RULES.some(({ verbs, subjects }) => verbs.has(verb) && subjects.has(subject)))
    return false;
  const predicate = getTokensFrom(tokens, mention.start, MAX_CLAUSE_LENGTH);
  const hasLocation = MEASUREMENTS.has(subject) && hasWord(predicate, LOCATIONS);
  return !hasLocation && findPhrases(PATIENT_INVOLVEMENT, predicate).length === 0;
}

// "surgery in the fall", but not "hurt her wrist in the fall"
function isSeason(tokens, { start }) {
  if (tokens[start].text !== 'fall') return false;
  if (matchPhraseBefore(SEASON_PREFIXES, tokens, start)?.tag !== 'season') return false;
  const neighbors = tokens.slice(Math.max(0, start - MAX_CLAUSE_LENGTH), start + MAX_CLAUSE_LENGTH);
  return findPhrases(INJURIES, neighbors).length === 0;
}

// "hiccups unresponsive to baclofen", but not "headache unresponsive to voice"
function isTreatmentFailure(tokens, mention) {
  if (!tokens[mention.end - 1].text.endsWith('responsive') || tokens[mention.end]?.text !== 'to')
    return false;
  const subject = findSubject(tokens, mention) ?? '';
  const object = getTokensFrom(
    tokens,
    mention.end,
    MAX_OBJECT_LENGTH,
    (token) => isClauseSeparator(token) || TIME_PREPOSITIONS.has(token.text),
  );
  return (
    (CONDITIONS.has(subject) || CONDITION_PATTERN.test(subject) || hasWord(object, TREATMENTS)) &&
    !hasWord(object, AROUSAL_STIMULI)
  );
}

// A hesitation after a whole phrase stands for a comma: "vomited blood, uh, pressure 80 over 40".
function isMasked(tokens, mention) {
  const endsClause = tokens[mention.end]?.followsPause;
  return listAdjacentPhrases(OTHER_SENSES, tokens, mention).some(
    ({ start, end }) =>
      start < mention.end && end > mention.start && !(endsClause && start > mention.start),
  );
}

/** True when the words of `event` mean something else here. */
export function isOtherSense(tokens, event) {
  const parts = event.parts ?? [event];
  if (parts.some((part) => isMasked(tokens, { ...part, tag: event.tag }))) return true;
  // A pair names its own subject.
  if (event.parts) return false;
  return [hasOtherSubject, isSeason, isTreatmentFailure].some((isMatch) => isMatch(tokens, event));
}
