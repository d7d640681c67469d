import { startsWithClinicalDetail, startsWithClinicalNoun } from './clinicalDetails.js';
import { FUNCTION_WORDS } from './nonNameWords.js';
import { normalizeSpaces } from './normalizeSpaces.js';
import {
  CLAUSE_END,
  joinAlternatives,
  joinSources,
  RELATIVE,
  VERB_MODIFIERS,
} from './patternSources.js';

const { raw } = String;

const COMMUNICATION =
  joinAlternatives(raw`call(?:ed|s|ing) phoned rang updated aware informed notified
  contacted wants? wanted wishes would\slike prefers ask(?:s|ed|ing) request(?:s|ed|ing) says said
  states stated reports denies denied complain(?:s|ed|ing) c/o agrees agreed consented signed speaks
  spoke thinks knows taught educated understands (?:about|regarding)\s(?:the|his|her)`);
const ACTIVITY = joinAlternatives(raw`visit(?:ed|ing|s) slept sleeping resting ate eating walked
  ambulat(?:ed|ing) mobili[sz](?:ed|ing) voided vomited fell(?!\s(?:to|from)\s\d) pulled\s\w+ feels lives stay(?:ing|ed|s)
  brought bringing coming came\sin picking breastfeeding admitted discharged
  (?:will|to|can)\s(?:bring|visit|call|pick|collect|stay|come|drive) (?:[a-z]{2,12}ed|had|has|took|and)\s(?:his|her|him)`);
const ADJECTIVE = joinAlternatives(`asleep awake alert confused comfortable anxious upset worried
  concerned tearful happy allergic`);
const STATE = joinAlternatives(
  raw`npo nbm (?:is|was|remains|seems)\s${ADJECTIVE} (?:in\s)?(?:bed|room)\s\d+`,
);
const IDENTITY = joinAlternatives(raw`who d\.?o\.?b mrn nhs born aged? date\sof\sbirth
  (?:(?:the|his|her)\s|(?<=\(|is\s))${RELATIVE} (?:(?:on|at|cell|mobile|phone|ph|tel):?\s)?\[(?:phone|email)
  (?:an?\s)?\d\d[\s-]?(?:yo|y/o|years?[\s-]old|[mf])`);
const PERSON_PREDICATE = joinSources([COMMUNICATION, ACTIVITY, STATE]);
const PRESENCE = joinAlternatives(
  raw`(?:at|by)\s(?:the\s)?bedside present here in\sto\s(?:see|visit)`,
);
const VERB = joinAlternatives(`is are was were has have had will can may needs makes causes helps
  came drove found gave got took went [a-z]{3,12}ed`);

const TIME = joinAlternatives(raw`today tonight tomorrow overnight this\s(?:am|pm|morning|evening)
  (?:at\s|@\s?)?\d\d?:?\d\d (?:at|with|before|after)\s(?:night|bedtime|food|meals|breakfast|lunch|dinner)`);

function createPrefixPattern(source) {
  return new RegExp(`^(?:${source})`, 'i');
}

const PERSON_CONTEXT_PATTERN = createPrefixPattern(
  raw`(?<gap>[ ,:()"”-]{1,3})${VERB_MODIFIERS}(?:(?<identity>${IDENTITY})|(?<predicate>${PERSON_PREDICATE})|${PRESENCE})\b`,
);
const VERB_PATTERN = createPrefixPattern(raw`(?: ${VERB}|['’]s)\b`);
const CLAUSE_END_PATTERN = createPrefixPattern(CLAUSE_END);
const DETERMINER_PATTERN = createPrefixPattern(raw` (?:an?|the|his|her|some)\b`);
const VITAL_PATTERN = createPrefixPattern(raw` (?:bp|hr|rr|temp|sats|spo2|obs|vitals|pain)\b`);
const FINAL_TIME_PATTERN = createPrefixPattern(` ${TIME}${CLAUSE_END}`);
const NUMBER_PATTERN = /^:? \d/;
const NEXT_WORD_PATTERN = /^ ([a-z]+)/i;

/** Returns what `followingText` shows about the word that it follows. */
export function readFollowingContext(followingText) {
  const text = normalizeSpaces(followingText);
  const { gap, identity, predicate } = PERSON_CONTEXT_PATTERN.exec(text)?.groups ?? {};
  const hasPersonContext = gap !== undefined;
  const precedesVerb = VERB_PATTERN.test(text);
  const endsClause = CLAUSE_END_PATTERN.test(text);
  const precedesFunctionWord = FUNCTION_WORDS.has(NEXT_WORD_PATTERN.exec(text)?.[1].toLowerCase());
  return {
    // " 90 mg", " is held", " syndrome"
    precedesClinicalDetail: startsWithClinicalDetail(text),
    precedesClinicalNoun: startsWithClinicalNoun(text),
    // " denies pain", ", DOB"
    precedesPersonPredicate: Boolean(identity || (predicate && gap === ' ')),
    // Also the weaker ", denies pain" and " at bedside", which can follow a finding or a device.
    hasPersonContext,
    precedesVerb,
    precedesObject: DETERMINER_PATTERN.test(text),
    precedesFinalTime: FINAL_TIME_PATTERN.test(text),
    precedesNumber: NUMBER_PATTERN.test(text),
    endsClause,
    endsPhrase:
      endsClause ||
      hasPersonContext ||
      precedesVerb ||
      precedesFunctionWord ||
      VITAL_PATTERN.test(text),
  };
}
