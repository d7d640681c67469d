import { createWordSet } from './vocabulary.js';

// No word outside this set is within one omitted, doubled or transposed letter of one in it.
const KEYWORDS = createWordSet(`unresponsive unconscious unrousable unarousable seizure seizures
  bleeding hemorrhage haemorrhage hemorrhaging hematemesis hemoptysis anaphylaxis anaphylactic
  collapsed convulsing syncope suicidal overdose asystole distress naloxone temperature pressure
  saturation systolic diastolic respiratory respirations`);
const PHONETIC_SPELLINGS = {
  anaphylaxis: 'anaphalaxis anaphylaxsis anaphilaxis anafylaxis',
  bleeding: 'bleading bleedin',
  chest: 'chst chset cheast',
  choking: 'chocking',
  denies: 'dnies deneis deines denines',
  heart: 'hart haert',
  hemorrhage: 'hemmorhage hemmorage hemmorrhage haemmorhage hemorage',
  hemorrhaging: 'hemmorhaging hemmoraging hemoraging',
  pain: 'pian',
  pulse: 'pluse puls',
  seizing: 'siezing seizuring',
  seizure: 'seisure seazure ceasure',
  stridor: 'strider',
  temperature: 'tempature temperture temprature tempreture',
  unconscious: 'unconcius unconscience',
  unresponsive: 'unresponsiv unresponcive',
  vomited: 'vomitted',
  vomiting: 'vomitting',
};

// The first and last letters stay, so that an inflection is never taken for a typing error.
function listTypingErrors(word) {
  const typingErrors = [];
  for (let index = 1; index < word.length - 1; index += 1) {
    const [prefix, letter, suffix] = [word.slice(0, index), word[index], word.slice(index + 1)];
    typingErrors.push(
      prefix + suffix,
      prefix + letter + letter + suffix,
      prefix + suffix[0] + letter + suffix.slice(1),
    );
  }
  return typingErrors;
}

const WORDS_BY_MISSPELLING = new Map([
  ...[...KEYWORDS].flatMap((word) => listTypingErrors(word).map((error) => [error, word])),
  ...Object.entries(PHONETIC_SPELLINGS).flatMap(([word, spellings]) =>
    spellings.split(' ').map((spelling) => [spelling, word]),
  ),
]);

/** Returns the clinical keyword that the lower-case `word` misspells, or else `word`. */
export function correctSpelling(word) {
  return KEYWORDS.has(word) ? word : (WORDS_BY_MISSPELLING.get(word) ?? word);
}
