import compact from 'lodash/compact.js';
import range from 'lodash/range.js';
import round from 'lodash/round.js';

import { createWordSet, scanTokens } from '../../text/vocabulary.js';
import { matchFrequency, readAmount } from './amounts.js';
import { isStatedAsLatest } from './isStatedAsLatest.js';
import { acceptsUnit, includesSubject } from './subjects.js';
import { hasNearbyWord, hasOrderWord, isContentWord, listNearbyIndices } from './tokenQueries.js';

const PREFIX_TOKEN_COUNT = 4;
const MAX_FOLLOWING_DISTANCE = 3;
// A unitless integer up to this is common enough to occur in any record by chance.
const MAX_COUNT = 10;
const IDENTIFIER_SEPARATORS = createWordSet('# : -');
const CORRECTION_WORDS =
  createWordSet(`correction corrected correcting typo error mistake mistakenly
  incorrectly mistyped erroneously`);
const RETRACTION_WORDS = createWordSet('not');

function findIdentifier({ tokens, subjectAt }, { start, unit }) {
  const subject = subjectAt[start - (IDENTIFIER_SEPARATORS.has(tokens[start - 1]?.text) ? 2 : 1)];
  return subject?.kind === 'identifier' && unit === null ? subject : null;
}

// "650 mg of Tylenol", but not the next item of "K 3.9 Cr 1.3".
function findFollowingSubject(annotation, { start, end, unit }) {
  const { tokens, subjectAt, segmentAt } = annotation;
  const limit = Math.min(end + (unit ? MAX_FOLLOWING_DISTANCE : 1), segmentAt[start].end);
  const index = range(end, limit, 1).find(
    (candidate) =>
      subjectAt[candidate] ||
      tokens[candidate].kind !== 'word' ||
      isContentWord(annotation, candidate) ||
      ['with', 'for'].includes(tokens[candidate].text),
  );
  const subject = subjectAt[index];
  return subject && tokens[subject.end]?.kind !== 'number' ? subject : null;
}

// Returns the nearest run of subjects before the amount. The search leaves the segment only when
// the segment names nothing else: "K 3.3, now 3.9".
function listPrecedingSubjects(annotation, { start, end }) {
  const { tokens, subjectAt, segmentAt, sentenceAt } = annotation;
  const subjects = [];
  let hasOwnTopic = isContentWord(annotation, end);
  for (const index of listNearbyIndices({ ...sentenceAt[start], end: start }, start).reverse()) {
    const isOutsideSegment = index < segmentAt[start].start;
    if (isOutsideSegment && hasOwnTopic) break;
    if (subjects.length > 0 && (isOutsideSegment || tokens[index].kind === 'number')) break;
    if (subjectAt[index]) subjects.push(subjectAt[index]);
    else hasOwnTopic ||= isContentWord(annotation, index);
  }
  return subjects;
}

// "2 L NC" and "on 2 L", but not "received 2 L".
function isOxygenFlow({ tokens, supportAt }, { start }) {
  const support = supportAt[start];
  return support !== null && (support.end - support.start > 2 || tokens[start - 1]?.text === 'on');
}

function listSubjects(annotation, amount) {
  if (amount.unit === 'age') return [{ name: 'age', kind: 'identifier' }];
  const identifier = findIdentifier(annotation, amount);
  if (identifier) return [identifier];
  const following = findFollowingSubject(annotation, amount);
  if (!following && isOxygenFlow(annotation, amount)) return [{ name: 'oxygen', kind: 'support' }];
  const preceding = listPrecedingSubjects(annotation, amount).filter(
    ({ start }) => !following || start >= annotation.segmentAt[amount.start].start,
  );
  return compact([...preceding, following]).filter(
    (subject) => subject.kind !== 'identifier' && acceptsUnit(subject, amount.unit),
  );
}

// The "A" of "bed 4A".
function getBedLetter({ tokens }, { end }, subjects) {
  const token = tokens[end];
  const isAttached = token?.kind === 'word' && token.startIndex === tokens[end - 1].endIndex;
  return isAttached && subjects[0]?.name === 'bed' ? token.text : null;
}

// "no one", "one more" and "daily weights" state no value.
function isIdiom(annotation, { start, end, value, unit, isFrequencyPhrase }, subjects) {
  if (isFrequencyPhrase) return subjects.length === 0 || isContentWord(annotation, end);
  const isIdentifier = subjects[0]?.kind === 'identifier';
  return Boolean(annotation.tokens[start].isSpoken) && value <= 1 && !unit && !isIdentifier;
}

// An electrolyte is also a drug, but its doses are whole numbers.
function isResult({ value }, [subject]) {
  if (subject?.kind === 'electrolyte') return !Number.isInteger(value);
  return subject?.kind === 'result';
}

function getPrefixText(tokens, start) {
  return tokens
    .slice(Math.max(start - PREFIX_TOKEN_COUNT, 0), start)
    .map(({ text }) => text)
    .join(' ');
}

function buildClaim(annotation, amount) {
  const { tokens, segmentAt, sentenceAt } = annotation;
  const { value, baseValue, unit, per, start, end } = amount;
  const subjects = listSubjects(annotation, amount);
  const letter = getBedLetter(annotation, amount, subjects);
  return {
    type: 'number',
    value,
    baseValue,
    unit,
    per,
    start,
    end: letter ? end + 1 : end,
    letter,
    subjects: subjects.map(({ name }) => name),
    isVolume: subjects.every(({ kind }) => kind === 'volume'),
    isResult: isResult(amount, subjects),
    isCount: !unit && isContentWord(annotation, end),
    isLatest: isStatedAsLatest(annotation, start),
    isInOrder: hasOrderWord(annotation, segmentAt[start], start),
    prefixText: getPrefixText(tokens, start),
    isDecade: tokens[start].isDecade,
    isIdiom: isIdiom(annotation, amount, subjects),
    isNegated: RETRACTION_WORDS.has(tokens[start - 1]?.text),
    isInCorrection: hasNearbyWord(annotation, sentenceAt[start], start, CORRECTION_WORDS),
  };
}

/** Returns a claim for each dose, result, frequency or count whose token `isClaimed` is false for. */
export function findNumberClaims(annotation, isClaimed) {
  const { tokens, subjectAt } = annotation;
  const amounts = scanTokens(tokens, (index) => {
    if (isClaimed[index] || subjectAt[index]) return null;
    const isNumber = tokens[index].kind === 'number';
    return matchFrequency(annotation, index) ?? (isNumber ? readAmount(annotation, index) : null);
  });
  return amounts.map((amount) => buildClaim(annotation, amount));
}

function hasSameAmount(claim, fact) {
  if (claim.isDecade) return Math.floor(fact.value / 10) * 10 === claim.value;
  if (!claim.unit) return claim.value === fact.value;
  if (!fact.unit)
    return claim.baseValue === fact.value || (claim.unit !== 'mg' && claim.value === fact.value);
  const difference = claim.baseValue - fact.baseValue;
  if (claim.unit !== fact.unit || Math.abs(difference) >= 1) return false;
  // A weight converted between pounds and kilograms is rounded.
  const precision = claim.unit === 'kg' && Math.abs(claim.value - fact.value) > 1 ? 0 : 6;
  return round(difference, precision) === 0 && (!claim.per || claim.per === fact.per);
}

function hasSameSubject(claim, fact) {
  const hasSameUnit = claim.unit !== null && claim.unit === fact.unit;
  const sharesTopic = () => claim.getTopics().some((topic) => fact.entry.hasTopic(topic));
  if (claim.subjects.length === 0) {
    const isDistinctive = claim.value > MAX_COUNT || !Number.isInteger(claim.value);
    return hasSameUnit || isDistinctive || sharesTopic();
  }
  if (fact.subjects.length > 0)
    return claim.subjects.some((name) => includesSubject(fact.subjects, name));
  // The 3 of "3 wet diapers, PEWS 2" is not the score.
  if (claim.isResult && fact.isCount && fact.value <= MAX_COUNT) return false;
  return claim.isVolume || claim.subjects.some((name) => fact.entry.hasTopic(name));
}

// "18 units not 28" retracts the 28 of that note and of the notes before it.
function isRetracted(fact, sameValueFacts) {
  return (
    fact.entry.kind === 'note' &&
    sameValueFacts.some(
      (other) =>
        other.isNegated &&
        other.isInCorrection &&
        other.entry.time >= fact.entry.time &&
        hasSameSubject(other, fact),
    )
  );
}

// "lasix 40" in a note has the unit of "Furosemide 40 mg" in the medication list.
function hasOtherUnitElsewhere(claim, numberFacts) {
  return numberFacts.some(
    (fact) =>
      fact.value === claim.value &&
      fact.unit !== null &&
      !hasSameAmount(claim, fact) &&
      claim.subjects.some((name) => includesSubject(fact.subjects, name)),
  );
}

function isSuperseded({ subjects, entry, start }, numberFacts) {
  return numberFacts.some(
    (other) =>
      other.isResult &&
      !other.isInOrder &&
      other.subjects[0] === subjects[0] &&
      other.entry.kind === 'note' &&
      (other.entry.time > entry.time ||
        (other.entry === entry && other.start > start && other.isLatest)),
  );
}

/** Returns the fact with the claim's value, unit and subject, or undefined. */
export function findNumberFact(claim, { facts }) {
  const candidates = facts.number.filter(
    (fact) => hasSameAmount(claim, fact) && (!claim.letter || claim.letter === fact.letter),
  );
  const numberFact = candidates.find((fact) => {
    if (!hasSameSubject(claim, fact)) return false;
    if (!fact.unit && hasOtherUnitElsewhere(claim, facts.number)) return false;
    const isQuotation = claim.citesEntry(fact.entry) && claim.prefixText.endsWith(fact.prefixText);
    if (isQuotation || claim.isNegated || claim.isInCorrection) return true;
    const isOutdated = claim.isLatest && claim.isResult && isSuperseded(fact, facts.number);
    return !isOutdated && !isRetracted(fact, candidates);
  });
  if (numberFact || claim.subjects.length > 0 || claim.value <= MAX_COUNT) return numberFact;

  // A vital whose label is too far away to link: "Tachycardia persisted all night (124)".
  return facts.vital.find(
    ({ values, measure }) =>
      (claim.unit === null || (claim.unit === 'percent' && measure === 'spo2')) &&
      Object.values(values).includes(claim.value),
  );
}
