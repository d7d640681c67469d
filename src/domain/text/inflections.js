// Add an irregular verb here before a vocabulary inflects it.
const IRREGULAR_FORMS = new Map(
  `bleed bled, come came, commit committed committing, control controlled controlling,
  counsel counselled counselling, dream dreamt, fall fell fallen, feel felt, find found,
  get got gotten, give gave given, go went gone, hang hung, have has had, hear heard, hold held,
  know knew known, lose lost, meet met, occur occurred occurring, recur recurred recurring,
  run ran, say said, see saw seen, show shown, slide slid, speak spoke, spit spat, strike struck,
  take took taken, teach taught, throw threw thrown, wake woke woken`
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
