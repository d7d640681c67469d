import { getGap, MAX_GAP_LENGTH } from './gaps.js';
import { OTHER_QUANTITY } from './labels.js';
import {
  linkAdjacentLabel,
  linkDistantLabel,
  linkFollowingLabel,
  linkMergedValue,
  linkPreviousMeasure,
} from './linkRules.js';
import { linkOxygenSupport, linkUnit } from './linkUnit.js';

// The rules run from the strongest evidence to the weakest, and return `{ measure, label }` or null.
// `position.openLabel` is the nearest earlier label that has no value yet. `position.gap` holds
// the tokens since that label, or else since the previous link.
function linkQuantity(annotation, position) {
  if (position.quantity.unit === 'other') return linkMergedValue(annotation, position);
  return (
    linkOxygenSupport(annotation, position) ??
    linkAdjacentLabel(annotation, position) ??
    linkFollowingLabel(annotation, position) ??
    linkDistantLabel(annotation, position) ??
    linkPreviousMeasure(annotation, position) ??
    linkUnit(annotation, position)
  );
}

/**
 * Assigns quantities to measures. Returns `{ measure, quantity, hasLabel, start, end }` in text
 * order, where the token span covers the label and the value.
 */
export function linkQuantities(annotation) {
  const { labels, quantities } = annotation;
  const links = [];
  let labelIndex = 0;
  quantities.forEach((quantity, index) => {
    while (labels[labelIndex]?.start < quantity.start) labelIndex += 1;

    const previousLink = links.at(-1);
    const lastLabel = labels[labelIndex - 1];
    const isOpen =
      lastLabel?.start >= (previousLink?.end ?? 0) &&
      quantity.start - lastLabel.end <= MAX_GAP_LENGTH;
    const openLabel = isOpen ? lastLabel : null;
    const match = linkQuantity(annotation, {
      quantity,
      previousLink,
      openLabel,
      gap: getGap(annotation, openLabel?.end ?? previousLink?.end ?? 0, quantity.start),
      nextLabel: labels[labelIndex]?.start >= quantity.end ? labels[labelIndex] : null,
      nextQuantity: quantities[index + 1],
    });
    if (!match) return;
    const { start, end } = match.label ?? quantity;
    links.push({
      measure: match.measure,
      quantity,
      hasLabel: Boolean(match.label),
      start: Math.min(start, quantity.start),
      end: Math.max(end, quantity.end),
    });
  });
  return links.filter(({ measure }) => measure !== OTHER_QUANTITY);
}
