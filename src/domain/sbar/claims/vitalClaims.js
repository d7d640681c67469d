import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';

import { createWordSet } from '../../text/vocabulary.js';
import { getCriticalDirection, getFieldValues, MEASURES } from '../../vitals/measures.js';
import { removeNonReadings } from '../../vitals/parser/exclusions.js';
import { linkQuantities } from '../../vitals/parser/linkQuantities.js';
import { joinSplitValues } from '../../vitals/parser/rejections.js';
import { addSurroundings } from '../../vitals/parser/surroundings.js';
import {
  buildBoundReadings,
  isCompatible,
  isPlausibleQuantity,
  MEASURES_BY_UNIT,
} from '../../vitals/parser/values.js';
import { hasNearbyWord, isContentWord, listNearbyIndices } from './annotateText.js';

const SELF_EVIDENT_UNITS = createWordSet('pair score celsius');
const ORDER_WORDS =
  createWordSet(`if unless should call notify page escalate report hold keep maintain
  titrate goal goals target aim parameter parameters threshold`);
const LATEST_WORDS = createWordSet('now currently current latest last recent');
// The words that may stand between one of LATEST_WORDS and the values that it describes.
const LIST_WORDS =
  createWordSet(`is are was were at of and with a the his her on to vitals vital signs
  set obs reading recorded score down up back hip`);

// Prose puts more words between a label and its values than the parser accepts in a note.
function inferMeasure(annotation, quantity) {
  const { labelAt, subjectAt, sentenceAt, segmentAt } = annotation;
  const { unit, start, end } = quantity;
  if (SELF_EVIDENT_UNITS.has(unit)) return MEASURES_BY_UNIT[unit][0];
  if (unit === 'other' || isContentWord(annotation, end)) return null;
  const indices = listNearbyIndices({ ...sentenceAt[start], end: start }, start);
  const labelIndex = indices.findLast((index) => labelAt[index] || subjectAt[index]);
  const label = labelAt[labelIndex];
  if (!label || label.isWeak || !(label.measure in MEASURES)) return null;
  const segmentStart = segmentAt[start].start;
  const hasOwnTopic =
    labelIndex < segmentStart &&
    indices.some((index) => index >= segmentStart && isContentWord(annotation, index));
  return !hasOwnTopic && isCompatible(label.measure, quantity) ? label.measure : null;
}

function listLinks(annotation) {
  const links = joinSplitValues(annotation, linkQuantities(annotation));
  const linkedIndices = new Set(
    links.flatMap(({ quantity }) => range(quantity.start, quantity.end)),
  );
  const inferredLinks = annotation.quantities.flatMap((quantity) => {
    const { start, end } = quantity;
    const measure = linkedIndices.has(start) ? null : inferMeasure(annotation, quantity);
    return measure && isPlausibleQuantity(measure, quantity)
      ? { measure, quantity, start, end }
      : [];
  });
  const readings = removeNonReadings(annotation, addSurroundings(annotation, links));
  const readingStarts = new Set(readings.map(({ quantity }) => quantity.start));
  const parsedLinks = links.map((link) => ({
    ...link,
    isReading: readingStarts.has(link.quantity.start),
  }));
  return sortBy([...parsedLinks, ...inferredLinks], 'quantity.start');
}

// "now 94/56" and "Latest vitals: BP 94/56, HR 112", but not the second value of "now 112, was 124".
function isStatedAsLatest(
  { tokens, labelAt, isQualifier, sentenceAt },
  { measure, quantity },
  measureAt,
) {
  const { start } = quantity;
  const index = listNearbyIndices({ ...sentenceAt[start], end: start }, start).findLast(
    (candidate) => {
      if (measureAt[candidate]) return measureAt[candidate] === measure;
      const { kind, text } = tokens[candidate];
      return (
        kind === 'word' && !labelAt[candidate] && !isQualifier[candidate] && !LIST_WORDS.has(text)
      );
    },
  );
  return LATEST_WORDS.has(tokens[index]?.text) && !measureAt[index - 1];
}

function getValues(measure, numbers, denominators) {
  const [reading] = buildBoundReadings(measure, { numbers, denominators });
  return { values: getFieldValues(reading), enteredTempF: reading.enteredTempF };
}

// The bounds of a range come from different readings, so each is a claim.
function splitQuantity({ tokens }, { measure, quantity }) {
  const { numbers, denominators, start, end } = quantity;
  if (numbers.length === 1 && (denominators?.length ?? 1) === 1) {
    return [{ ...getValues(measure, numbers, denominators), start, end }];
  }
  const bounds = [
    ...numbers.map((number) => [number, getValues(measure, [number])]),
    ...(denominators ?? []).map((number) => [number, { values: { diastolic: number } }]),
  ];
  let index = start - 1;
  return bounds.map(([number, values], boundIndex) => {
    index = range(index + 1, end).find((candidate) => tokens[candidate].value === number) ?? start;
    return { ...values, start: index, end: boundIndex === bounds.length - 1 ? end : index + 1 };
  });
}

/** Returns a claim for each vital sign. `values` is keyed by VitalEntry field name. */
export function findVitalClaims(annotation) {
  const { tokens, sentenceAt } = annotation;
  const links = listLinks(annotation);
  const measureAt = Array(tokens.length).fill(null);
  for (const { measure, quantity } of links) measureAt.fill(measure, quantity.start, quantity.end);

  return links.flatMap((link) => {
    const { start } = link.quantity;
    const sentence = sentenceAt[start];
    const followsOrder = hasNearbyWord(annotation, { ...sentence, end: start }, start, ORDER_WORDS);
    return splitQuantity(annotation, link).map((part) => ({
      ...part,
      type: 'vital',
      measure: link.measure,
      isDecade: tokens[part.start].isDecade,
      isReading: link.isReading,
      isThreshold: followsOrder && !link.isReading,
      isInOrder: hasNearbyWord(annotation, sentence, start, ORDER_WORDS),
      isLatest: isStatedAsLatest(annotation, link, measureAt),
    }));
  });
}

function hasSameValues({ values, isDecade, enteredTempF }, fact) {
  if (enteredTempF && fact.enteredTempF) return enteredTempF === fact.enteredTempF;
  return Object.entries(values).every(([fieldName, value]) => {
    const factValue = fact.values[fieldName];
    return value === null || value === (isDecade ? Math.floor(factValue / 10) * 10 : factValue);
  });
}

// A call parameter is not a reading, and a reading is not a call parameter.
function hasSameRole(claim, fact) {
  return fact.isThreshold ? claim.isInOrder : !(claim.isThreshold && fact.isReading);
}

/** Returns the fact with the claim's measure and values, or undefined. */
export function findVitalFact(claim, { facts, getLatestReadings }) {
  const latestReading = claim.isLatest && getLatestReadings()[claim.measure];
  const isOutdated =
    latestReading && !hasSameValues(claim, { values: getFieldValues(latestReading) });
  return facts.vital.find(
    (fact) =>
      fact.measure === claim.measure &&
      hasSameValues(claim, fact) &&
      hasSameRole(claim, fact) &&
      (!isOutdated || claim.citesEntry(fact.entry)),
  );
}

export function isCriticalClaim({ type, values, isThreshold }) {
  return (
    type === 'vital' &&
    !isThreshold &&
    Object.entries(values).some(([name, value]) => getCriticalDirection(name, value) !== null)
  );
}
