import {
  DATE,
  joinAlternatives,
  joinSources,
  NUMBER_END,
  RELATIVE,
  repeatSpokenDigit,
} from './patternSources.js';

const { raw } = String;

const FILLER = joinAlternatives('is was as on the number num no reads confirmed verified stated');
// The text between a cue and its value: " number is " in "hospital number is 1234567".
const CUE_GAP = raw`(?:[\s:#=.(-]{1,4}${FILLER}\b){0,4}[\s:#=.,(-]{0,6}`;

const BIRTH_CUE = joinAlternatives(raw`d[\s./]{0,2}o[\s./]{0,2}b date\s+of\s+birth birth\s?date
  b(?:irth|-)?day year\sof\sbirth yob born(?:\sin)?`);

const RECORD_OWNER = joinAlternatives(raw`record hospital hosp patient pt chart account acct policy
  member insurance encounter case id passport licen[cs]e ss`);
const RECORD_CUE =
  joinAlternatives(raw`m[\s.]?r[\s.]?n n\s?h\s?s u[\s.]?r(?:\s?n)? s\s?s\s?n nhi chi
  ihi fin csn dva acct medicare(?:\sid)? medicaid(?:\sid)? social(?:\ssecurity)? mr\s?#
  med(?:ical)?\srec(?:ord)? ${RECORD_OWNER}\s?(?:number|no|id|#)`);
// Five digits or more, since "UR 1200" can be a urine volume.
const RECORD_NUMBER = joinSources([
  raw`\d{3}\s\d{3}\s\d{4}`, // 999 000 0018
  raw`\d{3}\s\d\d\s\d{4}`, // 000 12 3456
  raw`\d{4}\s\d{5}\s\d`, // 2123 45670 1
  raw`\d[a-z]\w\d-?[a-z]\w\d-?[a-z]{2}\d\d`, // 1EG4-TE5-MK73
  raw`(?:[a-z]{1,4}-?)?\d(?:-?\d){4,14}[a-z]?`, // AB-1234567
  raw`[a-z]{3}\d{4}`, // ZZZ0016
  raw`\d(?:\s\d){4,11}`, // 4 4 8 2 1
  repeatSpokenDigit(4), // four four eight two
]);

const PHONE_WORD = joinAlternatives(raw`(?:tele)?phoned? tel ph cell mobile mob landline fax number
  call(?:ed|back)? ring contact reach(?:ed|able)? home work ${RELATIVE}`);
const VOLUME_WORD = joinAlternatives(raw`i[/&]o in intakes? out outputs? uop? urine drains? voids?
  voided volumes? residuals? feeds?`);
const NOT_AFTER_VOLUME = raw`(?<!\b${VOLUME_WORD}[\s:]{1,3})`;
// "daughter can be reached at ", "cell: "
const PHONE_CUE = raw`${PHONE_WORD}(?:\s[a-z]{2,20}){0,2}?(?:\sat)?${CUE_GAP}${NOT_AFTER_VOLUME}`;
// Three round numbers, or a round range, are volumes or clock times.
const NOT_ROUND_NUMBERS = raw`(?!\d{2,3}[05][\s-]\d\d0[\s-]\d{2,3}0\b|\d{2,3}0[\s-]\d{3}[05]\b)`;
const DISTINCT_PHONE = joinSources([
  raw`\+1[\s.-]?\(?\d{3}\)?[\s.-]?\d{3}[\s.-]?\d{4}`, // +1 202 555 0142
  raw`\+44\s?(?:\(0\))?(?:[\s-]?\d){10}`, // +44 7700 900123
  raw`\+61\s?(?:\(0\))?(?:[\s-]?\d){9}`, // +61 491 570 156
  raw`\+\d{9,14}`, // +353201234567
  raw`\((?:\d{3}|0\d{1,4})\)\s?\d{3,4}[\s.-]?\d{3,4}`, // (202) 555-0142
  raw`(?:1[.-])?\d{3}[.-]\d{3}[.-]\d{4}`, // 202-555-0142
  raw`0[17]\d{3}[\s-]\d{3}[\s-]?\d{3}`, // 07700 900123
  raw`0(?:2\d|[2378])[\s-][3-9]\d{3}[\s-]?\d{4}`, // 020 7946 0123
  raw`0[14]\d[1-46-9][\s-]\d{3}[\s-]\d{3,4}`, // 0491 570 156
  raw`\d{10,11}`, // 2025550142
]);
const AMBIGUOUS_PHONE = joinSources([
  raw`[2-9]\d\d[\s.-]\d{3}[\s.-]\d{4}`, // 202 555 0142
  raw`0\d{3}[\s-]\d{3}[\s-]\d{3,4}`, // 0400 123 456
  raw`[2-9]\d\d[\s.-]\d{4}`, // 555-0142
  raw`[3-9]\d{3}\s\d{4}`, // 5550 1234
  repeatSpokenDigit(7), // five five five oh one four two
]);

const EMAIL_DOMAIN = joinAlternatives('com org net edu gov co uk au');
// "jane@example.com", "jane dot doe at example dot com"
const EMAIL = joinAlternatives(raw`[\w.+'-]{1,64}@[a-z][\w-]{0,62}(?:\.[a-z][\w-]{1,62}){1,4}
  \w{1,30}(?:(?:\.|\s(?:dot|underscore)\s)\w{1,30}){0,3}\sat\s\w{1,30}(?:(?:\.|\sdot\s)${EMAIL_DOMAIN}\b){1,2}`);

const ADDRESS_CUE = joinAlternatives(raw`address addr home\sis
  (?:lives?|living|resides|staying)(?:\s[a-z]{1,12}){0,3}?\sat home\sto`);
const NON_STREET_WORD = joinAlternatives(`a an the to in on at of by for from per with and or no
  off after denies uses used using mg ml units? am pm days? weeks? years? hours? times called paged`);
// "12 ", "12a, ", "3/12 "
const STREET_START = raw`(?<![:./])(?:\d{1,4}/)?[1-9]\d{0,4}[a-zA-Z]?,?\s`;
// "12 Old Mill "
const STREET_NAME = raw`${STREET_START}(?:(?!${NON_STREET_WORD}\s)[a-z'’.]{1,20}\s){1,3}`;
const DISTINCT_STREET_TYPE = joinAlternatives(raw`street(?!\s(?:drug|cloth))
  road(?!\s(?:traffic|rash|test|accident|collision|crash)) avenue lane boulevard blvd crescent terrace parade`);
// "St", "Dr", "CT" and "RD" are also clinical abbreviations.
const AMBIGUOUS_STREET_TYPE = joinAlternatives(
  'Rd Ave Ln Drive Court Close Way Place Grove Gardens',
);
// "LS1 4AB", "NSW 2000"
const POSTCODE = joinAlternatives(raw`[a-zA-Z]{1,2}\d[a-zA-Z\d]?\s\d(?!mg|ml)[a-zA-Z]{2}
  (?:NSW|VIC|QLD|WA|SA|TAS|NT)\s\d{4}`);
// Optional: ", Leeds LS1 4AB", ", Springfield IL 62704"
const LOCALITY = raw`(?:(?:,?\s[a-zA-Z]{3,20}){0,2},?\s${POSTCODE}|(?:,?\s[a-zA-Z]{3,20}){1,2},?\s[a-zA-Z]{2}\s\d{5})?`;

/** `cue` is the text that must precede `value`. Only `value` is replaced. */
const RULES = [
  { placeholder: '[email]', value: EMAIL },
  {
    placeholder: '[birth date]',
    cue: BIRTH_CUE + CUE_GAP,
    value: `${repeatSpokenDigit(6)}|${DATE}`,
  },
  {
    placeholder: '[ID number]',
    cue: RECORD_CUE + CUE_GAP,
    value: NOT_ROUND_NUMBERS + RECORD_NUMBER,
  },
  { placeholder: '[ID number]', value: raw`${NOT_AFTER_VOLUME}\d{3}-\d\d-\d{4}` },
  { placeholder: '[phone]', value: NOT_AFTER_VOLUME + NOT_ROUND_NUMBERS + DISTINCT_PHONE },
  { placeholder: '[phone]', cue: PHONE_CUE, value: NOT_ROUND_NUMBERS + AMBIGUOUS_PHONE },
  { placeholder: '[address]', value: STREET_NAME + DISTINCT_STREET_TYPE + LOCALITY },
  {
    placeholder: '[address]',
    cue: ADDRESS_CUE + CUE_GAP,
    value: `${STREET_NAME}(?:${AMBIGUOUS_STREET_TYPE}|st|dr|ct)${LOCALITY}`,
  },
  {
    placeholder: '[address]',
    value: raw`${STREET_START}(?:[A-Z][a-z]{2,20}\s){1,2}(?:${AMBIGUOUS_STREET_TYPE}|St)(?!\.?\s[A-Z]|\s(?:obs|monitor))${LOCALITY}`,
    isCaseSensitive: true,
  },
  {
    placeholder: '[address]',
    cue: raw`(?:post\s?code|zip(?:\scode)?)${CUE_GAP}`,
    value: raw`${POSTCODE}|\d{4,5}`,
  },
];

export const IDENTIFIER_RULES = RULES.map(({ placeholder, cue = '', value, isCaseSensitive }) => ({
  placeholder,
  pattern: new RegExp(
    raw`(?<!\w)(?<cue>${cue})(?:${value})${NUMBER_END}`,
    isCaseSensitive ? 'g' : 'gi',
  ),
}));
