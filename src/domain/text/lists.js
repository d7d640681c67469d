import { createWordSet } from './vocabulary.js';

/** Subjects and verbs. They mark a statement, as opposed to an item of a list. */
export const STATEMENT_WORDS = createWordSet(`he she they i we pt patient it there is was are were
  has had did having found started began developed became woke c/o complains complained complaining
  endorses admits reports reported states says noted seen present persists persisting continues
  called activated given aware notified paged fell seized seizing collapsed bled fainted lasted
  lasting went got`);

/** Adjectives that usually describe an actual finding: "no BM, heavy bleeding, MD paged". */
export const FINDING_ADJECTIVES = createWordSet(`ongoing worse worsening radiating positive + large
  heavy heavily profuse witnessed unwitnessed`);

export const DISJUNCTIONS = createWordSet('or nor');

const MAX_BARE_ITEM_LENGTH = 3;
// A list item may hold a type or stage ("stage 3 CKD") but no larger number.
const MAX_STAGE_NUMBER = 4;

function isListItem(itemTokens, precedesDisjunction) {
  const isStatementWord = ({ text, value }) =>
    STATEMENT_WORDS.has(text) ||
    (!precedesDisjunction && (FINDING_ADJECTIVES.has(text) || value > MAX_STAGE_NUMBER));
  return itemTokens[0]?.text !== 'on' && !itemTokens.some(isStatementWord);
}

function classifyClause(tokens, clause, nextItem) {
  if (tokens[clause.start].text !== ',') return clause;
  const items = tokens.slice(clause.start + 1, clause.end);
  const disjunctionIndex = items.findIndex(({ text }) => DISJUNCTIONS.has(text));
  const firstItem = disjunctionIndex < 0 ? items : items.slice(0, disjunctionIndex);
  if (!isListItem(firstItem, nextItem?.isDisjunct)) return clause;
  const andIndex = items.findIndex(({ text }) => text === 'and');
  return {
    ...clause,
    isListItem: true,
    isBareItem: (andIndex < 0 ? items.length : andIndex) <= MAX_BARE_ITEM_LENGTH,
    isDisjunct: disjunctionIndex >= 0 || nextItem?.isDisjunct,
    isInSeries: disjunctionIndex >= 0 || andIndex === 0 || nextItem?.isInSeries,
  };
}

/**
 * Returns `clauses` with four flags. `isListItem`: a comma clause that makes no statement.
 * `isBareItem`: a short one. `isDisjunct`: its list ends with "or". `isInSeries`: its list has a
 * conjunction or at least three members.
 */
export function markListItems(tokens, clauses) {
  const items = [];
  for (let index = clauses.length - 1; index >= 0; index -= 1) {
    items.push(classifyClause(tokens, clauses[index], items.at(-1)));
  }
  items.reverse().forEach((item, index) => {
    if (!item.isListItem) return;
    const [previous, next] = [items[index - 1], items[index + 1]];
    const hasListNeighbor = previous?.isBareItem || previous?.isInSeries || next?.isBareItem;
    const isInterior = next?.isBareItem && items[index + 2]?.isListItem;
    item.isInSeries ||= (item.isBareItem && hasListNeighbor) || isInterior;
  });
  return items;
}
