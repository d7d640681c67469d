import { createWordSet } from '../../text/vocabulary.js';
import { listNearbyIndices } from './tokenQueries.js';

const LATEST_WORDS = createWordSet('now currently current latest last recent recently');
// The words that may stand between one of LATEST_WORDS and the values that it describes.
const LIST_WORDS = createWordSet(`is are was were at of and with a the his her on to vitals vital
  signs set obs reading recorded score level blood down up back`);

/**
 * Returns whether the value at token index `start` is presented as the latest: "now 94/56" and
 * "Latest vitals: BP 94/56, HR 112", but not the second value of "now 112, was 124". `measureAt`
 * maps a token index to the measure whose value covers it.
 */
export function isStatedAsLatest(annotation, start, measureAt = []) {
  const { tokens, labelAt, subjectAt, isQualifier, sentenceAt } = annotation;
  const precedingIndices = listNearbyIndices({ ...sentenceAt[start], end: start }, start);
  const cueIndex = precedingIndices.findLast((index) => {
    if (measureAt[index]) return measureAt[index] === measureAt[start];
    if (labelAt[index] || subjectAt[index] || isQualifier[index]) return false;
    return tokens[index].kind !== 'symbol' && !LIST_WORDS.has(tokens[index].text);
  });
  // In "BP 94/56 now, HR was 124" the cue describes the value before it.
  return LATEST_WORDS.has(tokens[cueIndex]?.text) && !measureAt[cueIndex - 1];
}
