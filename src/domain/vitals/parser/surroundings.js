import { getTokensBefore, getTokensFrom } from '../../text/clauses.js';

const MAX_PREFIX_LENGTH = 10;
const MAX_SUFFIX_LENGTH = 8;
const MAX_SEPARATION_LENGTH = 30;

/**
 * Adds the tokens around each link, never past a neighbouring link: `prefix` and `suffix` within
 * its clause, `infix` from its start to its value, and `separation` since the previous link (null
 * when there is none nearby).
 */
export function addSurroundings({ tokens }, links) {
  return links.map((link, index) => {
    const previousEnd = links[index - 1]?.end ?? 0;
    const nextStart = links[index + 1]?.start ?? tokens.length;
    const distance = link.start - previousEnd;
    const hasNeighbor = index > 0 && distance <= MAX_SEPARATION_LENGTH;
    return {
      ...link,
      prefix: getTokensBefore(tokens, link.start, Math.min(distance, MAX_PREFIX_LENGTH)),
      infix: tokens.slice(link.start, link.quantity.start),
      suffix: getTokensFrom(tokens, link.end, Math.min(nextStart - link.end, MAX_SUFFIX_LENGTH)),
      separation: hasNeighbor ? tokens.slice(previousEnd, link.start) : null,
    };
  });
}
