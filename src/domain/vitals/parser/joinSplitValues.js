import { isConnector } from './connectors.js';

/**
 * Joins a value that dictation split in two. "thirty eight five" and "38. 5" are 38.5. "BP 120 80"
 * and "HR 1 20" are marked `isAmbiguous`, since storing the first number alone would be wrong.
 */
export function joinSplitValues({ tokens, quantities, labels }, links) {
  if (links.length === 0 || quantities.length < 2) return links;
  const quantitiesByStart = new Map(quantities.map((quantity) => [quantity.start, quantity]));
  const labelStarts = new Set(labels.map(({ start }) => start));
  return links.map((link, index) => {
    const { measure, quantity } = link;
    if (quantity.unit || quantity.isRange || !Number.isInteger(quantity.numbers[0])) return link;
    const hasDecimalSeparator =
      measure === 'tempC' && ['.', ','].includes(tokens[quantity.end]?.text);
    const rest = quantitiesByStart.get(quantity.end + (hasDecimalSeparator ? 1 : 0));
    if (!rest || rest.unit === 'other' || rest === links[index + 1]?.quantity) return link;
    const next = tokens[rest.end];
    const isCount =
      !rest.unit && next?.kind === 'word' && !isConnector(next) && !labelStarts.has(rest.end);
    if (isCount) return link;

    const isTenths =
      measure === 'tempC' && /^\d$/.test(tokens[rest.start].text) && !rest.denominators;
    const isAttached = tokens[rest.start].startIndex === tokens[quantity.end].endIndex;
    if (hasDecimalSeparator && !isTenths && !isAttached) return link;
    const joined = isTenths
      ? { numbers: [quantity.numbers[0] + rest.numbers[0] / 10] }
      : { isAmbiguous: true };
    return { ...link, end: rest.end, quantity: { ...quantity, ...joined, end: rest.end } };
  });
}
