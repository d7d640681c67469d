import findIndex from 'lodash/findIndex.js';

import { indexSpans } from '../../text/spans.js';
import { createWordSet } from '../../text/vocabulary.js';
import { getCriticalDirection, getFieldValues, MEASURES } from '../../vitals/measures.js';
import { joinSplitValues } from '../../vitals/parser/joinSplitValues.js';
import { linkQuantities } from '../../vitals/parser/linkQuantities.js';
import { findComparator } from '../../vitals/parser/rejections.js';
import { removeNonReadings } from '../../vitals/parser/removeNonReadings.js';
import { addSurroundings } from '../../vitals/parser/surroundings.js';
import {
  buildBoundReadings,
  isCompatible,
  isPlausibleQuantity,
  MEASURES_BY_UNIT,
} from '../../vitals/parser/values.js';
import { convertFahrenheitToCelsius } from '../../vitals/temperature.js';
import { isStatedAsLatest } from './isStatedAsLatest.js';
import { hasOrderWord, isContentWord, listNearbyIndices } from './tokenQueries.js';

const UNAMBIGUOUS_UNITS = createWordSet('pair score celsius');

// Prose puts more words between a label and its values than the parser accepts in a note.
function inferMeasure(annotation, quantity) {
  const { labelAt, subjectAt, sentenceAt, segmentAt } = annotation;
  const { unit, start, end } = quantity;
  if (UNAMBIGUOUS_UNITS.has(unit)) return MEASURES_BY_UNIT[unit][0];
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
  const linkedQuantityAt = indexSpans(
    annotation.tokens,
    links.map(({ quantity }) => quantity),
  );
  const inferredLinks = annotation.quantities
    .filter(({ start }) => !linkedQuantityAt[start])
    .map((quantity) => ({
      measure: inferMeasure(annotation, quantity),
      quantity,
      isReading: false,
    }))
    .filter(({ measure, quantity }) => measure && isPlausibleQuantity(measure, quantity));
  const readings = removeNonReadings(annotation, addSurroundings(annotation, links));
  const readingStarts = new Set(readings.map(({ quantity }) => quantity.start));
  const parsedLinks = links.map(({ measure, quantity }) => ({
    measure,
    quantity,
    isReading: readingStarts.has(quantity.start),
  }));
  return [...parsedLinks, ...inferredLinks].sort(
    (first, second) => first.quantity.start - second.quantity.start,
  );
}

function getValues({ measure, quantity: { unit } }, numbers, denominators) {
  const [number] = numbers;
  // The written unit decides, so that "39.3 °F" does not match 39.3 °C.
  if (unit === 'celsius') return { values: { tempC: number } };
  if (unit === 'fahrenheit') {
    return { values: { tempC: convertFahrenheitToCelsius(number) }, enteredTempF: number };
  }
  const [reading] = buildBoundReadings(measure, { numbers, denominators });
  return { values: getFieldValues(reading), enteredTempF: reading.enteredTempF };
}

// The bounds of a range come from different readings, so each is a claim.
function splitQuantity({ tokens }, link) {
  const { numbers, denominators, pairs, start, end } = link.quantity;
  if (pairs) return pairs.flatMap((quantity) => splitQuantity({ tokens }, { ...link, quantity }));
  if (numbers.length === 1 && (denominators?.length ?? 1) === 1) {
    return [{ start, end, ...getValues(link, numbers, denominators) }];
  }
  const bounds = [
    ...numbers.map((number) => getValues(link, [number])),
    ...(denominators ?? []).map((diastolic) => ({ values: { diastolic } })),
  ];
  const starts = [start];
  for (const number of [...numbers, ...(denominators ?? [])].slice(1)) {
    starts.push(findIndex(tokens, { value: number }, starts.at(-1) + 1));
  }
  // One separator token precedes each later bound.
  const ends = [...starts.slice(1).map((index) => index - 1), end];
  return bounds.map((bound, index) => ({ start: starts[index], end: ends[index], ...bound }));
}

/** Returns a claim for each vital sign. `values` is keyed by VitalEntry field name. */
export function findVitalClaims(annotation) {
  const { tokens, quantities, sentenceAt } = annotation;
  if (quantities.length === 0) return [];
  const links = listLinks(annotation);
  const measureAt = tokens.map(() => null);
  for (const { measure, quantity } of links) measureAt.fill(measure, quantity.start, quantity.end);

  return links.flatMap((link) => {
    const { start } = link.quantity;
    const sentence = sentenceAt[start];
    const followsOrder = hasOrderWord(annotation, { ...sentence, end: start }, start);
    return splitQuantity(annotation, link).map((part) => ({
      type: 'vital',
      measure: link.measure,
      values: part.values,
      enteredTempF: part.enteredTempF,
      start: part.start,
      end: part.end,
      isDecade: tokens[part.start].isDecade,
      isReading: link.isReading,
      isThreshold: followsOrder && !link.isReading,
      isInOrder: hasOrderWord(annotation, sentence, start),
      hasComparator: Boolean(findComparator(annotation, link.quantity)),
      isLatest: isStatedAsLatest(annotation, start, measureAt),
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
  if (fact.isThreshold) return claim.isInOrder || claim.hasComparator;
  return !(claim.isThreshold && fact.isReading);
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
