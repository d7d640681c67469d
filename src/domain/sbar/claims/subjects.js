import { tokenize } from '../../text/tokenize.js';
import { createVocabulary, findPhrases, matchPhrase, scanTokens } from '../../text/vocabulary.js';
import { DRUG_PHRASES, isGenericDrugName } from './drugNames.js';

// A subject is what a number or a time is about. `units` lists those that its values can have.
const SUBJECT_KINDS = {
  drug: { units: ['mg', 'unit', 'mmol', 'ml', 'interval', 'tablet'], phrases: DRUG_PHRASES },
  electrolyte: {
    units: ['mg', 'mmol'],
    phrases: {
      potassium: 'k|kcl|potassium chloride?, hypokalemia|hyperkalemia',
      sodium: 'na|sodium',
      magnesium: 'mag|magnesium',
      calcium: 'calcium',
      phosphate: 'phos|phosphate|phosphorus',
      bicarbonate: 'bicarb|bicarbonate|co2, hco 3',
    },
  },
  result: {
    units: ['mg', 'mmol', 'percent'],
    phrases: {
      lactate: 'lactate|lactic',
      glucose: 'bg|bgl|bsl|cbg|fsbg|glucose|glucoses|sugar|sugars|fingerstick|accucheck',
      creatinine: 'cr|creat|creatinine',
      urea: 'bun|urea',
      hemoglobin: 'hb|hgb|hemoglobin|haemoglobin',
      a1c: 'a|hba 1 c',
      leukocytes: 'wbc|wcc, white blood? cell? count',
      platelets: 'plt|platelet|platelets',
      troponin: 'trop|troponin',
      gap: 'gap|ag',
      inr: 'inr',
      bnp: 'bnp',
      crp: 'crp',
      ph: 'ph',
      alt: 'alt',
      ast: 'ast',
      alp: 'alp, alk phos',
      bilirubin: 'bili|bilirubin|sbr',
      lipase: 'lipase',
      amylase: 'amylase',
      ammonia: 'ammonia',
      ketones: 'ketone|ketones',
      hematocrit: 'hct|hematocrit|haematocrit',
      ptt: 'ptt|aptt',
      gfr: 'gfr|egfr',
      warningScore: 'news|mews|pews|ews, early warning score',
      ciwa: 'ciwa ar?',
      cows: 'cows',
      rass: 'rass',
      nihss: 'nihss',
      braden: 'braden',
      waterlow: 'waterlow',
      gcs: 'gcs|glasgow',
      map: 'map, mean arterial',
      ef: 'ef|lvef, ejection fraction',
    },
  },
  volume: {
    units: ['ml'],
    phrases: {
      drain: 'jp|drain|drainage|pratt drain? output?',
      output: 'urine|uop|uo|peed|voided|output|out|foley|diuresed',
      intake: 'intake',
      balance: 'net|balance',
      restriction: 'restriction|restricted|limit, fluid restriction|limit',
      fluids: 'lr|ns|saline|ringer|ringers|fluid|fluids|ivf|bolus',
    },
  },
  weight: { units: ['kg'], phrases: { weight: 'wt|weight|weighs|weighed' } },
  grade: { units: ['grade'], phrases: { edema: 'edema|oedema' } },
  procedure: {
    units: ['interval'],
    phrases: {
      ct: 'ct',
      endoscopy: 'ogd|egd|endoscopy|gastroscopy',
      colonoscopy: 'colonoscopy',
      ultrasound: 'ultrasound|uss',
      ecg: 'ecg|ekg',
      bloodCount: 'fbc|cbc, full|complete blood count',
      mri: 'mri',
      echo: 'echo|echocardiogram',
      xray: 'xray|xrays|film|films|cxr, x ray|rays',
      panel: 'bmp|cmp, metabolic panel',
      cultures: 'cx|culture|cultures',
      neuro: 'neuro|neurological|neurologic check|checks|obs',
    },
  },
  // An identifier applies only to the number directly after it.
  identifier: {
    units: [],
    phrases: {
      bed: 'bed|room|rm',
      age: 'age|aged',
      onset: 'since|at the? age of?',
      day: 'pod|day',
      type: 'type',
      stage: 'stage|grade|ckd',
      orientation: 'a&o|a/o|ao|aao|oriented|orientated x|×|times?, a & ox, aox|aaox|ox',
    },
  },
};
const KINDS = Object.entries(SUBJECT_KINDS);
const SUBJECTS = createVocabulary(Object.assign({}, ...KINDS.map(([, { phrases }]) => phrases)));
const KINDS_BY_NAME = new Map(
  KINDS.flatMap(([kind, { phrases }]) => Object.keys(phrases).map((name) => [name, kind])),
);

/** Returns the first word of each medication name that the vocabulary lacks. */
export function listUnknownDrugNames(medications) {
  return medications
    .map(({ name }) => tokenize(name))
    .filter((tokens) => tokens[0]?.kind === 'word' && findPhrases(SUBJECTS, tokens).length === 0)
    .map(([{ text }]) => text);
}

// "Mg 1.4", but not "2 mg 0800".
function isMagnesiumSymbol(tokens, index) {
  return (
    tokens[index].text === 'mg' &&
    tokens[index - 1]?.kind !== 'number' &&
    tokens[index + 1]?.kind === 'number'
  );
}

// The "2" of "NEWS2" is part of the name.
function getSubjectEnd(tokens, { tag, end }) {
  const next = tokens[end];
  const hasVersion =
    tag === 'warningScore' && next?.text === '2' && next.startIndex === tokens[end - 1].endIndex;
  return hasVersion ? end + 1 : end;
}

/** Returns `{ name, kind, start, end }` for each subject. Synonyms have the same `name`. */
export function findSubjects(tokens, extraDrugNames) {
  return scanTokens(tokens, (start) => {
    const phrase = matchPhrase(SUBJECTS, tokens, start);
    if (phrase)
      return {
        name: phrase.tag,
        kind: KINDS_BY_NAME.get(phrase.tag),
        start,
        end: getSubjectEnd(tokens, phrase),
      };
    if (isMagnesiumSymbol(tokens, start))
      return { name: 'magnesium', kind: 'electrolyte', start, end: start + 1 };
    const { text } = tokens[start];
    const isDrug = extraDrugNames.includes(text) || isGenericDrugName(text);
    return isDrug ? { name: text, kind: 'drug', start, end: start + 1 } : null;
  });
}

export function acceptsUnit({ kind }, unit) {
  return unit === null || SUBJECT_KINDS[kind].units.includes(unit);
}

/** Returns whether `names` holds `name` or a more specific form of it. */
export function includesSubject(names, name) {
  return names.some((other) => other === name || other.startsWith(`${name} `));
}
