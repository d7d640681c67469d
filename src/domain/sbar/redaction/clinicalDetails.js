import { isDrugName } from './nonNameWords.js';
import {
  CLAUSE_END,
  joinAlternatives,
  joinSources,
  NUMBER_WORD,
  VERB_MODIFIERS,
} from './patternSources.js';

const { raw } = String;

const DOSE_UNIT = joinAlternatives(raw`mgs? mcg [uµ]g gm? grams? (?:milli|micro)grams? u iu units?
  meq mmol mls? l\sbolus puffs? tab(?:let)?s? sachets? drops?`);
const DOSE = raw`(?:\.?\d[\d.,/-]{0,9} ?|(?:${NUMBER_WORD}[ -]){1,4})${DOSE_UNIT}\b`;
const ROUTE = joinAlternatives('po iv ivp ivpb im sc sq subq subcut sl pr orally');
const FREQUENCY = joinAlternatives(raw`daily nightly weekly od bd bid tds tid qds qid qhs nocte mane
  prn stat q\d{1,2}h? x\s?\d once twice`);
/** Said of a drug or a device, but not of a person. */
const DISTINCT_STATUS =
  joinAlternatives(raw`(?:with)?held(?!\s(?:his|her|the|baby)\b) on\shold ceased
  discontinued omitted running(?!\slate) infusing titrated (?:in)?effective in\ssitu in\splace intact`);
/** Also said of a person, when an object follows: "given aspirin", "taken to CT". */
const AMBIGUOUS_STATUS = joinAlternatives(raw`(?:over)?due given administered taken loaded stopped
  (?:re)?start(?:ed)? commenced resumed continued (?:re)?ordered prescribed charted missed booked pending
  d/?c['’]?d hung applied increased decreased reduced weaned changed switched (?:un)?available`);
// The start of a time, reason or manner, which shows that no object follows.
const ADVERBIAL_START =
  joinAlternatives(raw`at @ as per with without but until since after before pre
  post this today tonight tomorrow yesterday overnight now early late again because via over
  due\sto bp hr (?<=(?:given|administered|loaded|ordered|prescribed|started)\s)(?:for|in|by|and)
  (?<=stopped\s)for \d\d:?\d\d`);
/** Makes the word before it a drug, a test, an eponym or a language. */
const CLINICAL_NOUN = joinAlternatives(raw`doses? dosing drip gtt infusion injections? tab(?:let)?s?
  capsules? patch inhaler nebs? pen cream level trough script prescription refill allergy [ex]r xl sr
  disease syndrome palsy lymphoma score scale splint position (?:posi|nega)tive(?!\sfor)
  speaking(?!\s\w)`);

const GAP = raw`[ ,:(-]{1,3}${VERB_MODIFIERS}`;
const ORDER_DETAIL = raw`${GAP}${joinSources([ROUTE, FREQUENCY, AMBIGUOUS_STATUS])}\b`;
const CLINICAL_DETAIL = joinSources([
  raw`${GAP}${DISTINCT_STATUS}\b`, // is held
  raw`(?:${ORDER_DETAIL})+(?: (?:to )?${DOSE})?(?:${CLAUSE_END}| ${ADVERBIAL_START}(?![a-z]))`, // IV given at
  raw` [\d./]{1,7}%? (?:${ROUTE}|${FREQUENCY}|given|held)\b`, // 90 BID
]);
const CLINICAL_DETAIL_PATTERN = new RegExp(`^${CLINICAL_DETAIL}`, 'i');
const CLINICAL_NOUN_PATTERN = new RegExp(
  raw`^(?: |['’]s (?=disease|syndrome|palsy))${CLINICAL_NOUN}\b`,
  'i',
);
// `nextWord` is absent when it has a dose of its own: "90 mg aspirin 81 mg".
const DOSE_PATTERN = new RegExp(
  raw`^${GAP}(?:(?:at|@) ?)?${DOSE}(?: ${ROUTE}\b)?(?: of\b)?(?: (?<nextWord>[a-z]+)\b(?! ${DOSE}))?`,
  'i',
);
const COORDINATED_WORD_PATTERN = /^ (?:and|&|\+) ([a-z]+)/i;

export function startsWithClinicalNoun(text) {
  return CLINICAL_NOUN_PATTERN.test(text);
}

/**
 * Returns whether `text` shows that the word before it is clinical: "Brilinta 90 mg" or "Brilinta
 * and aspirin", but not "Unrealson 5 mg of morphine". `text` must be single-spaced.
 */
export function startsWithClinicalDetail(text) {
  if (startsWithClinicalNoun(text)) return true;
  const doseMatch = DOSE_PATTERN.exec(text);
  if (doseMatch) return !isDrugName(doseMatch.groups.nextWord ?? '');
  const coordinatedWord = COORDINATED_WORD_PATTERN.exec(text)?.[1];
  return coordinatedWord ? isDrugName(coordinatedWord) : CLINICAL_DETAIL_PATTERN.test(text);
}
