import isEqual from 'lodash/isEqual.js';

import { isClauseSeparator } from '../../text/clauses.js';
import { createWordSet, hasWord } from '../../text/vocabulary.js';
import { CORRECTION_WORDS, isConnector, REPEAT_WORDS, SEQUENCE_WORDS } from './connectors.js';
import { buildBoundReadings } from './values.js';

const TIME_SHIFT_WORDS = createWordSet('now then later was from after');
const EXPLICIT_CORRECTIONS = createWordSet('sorry correction scratch oops meant typo');

function getValue({ measure, quantity }) {
  return buildBoundReadings(measure, quantity)[0].value;
}

function hasCorrectionCue(gap) {
  if (hasWord(gap, REPEAT_WORDS)) return false;
  if (hasWord(gap, EXPLICIT_CORRECTIONS)) return true;
  const isOnlyCue = gap.every((token) => isConnector(token) || isClauseSeparator(token));
  return isOnlyCue && hasWord(gap, CORRECTION_WORDS) && !hasWord(gap, TIME_SHIFT_WORDS);
}

function isReplacedBy(link, nextLink) {
  if (!link || !nextLink?.separation) return false;
  const gap = [...nextLink.separation, ...nextLink.infix.filter(isConnector)];
  // "pulse 96, sorry, sats 96" corrects the label.
  if (link.measure !== nextLink.measure) {
    return hasCorrectionCue(gap) && isEqual(link.quantity.numbers, nextLink.quantity.numbers);
  }
  if (hasCorrectionCue(gap)) return true;
  // "38.5 (101.3 F)" states one reading twice.
  const isNewMeasurement =
    hasWord(gap, REPEAT_WORDS) ||
    hasWord(gap, SEQUENCE_WORDS) ||
    gap.some(({ kind }) => kind === 'number');
  return !isNewMeasurement && isEqual(getValue(link), getValue(nextLink));
}

/** Removes each value that is corrected ("76, sorry, 96"), restated or denied ("not 76"). */
export function applyCorrections({ tokens }, links) {
  return links
    .map((link, index) => {
      const { quantity } = link;
      if (isReplacedBy(link, links[index + 1]) || tokens[quantity.start - 1]?.text === 'not')
        return null;
      const replacedLink = links[index - 1];
      if (!isReplacedBy(replacedLink, link)) return link;
      // "150 over 80, sorry, 90" does not say which half it corrects.
      const isAmbiguous =
        quantity.isAmbiguous ||
        Boolean(replacedLink.quantity.denominators && !quantity.denominators);
      const { start, prefix, infix, separation } = link.hasLabel ? link : replacedLink;
      return { ...link, start, prefix, infix, separation, quantity: { ...quantity, isAmbiguous } };
    })
    .filter(Boolean);
}
