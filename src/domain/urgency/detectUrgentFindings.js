import { listEventMentions } from './listEventMentions.js';

/**
 * Returns `{ reason, startIndex, endIndex }` for each affirmed urgent event in `text`, in text
 * order. `reason` is display text. Vital sign values are not considered.
 */
export function detectUrgentFindings(text) {
  return listEventMentions(text)
    .filter(({ isAffirmed }) => isAffirmed)
    .map(({ reason, startIndex, endIndex }) => ({ reason, startIndex, endIndex }));
}
