import takeRightWhile from 'lodash/takeRightWhile.js';

import { BIRTH_ORDER, PARENT, RELATIVE } from './patternSources.js';
import { readFollowingContext } from './readFollowingContext.js';
import { dropSurnamePrefixes, readNameWords } from './readNameWords.js';
import { readPrecedingContext } from './readPrecedingContext.js';
import { canBeInName } from './readWord.js';

const { raw } = String;

const MAX_NAME_LENGTH = 60;
const MAX_CONTEXT_LENGTH = 60;

const OWNER = raw`(?:his|her|their|(?:the\s)?(?:pt|patient)['’]?s|the)\s(?:${BIRTH_ORDER}\s)?`;
// "niece", "Mrs"
const ROLE = raw`(?:${RELATIVE}|mrs?|miss)(?![\w'’])`;
// The text between a name and its role.
const LINK = raw`\s?[(–—-]\s?|,\s|\sis\s|['’]s\s|\s(?=${OWNER})`;
// A redacted identifier: " DOB [birth date]", " on [phone]".
const IDENTIFIER = raw`[ ,(:-]{1,3}(?:(?:d\.?o\.?b|mrn|nhs|born)\b[^[\n]{1,12}\[|(?:(?:on|at)\s)?\[phone)`;

const CUE_PATTERN = new RegExp(
  `(?<link>${LINK})(?<owner>${OWNER})?(?<role>${ROLE})|(?<identifier>${IDENTIFIER})`,
  'gi',
);
const WORD_PATTERN = /(?<![\p{L}\p{M}\d'’[/-])\p{L}[\p{L}\p{M}'’-]*/gu;
// A family history puts a diagnosis before these: "Sjogrens (mother)".
const PARENT_PATTERN = new RegExp(PARENT, 'i');

// ")", "/POA)", ", [phone]"
const BRACKET_END_PATTERN = /^(?:(?:\/|, | and )[\w ]{2,20})?\)|^,? \[/;

/**
 * Returns whether the role can only describe the words before it: "Priyanka (niece)" and
 * "Priyanka, his niece,", but not "Brilinta (niece has it)" or "Brilinta, his niece says".
 */
function isApposition({ link, owner }, followingText) {
  if (!link?.trim()) return false;
  if (link.includes('(')) return BRACKET_END_PATTERN.test(followingText);
  const endsClause = /^ ?(?:$|[\n.,;[–—-])/.test(followingText);
  if (link.includes(',')) return Boolean(owner) && endsClause;
  return endsClause || !/[–—-]/.test(link);
}

function isName(nameWords, cue) {
  const [word] = dropSurnamePrefixes(nameWords, cue);
  if (word.isListedWord || word.isInitial || cue.followsClinicianTitle) return false;
  if (word.isListedName) return true;
  if (cue.followsClinicalWord || cue.isInFamilyHistory) return false;
  const isFullName = nameWords.length > 1;
  // The first word of a clause is capitalized whether or not it is a name.
  const hasNameCase = word.isCapitalized && !cue.startsClause;
  if (word.isHomographSurname && !isFullName) return false;
  if (word.kind === 'probableWord' && !hasNameCase) return cue.isApposition && cue.hasPersonContext;
  if (cue.followsContactVerb || (isFullName && word.isCapitalized)) return true;
  if (cue.isApposition) return cue.hasPersonContext || !PARENT_PATTERN.test(cue.role);
  if (cue.identifier) return isFullName;
  // The commas around a role come in pairs: "Tinnitus, his wife called" is two clauses.
  return cue.startsClause && cue.hasPersonContext && cue.endsClause === nameWords.at(-1).endsClause;
}

function readCue(text, match) {
  const endIndex = match.index + match[0].length;
  const followingText = text.slice(endIndex, endIndex + MAX_CONTEXT_LENGTH);
  const { hasPersonContext, endsClause } = readFollowingContext(followingText);
  return {
    ...match.groups,
    hasPersonContext,
    endsClause,
    isApposition: isApposition(match.groups, followingText),
    isField: Boolean(match.groups.identifier),
  };
}

/** Returns the span of the longest name that ends at `endIndex`, or null. */
function findNameBefore(text, endIndex, trailingCue) {
  const windowIndex = Math.max(0, endIndex - MAX_NAME_LENGTH);
  const wordMatches = [...text.slice(windowIndex, endIndex).matchAll(WORD_PATTERN)];
  for (const { index } of takeRightWhile(wordMatches, ([word]) => canBeInName(word))) {
    // The window can start inside a word.
    if (index === 0 && windowIndex > 0) continue;
    const startIndex = windowIndex + index;
    const cue = { ...trailingCue, ...readPrecedingContext(text, startIndex) };
    const words = readNameWords(text, startIndex, cue);
    if (words.at(-1)?.endIndex === endIndex && isName(words, cue)) return { startIndex, endIndex };
  }
  return null;
}

/** Returns `{ startIndex, endIndex }` for each name before a relative, title or identifier. */
export function findNamesBeforeCues(text) {
  const spans = [];
  for (let match; (match = CUE_PATTERN.exec(text));) {
    const span = findNameBefore(text, match.index, readCue(text, match));
    if (span) spans.push(span);
  }
  return spans;
}
