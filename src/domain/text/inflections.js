const IRREGULAR_FORMS = new Map(
  `become became, begin began begun beginning, bite bit bitten, bleed bled, blow blew blown,
  bring brought, catch caught, come came, commit committed committing,
  control controlled controlling, counsel counselled counselling, die dying, do did done,
  dream dreamt, drink drank drunk, fall fell fallen, feel felt, fight fought, find found,
  get got gotten, give gave given, go went gone, hang hung, have has had, hear heard, hold held,
  keep kept, know knew known, lead led, lie lying lay laying, lose lost, make made, meet met,
  occur occurred occurring, recur recurred recurring, ring rang rung, rise rose risen, run ran,
  say said, see saw seen, shake shook shaken, show shown, sit sat, slide slid, speak spoke,
  spit spat, strike struck, swell swollen, take took taken, teach taught, tell told,
  think thought, throw threw thrown, understand understood, wake woke woken`
    .split(',')
    .map((entry) => entry.trim().split(' '))
    .map(([word, ...forms]) => [word, forms]),
);

// The first rule whose pattern matches a word gives its "-s", "-ed" and "-ing" forms.
const SPELLING_RULES = [
  { pattern: /ee$/, endings: ['ees', 'eed', 'eeing'] },
  { pattern: /e$/, endings: ['es', 'ed', 'ing'] },
  { pattern: /(?<=[^aeiou])y$/, endings: ['ies', 'ied', 'ying'] },
  { pattern: /(?<=[sxzo]|[cs]h)$/, endings: ['es', 'ed', 'ing'] },
  { pattern: /(?<=^[^aeiou]+[aeiou])([^aeiouwy])$/, endings: ['$1s', '$1$1ed', '$1$1ing'] },
  { pattern: /$/, endings: ['s', 'ed', 'ing'] },
];

/** Returns the base form `word` and its inflections: "slip", "slips", "slipped", "slipping". */
export function listInflections(word) {
  const { pattern, endings } = SPELLING_RULES.find((rule) => rule.pattern.test(word));
  const regularForms = endings.map((ending) => word.replace(pattern, ending));
  return [word, ...regularForms, ...(IRREGULAR_FORMS.get(word) ?? [])];
}
