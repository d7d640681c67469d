import { indexSpans } from '../../text/spans.js';
import { createVocabulary, createWordSet, findPhrases, hasWord } from '../../text/vocabulary.js';
import { hasNearbyWord, isContentWord, listNearbyIndices } from './tokenQueries.js';

const UNRECORDED = 'recorded|documented|provided|entered|listed|known|specified';
const STATUSES = createVocabulary({
  noAllergies: `nkda|nka|nkma, no|nil|denies any|known? drug|medication|food? allergy|allergies,
    allergy|allergies :|-? none|nil known?`,
  unrecordedAllergies: `allergy|allergies status? :|is|are? not ${UNRECORDED},
    allergy|allergies :? none recorded|documented, no drug? allergy|allergies are|is? recorded|documented|listed,
    no recorded|documented allergy|allergies`,
  fullCode: `full code|resus|resuscitation, code status is|:? full code?, for cpr|resus,
    is|remains for resuscitation`,
  dnr: 'dnr|dnar|dnacpr|nfr, do not attempt? resuscitate|resuscitation, not for cpr|resus|resuscitation',
  dni: 'dni, do not intubate',
  comfortCare: 'cmo, comfort care only?, comfort measures only',
  limitedCode: 'limited|partial|modified code',
});
const DISCUSSION_WORDS = createWordSet(`if whether discuss discussed discussing discussion consider
  considering asking asked about`);
const ALLERGY_WORDS = createWordSet('allergy allergies allergic');
const ALLERGEN_INTRODUCERS = createWordSet('to : include includes is are');
const NON_DRUG_ALLERGENS =
  createWordSet(`latex iodine contrast shellfish peanut peanuts nuts egg eggs
  tape adhesive chlorhexidine nsaids opioids cephalosporins`);
const ALLERGY_MODIFIERS =
  createWordSet(`known drug medication food documented listed severe mild any
  not none nil unknown confirm verify clarify review reviewed confirmed verified true possible new`);
const REACTIONS = createWordSet('hives rash anaphylaxis angioedema itching swelling');

function buildAllergyClaim({ tokens, subjectAt }, index) {
  const name = subjectAt[index]?.name ?? tokens[index].text.replace(/s$/, '');
  return { type: 'term', key: `allergy ${name}`, start: index, end: index + 1 };
}

function isKnownAllergen({ tokens, subjectAt }, index) {
  return subjectAt[index]?.kind === 'drug' || NON_DRUG_ALLERGENS.has(tokens[index]?.text);
}

function isPossibleAllergen(annotation, index) {
  return isContentWord(annotation, index) && !ALLERGY_MODIFIERS.has(annotation.tokens[index].text);
}

// Returns the token indices of the allergens and reactions around the allergy word at `cueIndex`:
// "latex allergy (rash)", "allergic to sulfa and penicillin".
function listAllergyIndices(annotation, cueIndex) {
  const { tokens, sentenceAt } = annotation;
  const isListFirst =
    ALLERGEN_INTRODUCERS.has(tokens[cueIndex + 1]?.text) &&
    isPossibleAllergen(annotation, cueIndex + 2);
  const firstIndex = isListFirst ? cueIndex + 2 : cueIndex - 1;
  if (!isPossibleAllergen(annotation, firstIndex)) return [];

  const indices = [firstIndex];
  const rest = { ...sentenceAt[cueIndex], start: Math.max(firstIndex, cueIndex) + 1 };
  for (const index of listNearbyIndices(rest, cueIndex)) {
    // In "allergic to penicillin, cefepime started" the second drug begins a statement.
    const endsItem = (tokens[index + 1]?.kind ?? 'symbol') === 'symbol' || index + 1 === rest.end;
    const isListed = isListFirst && endsItem && [',', 'and', '/'].includes(tokens[index - 1].text);
    if (REACTIONS.has(tokens[index].text) || (isListed && isKnownAllergen(annotation, index)))
      indices.push(index);
    else if (isContentWord(annotation, index)) break;
  }
  return indices;
}

/** Returns a claim for each code status, allergy status, allergen and allergic reaction. */
export function findStatusClaims(annotation) {
  const { tokens, segmentAt } = annotation;
  const phrases = findPhrases(STATUSES, tokens);
  const phraseAt = indexSpans(tokens, phrases);

  const statusClaims = phrases
    .filter(({ start }) => !hasNearbyWord(annotation, segmentAt[start], start, DISCUSSION_WORDS))
    .map(({ tag, start, end }) => {
      const isNegated = ['no', 'not'].includes(tokens[start - 1]?.text);
      return { type: 'term', key: isNegated ? `not ${tag}` : tag, start, end };
    });
  if (!hasWord(tokens, ALLERGY_WORDS)) return statusClaims;
  const allergyClaims = tokens
    .flatMap(({ text }, index) =>
      ALLERGY_WORDS.has(text) && !phraseAt[index] ? listAllergyIndices(annotation, index) : [],
    )
    .filter((index) => !phraseAt[index])
    .map((index) => buildAllergyClaim(annotation, index));
  return [...statusClaims, ...allergyClaims];
}

/** Returns an allergy claim for each word, for the patient's allergies field. */
export function listAllergyFieldClaims(annotation) {
  return annotation.tokens.flatMap(({ kind }, index) =>
    kind === 'word' ? buildAllergyClaim(annotation, index) : [],
  );
}
