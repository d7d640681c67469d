import { getTokensBefore, getTokensFrom } from '../../text/clauses.js';
import {
  createVocabulary,
  createWordSet,
  hasWord,
  listPhrasesAt,
  matchPhrase,
} from '../../text/vocabulary.js';
import { createEventVocabulary } from '../events/eventDefinitions.js';
import { isCurrentState, isReported, LIST_JOINERS } from './mentionSyntax.js';

const MAX_VERB_DISTANCE = 3;
const MAX_LIST_LENGTH = 10;

const EVENT_NOUNS = createEventVocabulary('precautionNouns');
const NOUNS = createVocabulary({
  finding: 'history|hx of',
  precaution: `~risk|precaution|hazard, prec|precs|prevention|prophylaxis|ppx|safety|prone|tendency,
    :|- high|moderate|medium|low risk, disorder|disorders|diathesis|clinic,
    screen|screening|checklist|audit|bundle|policy|guideline|guidelines|contract|agreement|questionnaire,
    education|teaching|training|class|course|drill|simulation|advice|information,
    ~leaflet|handout|booklet|pamphlet|poster|video, chart|diary|log|record|calendar,
    armband|bracelet|wristband|sticker|sign|signage, action|care|management plan|steps,
    protocol|pathway|measures|interventions is|are|remains? in place,
    history|hx $, assessment done|completed|due,
    protocol|pathway|criteria leaflet|reviewed|explained|available, protocol|pathway on|in the? chart`,
  equipment:
    'kit|box|cart|trolley|supplies|equipment|mask|button|bell|buzzer, rescue ~med|medication',
});
const USE_VERBS = createWordSet(`used using opened brought fetched grabbed pressed pushed pulled hit
  activated given needed required`);
const PRECAUTION_TYPES = createWordSet(`fall falls seizure seizures sz bleeding choking aspiration
  swallow swallowing dysphagia suicide elopement wandering ciwa withdrawal delirium skin pressure
  injury ulcer contact droplet airborne isolation neutropenic chemo spinal sternal hip cardiac dvt
  vte latex safety standard universal`);
const LIST_HEADS = createWordSet('precaution precautions risk risks prevention prophylaxis');

// "seizure pads", "hemorrhage cart checked", but not "hemorrhage cart opened"
function modifiesNoun(tokens, { tag, start, end }) {
  const noun = matchPhrase(NOUNS, tokens, end);
  if (!noun) return listPhrasesAt(EVENT_NOUNS, tokens, end).some((phrase) => phrase.tag === tag);
  if (noun.tag !== 'equipment') return noun.tag === 'precaution';
  const neighbors = [
    ...getTokensBefore(tokens, start, MAX_VERB_DISTANCE),
    ...getTokensFrom(tokens, noun.end, MAX_VERB_DISTANCE),
  ];
  return !hasWord(neighbors, USE_VERBS);
}

// "fall, seizure and bleeding precautions", but not "seizure, fall precautions started"
function isInPrecautionList(tokens, { start, end }) {
  const type = tokens[start].text;
  const isListEnd = ({ text }) => !LIST_JOINERS.has(text) && !PRECAUTION_TYPES.has(text);
  const items = getTokensFrom(tokens, end, MAX_LIST_LENGTH, isListEnd).map(({ text }) => text);
  const isList = items.length > 2 || (items.length === 2 && items[0] !== ',');
  const hasHead = LIST_HEADS.has(tokens[end + items.length]?.text);
  return PRECAUTION_TYPES.has(type) && isList && hasHead && !items.includes(type);
}

/** True when the mention only names a precaution, a document or a piece of equipment. */
export function isPrecaution({ tokens }, mention) {
  return (
    (modifiesNoun(tokens, mention) || isInPrecautionList(tokens, mention)) &&
    !isReported(tokens, mention) &&
    (!isCurrentState(tokens, mention) || PRECAUTION_TYPES.has(tokens[mention.start].text))
  );
}
