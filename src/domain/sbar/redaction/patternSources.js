const { raw } = String;

/** Returns a regex source that matches any of `sources`. */
export function joinSources(sources) {
  return `(?:${sources.join('|')})`;
}

/** Returns a regex source that matches any of the whitespace-separated alternatives. */
export function joinAlternatives(alternatives) {
  return joinSources(alternatives.trim().split(/\s+/));
}

const KINSHIP_PREFIX = raw`(?:(?:great|step|half|grand|god|ex)-?){0,2}`;
const KINSHIP_WORD = joinAlternatives(raw`son daughter mother father child(?:ren)?(?![\s-]pugh) kid
  sister brother sibling twin wife husband hubby spouse partner dtr mum mom dad grandma grandpa gran
  granny nan nann?a nanny mummy mommy daddy grandad parent niece neice nephew aunt(?:ie|y)? uncle cousin
  fianc[eé]e? relative significant\sother family\smember`);
const CONTACT_WORD = joinAlternatives(raw`(?:boy|girl)?friend neighbou?r (?:room|house|flat)mate
  visitor companion landl(?:ord|ady) carer caregiver guardian proxy surrogate decision[\s-]maker
  (?:[mdle]|hc)?poa power\sof\sattorney hcp nok next[\s-]of[\s-]kin spokesperson contact\sperson
  (?:emergency|family|primary|main|first|second)\scontact contact(?=\s?:|\sis\b)`);

/** A relative or another personal contact: "stepson", "sisters-in-law", "next of kin". */
export const RELATIVE = raw`(?:${KINSHIP_PREFIX}${KINSHIP_WORD}s?(?:[\s-]in[\s-]law)?|${CONTACT_WORD}s?)`;
export const PARENT = joinAlternatives('mother father mum mom dad parent');
/** "eldest", "younger" */
export const BIRTH_ORDER = '(?:eld|old|young)e(?:r|st)';

export const CLAUSE_END = raw` ?(?:$|[\n.,;:!?()"”–—-])`;
/** Optional words before a verb or a state: "was not ", "will be ". */
export const VERB_MODIFIERS = `(?:${joinAlternatives(`is are was were has will to been be being not
  now still also just last`)} )*`;

const UNIT = joinAlternatives(raw`mls? cc mg mcg g kg grams? units? iu meq mmol kcal lit(?:er|re)s?
  milli\w+ micro\w+ percent hours? hrs? minutes? mins? days weeks copies cfu`);

/** Ends a number that is neither a quantity nor the start of a decimal, time or ratio. */
export const NUMBER_END = raw`(?!\w|[.:/]\d|\s?(?:%|${UNIT}\b))`;

const ONES = joinAlternatives('one two three four five six seven eight nine');
const TEENS = joinAlternatives('ten eleven twelve (?:thir|four|fif|six|seven|eigh|nine)teen');
const TENS = joinAlternatives('twenty thirty forty fifty sixty seventy eighty ninety');
const ZERO = joinAlternatives('zero oh o');
export const NUMBER_WORD = joinAlternatives(`${ONES} ${TEENS} ${TENS} half hundred thousand point`);
const SPOKEN_DIGIT = raw`(?:(?:double|triple)\s)?(?:${ZERO}|${ONES})\b`;
const SPOKEN_PAIR = joinAlternatives(raw`${TENS}(?:[\s-]${ONES})? ${TEENS} ${ZERO}[\s-]${ONES}`);

export function repeatSpokenDigit(minCount) {
  return raw`${SPOKEN_DIGIT}(?:[\s,-]{1,3}${SPOKEN_DIGIT}){${minCount - 1},11}`;
}

const ORDINAL = joinAlternatives(`first second third fifth eighth ninth twelfth twentieth thirtieth
  ${ONES}th ${TEENS}th`);
const DAY = joinAlternatives(raw`\d{1,2}(?:st|nd|rd|th)?(?!\d) (?:${TENS}[\s-])?${ORDINAL}
  ${SPOKEN_PAIR} ${ONES}`);
const MONTH = joinAlternatives(`jan(?:uary)? feb(?:ruary)? mar(?:ch)? apr(?:il)? may june? july?
  aug(?:ust)? sep(?:t|tember)? oct(?:ober)? nov(?:ember)? dec(?:ember)?`);
const HOLIDAY = raw`(?:christmas|boxing|new\syear['’]?s|valentine['’]?s)\s(?:day|eve)`;
const FULL_YEAR = joinAlternatives(raw`(?:19|20)\d\d (?:nineteen|twenty)[\s-]${SPOKEN_PAIR}
  two\sthousand(?:\s(?:and\s)?(?:${SPOKEN_PAIR}|${ONES}))?`);
const YEAR = joinAlternatives(raw`${FULL_YEAR} ['’]?\d\d ${SPOKEN_PAIR}`);
// In "DOB verified 2015", the number is a clock time.
const STANDALONE_YEAR = raw`(?<!(?:verified|confirmed)\s)${FULL_YEAR}`;
const DATE_GAP = raw`[\s,./-]{0,3}(?:(?:of|the|slash|dash)\s){0,2}`;

export const DATE = joinSources([
  raw`\d{4}[\s./-](?:\d\d?|${MONTH})[\s./-]\d\d?`, // 1951-03-14
  raw`(?:${MONTH}${DATE_GAP}${DAY}|${DAY}${DATE_GAP}${MONTH})${DATE_GAP}${YEAR}`, // 14 March 1951
  raw`(?:${MONTH}|${HOLIDAY})${DATE_GAP}${FULL_YEAR}`, // March 1951
  STANDALONE_YEAR, // 1951
  raw`(?!\d{3})${DAY}${DATE_GAP}${DAY}${DATE_GAP}${YEAR}`, // 03/14/51
  raw`${MONTH}${DATE_GAP}${DAY}`, // March 14th
  raw`${DAY}${DATE_GAP}${MONTH}`, // 14th of March
  raw`\d{8}`, // 03141951
  raw`\d{6}`, // 140351
]);
