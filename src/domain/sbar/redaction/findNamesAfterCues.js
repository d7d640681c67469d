import { isNameAfterCue } from './isNameAfterCue.js';
import { joinAlternatives, PARENT, RELATIVE } from './patternSources.js';
import { readNameWords } from './readNameWords.js';
import { readPrecedingContext } from './readPrecedingContext.js';

const { raw } = String;

const PATIENT = joinAlternatives(raw`patient pt client baby(?:\s(?:boy|girl))? infant`);
const NAME_OWNER = joinAlternatives(`(?:${PATIENT}|${RELATIVE})(?:['’]?s)? his her their my first
  middle last full given preferred maiden married legal family contact`);
// Surgeons in the UK and Australia are titled Mr, Mrs, Ms or Miss.
const SURGEON_CUE = joinAlternatives(raw`surgeon consultant registrar (?:seen|reviewed)\sby
  (?<!(?:pillow|pad|sheet|sling|pan|placed)s?\s)under`);
// "miss" is no title in "did not miss" and "near miss".
const AUXILIARY = raw`(?:not|n['’]?t|\b(?:(?<!(?:spoke|talked)\s)to|never|near|may|might|will|did|could|would|they|you))`;
const TITLE_WORD =
  joinAlternatives(raw`(?:mrs|m[rsx])(?!\scontin\b)\.? mister missus miss(?<!${AUXILIARY}[\s-]miss)
  sir dame madame? master se[nñ]ora?`);
const TITLE = raw`${TITLE_WORD}(?<!\b${SURGEON_CUE}\s\S+)`;
const NAME_LABEL = joinAlternatives(raw`
  (?:name(?<=\b${NAME_OWNER}\s+name)|surname|forename|nickname)(?:\s(?:is|was|as)|['’]s)?
  name(?<!\w\sname)(?:\sis|(?=\s?[:=-])) by\sthe\sname(?:\sof)? n[eé]e
  (?:prefers|likes)\s(?:to\sbe|being)\s(?:called|addressed\sas|known\sas)
  (?:calls|introduced)\s(?:him|her)self(?:\sas)?`);
// Each also precedes other words: "goes by ambulance", "call her back".
const NAMING_PHRASE =
  joinAlternatives(raw`(?:goes|(?:likes|prefers)\sto\sgo)\sby(?!\sthe\sname) known\sas aka(?<!\b(?:[lr]|left|right)\saka)
  answers\sto calls?\s(?:him|her|me) s?he\sis\scalled named ${PATIENT}\sidentified\sas`);
// "son is", "a son called"
const PERSON = raw`${RELATIVE}(?:\s(?:is|are)(?:\scalled)?|\scalled(?<=\b(?:a|one)\s\S+\scalled))?`;
// Punctuation, spaces, or nothing after a period ("Mr.Lee").
const GAP = raw`[^\S\n]{0,3}[:,()=–—-][^\S\n]{0,3}["“'‘]?|[^\S\n]{1,4}["“'‘]?|(?<=\.)`;

const CUE_PATTERN = new RegExp(
  raw`\b(?:(?<title>${TITLE})|(?<label>${NAME_LABEL})|(?<namingPhrase>${NAMING_PHRASE})|(?<relative>${PERSON})|${PATIENT}(?:\sis)?)(?<gap>${GAP})`,
  'gi',
);
// These often precede a diagnosis or another noun: "mother Sjogrens", "carer strain".
const NOUN_MODIFIER_PATTERN = new RegExp(`${PARENT}|child|kid|twin|care|visitor|relative`, 'i');
const PLURAL_PATTERN = /(?:[^i]s|children|are)$/i;
const LIST_SEPARATOR_PATTERN = /^(?:,? (?:and|&) |, ?|\/)/i;
const MAX_LIST_NAME_COUNT = 10;

function readCue(text, match) {
  const { index, groups } = match;
  const { label = '', relative = '', gap } = groups;
  const context = readPrecedingContext(text, index);
  return {
    ...groups,
    ...context,
    isField: /name/i.test(label) || (context.startsClause && /[:=-]/.test(gap)),
    canModifyNoun: NOUN_MODIFIER_PATTERN.test(relative),
    hasCopula: /\s(?:is|are)$/i.test(relative),
    isUpperCase: match[0] === match[0].toUpperCase(),
    isPlural: PLURAL_PATTERN.test(relative),
  };
}

// A plural cue introduces a list: "sons Tadeusz, Zbigniew and Kacper".
function findNamesAfterCue(text, cueEndIndex, cue) {
  const spans = [];
  let startIndex = cueEndIndex;
  while (spans.length < (cue.isPlural ? MAX_LIST_NAME_COUNT : 1)) {
    const words = readNameWords(text, startIndex, cue);
    if (!isNameAfterCue(words, cue)) break;
    const { endIndex } = words.at(-1);
    spans.push({ startIndex, endIndex });
    const separatorMatch = LIST_SEPARATOR_PATTERN.exec(text.slice(endIndex));
    if (!separatorMatch) break;
    startIndex = endIndex + separatorMatch[0].length;
  }
  return spans;
}

/** Returns `{ startIndex, endIndex }` for each name after a title, label, relative or patient. */
export function findNamesAfterCues(text) {
  const spans = [];
  // `matchAll` would copy the pattern on each call.
  for (let match; (match = CUE_PATTERN.exec(text));) {
    spans.push(...findNamesAfterCue(text, CUE_PATTERN.lastIndex, readCue(text, match)));
  }
  return spans;
}
