import { getTokensBefore, getTokensFrom } from '../../text/clauses.js';
import { createWordSet, hasWord } from '../../text/vocabulary.js';

const MAX_PREFIX_LENGTH = 10;
const MAX_SUFFIX_LENGTH = 8;
const MAX_SEPARATION_LENGTH = 30;

const STATEMENT_VERBS = createWordSet('is are remains');
const PHRASE_OPENERS = createWordSet('if when unless the his her their goal target baseline usual');

// A reading with its own verb starts a new statement after "and" or a pause:
// "surgery was yesterday and her pain is 6".
function trimToStatement(tokens, { start }, prefix) {
  const isStatementStart = (index) =>
    tokens[index - 1].text === 'and' ||
    (tokens[index].followsPause && !PHRASE_OPENERS.has(tokens[index - 1].text));
  let length = 0;
  while (length < prefix.length && !isStatementStart(start - length)) length += 1;
  return prefix.slice(prefix.length - length);
}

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
    const prefix = getTokensBefore(tokens, link.start, Math.min(distance, MAX_PREFIX_LENGTH));
    const infix = tokens.slice(link.start, link.quantity.start);
    return {
      prefix: hasWord(infix, STATEMENT_VERBS) ? trimToStatement(tokens, link, prefix) : prefix,
      infix,
      suffix: getTokensFrom(tokens, link.end, Math.min(nextStart - link.end, MAX_SUFFIX_LENGTH)),
      separation: hasNeighbor ? tokens.slice(previousEnd, link.start) : null,
      ...link,
    };
  });
}
