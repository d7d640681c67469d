import range from 'lodash/range.js';

import { matchQuantityUnit } from '../../text/units.js';
import { createWordSet, hasWord } from '../../text/vocabulary.js';
import { isConnector } from '../../vitals/parser/connectors.js';

const CHARTING_WORDS = createWordSet(`given gave give received administered dose doses due next
  scheduled started yesterday tomorrow since until iv po sq sc im subcut subcutaneous subcutaneously
  prn needed every q x urgent but will should peak peaked lowest highest nadir most recent recently`);
const ORDER_WORDS = createWordSet(`if unless should call notify page escalate report hold keep
  maintain titrate goal goals target aim parameter parameters threshold`);
// Bounds the work for each claim in dictation that has no punctuation.
const MAX_CONTEXT_LENGTH = 30;

function getNearbyBounds({ start, end }, index) {
  return [Math.max(start, index - MAX_CONTEXT_LENGTH), Math.min(end, index + MAX_CONTEXT_LENGTH)];
}

/** Returns the token indices of `span` that are near `index`. */
export function listNearbyIndices(span, index) {
  return range(...getNearbyBounds(span, index), 1);
}

export function hasNearbyWord({ tokens }, span, index, words) {
  return hasWord(tokens.slice(...getNearbyBounds(span, index)), words);
}

/** Returns whether `span` gives a goal, a condition or a call parameter near `index`. */
export function hasOrderWord(annotation, span, index) {
  return hasNearbyWord(annotation, span, index, ORDER_WORDS);
}

/** Returns whether the token is a word other than a connector, a unit or a vital's label. */
export function isContentWord({ tokens, labelAt, subjectAt, isQualifier }, index) {
  const token = tokens[index];
  if (token?.kind !== 'word' || isConnector(token) || CHARTING_WORDS.has(token.text)) return false;
  if (subjectAt[index]) return true;
  const isUnit = ['amount', 'duration'].includes(matchQuantityUnit(tokens, index)?.tag);
  const isAnnotated = labelAt[index] || isQualifier[index] || isUnit;
  return token.text.length > 1 && !isAnnotated;
}
