import { isTechnicalWord } from './nonNameWords.js';
import { normalizeSpaces } from './normalizeSpaces.js';
import { BIRTH_ORDER, joinAlternatives } from './patternSources.js';

const { raw } = String;

const MAX_LOOKBEHIND_LENGTH = 80;

// "his ", "the pt's eldest "
const DETERMINERS = raw`(?:(?:the|his|her|their|(?:pt|patient)['’]?s?|${BIRTH_ORDER}) ){0,3}`;
const CONTACT_VERB =
  joinAlternatives(raw`(?:spoke|spoken|speak|talked|discussed|met)\s(?:to|with|w/)
  d/w call(?:ed)? phoned? ring rang contact(?:ed)? updated? notif(?:y|ied) (?:visited|accompanied)\sby
  (?:lives|home|staying)\swith\s(?:his|her|their) (?:call|visit)\sfrom (?:message|voicemail)\s(?:for|with)`);
const REPORTING_VERB = joinAlternatives(raw`told tell informed advised reminded reassured warned
  explained\sto updated notified educated per`);
const GIVING_VERB = joinAlternatives('gave give given offered handed taught teach showed');
const CLINICAL_MODIFIER =
  joinAlternatives(raw`mild moderate mod severe trace trivial known progressive
  remitting (?:hx|history|pmhx?|dx)(?:\sof|:)? h/o has takes taking on started stopped held needs
  allergic\sto (?<![\d:]|(?:bed|room|rm)\s)\d{3}`);
const CLINICIAN_TITLE = joinAlternatives(raw`dr\.? doctor prof\.? nurse rn np md`);

function createSuffixPattern(source) {
  return new RegExp(raw`\b${source} ${DETERMINERS}$`, 'i');
}

const CLAUSE_START_PATTERN = new RegExp(raw`(?:^|[\n.,;:(-]) ?${DETERMINERS}$`, 'i');
const CONTACT_VERB_PATTERN = createSuffixPattern(CONTACT_VERB);
const REPORTING_VERB_PATTERN = createSuffixPattern(REPORTING_VERB);
const GIVING_VERB_PATTERN = createSuffixPattern(GIVING_VERB);
const CLINICAL_MODIFIER_PATTERN = createSuffixPattern(CLINICAL_MODIFIER);
const CLINICIAN_PATTERN = new RegExp(raw`\b${CLINICIAN_TITLE} (?:[^\s,.]+(?<!ed) )?$`, 'i');
const FAMILY_HISTORY_PATTERN = /\b(?:fhx?|f\/h|fam(?:ily)? (?:hx|history))\b[^.\n]*$/i;
// "ticagrelor ", "ticagrelor, also "
const PREVIOUS_WORD_PATTERN = /\b([a-z]+)(?<!ed|ing)(?:[ ,(]{1,3}(?:is )?also)? \(?$/i;

/** Returns what the text before `startIndex` shows about the phrase that starts there. */
export function readPrecedingContext(text, startIndex) {
  const precedingText = normalizeSpaces(
    text.slice(Math.max(0, startIndex - MAX_LOOKBEHIND_LENGTH), startIndex),
  );
  const previousWord = PREVIOUS_WORD_PATTERN.exec(precedingText)?.[1] ?? '';
  return {
    startsClause: CLAUSE_START_PATTERN.test(precedingText),
    followsContactVerb: CONTACT_VERB_PATTERN.test(precedingText),
    followsReportingVerb: REPORTING_VERB_PATTERN.test(precedingText),
    followsGivingVerb: GIVING_VERB_PATTERN.test(precedingText),
    followsClinicalWord:
      CLINICAL_MODIFIER_PATTERN.test(precedingText) || isTechnicalWord(previousWord.toLowerCase()),
    followsClinicianTitle: CLINICIAN_PATTERN.test(precedingText),
    isInFamilyHistory: FAMILY_HISTORY_PATTERN.test(precedingText),
  };
}
