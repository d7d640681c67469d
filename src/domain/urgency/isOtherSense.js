import { getTokensBefore, getTokensFrom } from '../text/clauses.js';
import { createWordSet, hasWord } from '../text/vocabulary.js';

const MAX_CLAUSE_LENGTH = 10;
const COMPANIONS =
  'carer caregiver boyfriend girlfriend fiance fiancee housemate flatmate landlord';
// Furniture and mobility aids are absent from the fall subjects: the patient may fall with them.
const RULES = [
  {
    verbs: createWordSet('fell fallen falls falling'),
    subjects: createWordSet(`${COMPANIONS} aid aids denture dentures spectacles remote book pen
      spoon fork jug bottle pillow blanket towel charger ipad laptop wallet keys ring earring rain`),
  },
  {
    verbs: createWordSet('seized seizes seizing'),
    subjects: createWordSet(`brake brakes wheel wheels motor hinge lock clamp valve pump lever
      security police customs`),
  },
  {
    verbs: createWordSet('bleeding bled bleeds'),
    subjects: createWordSet('ink dye marker pen print color colour paint'),
  },
  {
    verbs: createWordSet('collapsed fainted'),
    subjects: createWordSet(`${COMPANIONS} plan plans business marriage`),
  },
];
// Any other word before the noun may make it an object: "reaching for hearing aid fell".
const SUBJECT_MODIFIERS = createWordSet(`the a his her their left right says said states reports
  that hearing tv water wheelchair chair bed walker commode iv door hospital discharge`);
const AUXILIARIES = createWordSet('is was are were has have had keeps kept');
// The patient is hit ("fell on his head") or shares the verb ("and he did too").
const PATIENT_WORDS =
  createWordSet(`him pt patient both too also did followed down head face arm arms
  leg legs foot chest body`);
const OBJECT_PREFIXES = createWordSet('on onto with against transferring helping lifting');
const ESTIMATE_WORDS = createWordSet('maybe or possibly perhaps');
const HAS_BLED_SCORE = /^has bled (?:score\b.*|(?:[:=] |of |is )?\d)$/;

function mentionsPatient(tokens) {
  return (
    hasWord(tokens, PATIENT_WORDS) ||
    tokens.some(({ text }, index) => text === 'her' && OBJECT_PREFIXES.has(tokens[index - 1]?.text))
  );
}

function hasOtherSubject(verb, tokensBefore) {
  const words = tokensBefore.map(({ text }) => text).filter((text) => !AUXILIARIES.has(text));
  const subject = words.pop();
  return (
    RULES.some(({ verbs, subjects }) => verbs.has(verb) && subjects.has(subject)) &&
    words.every((text) => SUBJECT_MODIFIERS.has(text))
  );
}

/**
 * True when the mention's clause is a HAS-BLED score, or has a thing or another person as its
 * subject and does not involve the patient.
 */
export function isOtherSense(tokens, { start }) {
  const verb = tokens[start].text;
  const tokensBefore = getTokensBefore(tokens, start, MAX_CLAUSE_LENGTH);
  const predicate = getTokensFrom(tokens, start, MAX_CLAUSE_LENGTH);
  if (hasOtherSubject(verb, tokensBefore)) return !mentionsPatient(predicate);
  return (
    verb === 'bled' &&
    !ESTIMATE_WORDS.has(tokens[start + predicate.length + 1]?.text) &&
    HAS_BLED_SCORE.test([...tokensBefore, ...predicate].map(({ text }) => text).join(' '))
  );
}
