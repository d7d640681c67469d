import { parseText } from '../../text/parseText.js';
import { indexSpans } from '../../text/spans.js';
import { normalizeChangeSymbols } from './changes.js';
import { findLabels } from './labels.js';
import { findOxygenSupports } from './oxygenSupport.js';
import { findQuantities } from './quantities.js';

/**
 * Returns the annotation of `text`: its tokens, contexts, labels, quantities and clock times.
 * `labelAt`, `timeAt` and `supportAt` map a token index to the label, clock time or oxygen support
 * that covers it. `isQualifier[index]` is true for the last two.
 */
export function annotateNote(text) {
  const { tokens, getClockTimes, getContexts } = parseText(text);
  const allLabels = findLabels(tokens);
  const labelAt = indexSpans(tokens, allLabels);
  const clockTimes = getClockTimes();
  const timeAt = indexSpans(tokens, clockTimes);
  const supportAt = indexSpans(tokens, findOxygenSupports(tokens));
  const isQualifier = tokens.map((_, index) => Boolean(timeAt[index] ?? supportAt[index]));
  const isReserved = isQualifier.map((isSet, index) => isSet || labelAt[index] !== null);
  const quantities = findQuantities(tokens, isReserved);
  return {
    text,
    tokens: normalizeChangeSymbols(tokens, quantities),
    getContexts,
    clockTimes,
    labelAt,
    timeAt,
    supportAt,
    isQualifier,
    labels: allLabels.filter(({ start }) => !isQualifier[start]),
    quantities,
  };
}
