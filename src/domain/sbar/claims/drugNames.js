// Each line is one drug. Its first name is the canonical one.
const SYNONYM_LINES = `acetaminophen|paracetamol|tylenol|apap|panadol
  albuterol|salbutamol|ventolin
  alprazolam|xanax
  amiodarone|amio|cordarone
  amlodipine|norvasc
  apixaban|eliquis
  aspirin|asa
  atorvastatin|lipitor
  azithromycin|zithromax|azithro
  bumetanide|bumex
  carvedilol|coreg
  cefazolin|ancef
  cefepime|maxipime
  ceftriaxone|rocephin
  ciprofloxacin|cipro
  clopidogrel|plavix
  dexamethasone|decadron
  diazepam|valium
  digoxin|lanoxin
  diltiazem|cardizem|dilt
  diphenhydramine|benadryl
  enoxaparin|lovenox|clexane
  epinephrine|adrenaline|epi
  famotidine|pepcid
  furosemide|frusemide|lasix
  gabapentin|neurontin
  haloperidol|haldol
  hydrocodone|norco|vicodin
  hydromorphone|dilaudid
  ibuprofen|motrin|advil
  ketorolac|toradol
  levetiracetam|keppra
  levofloxacin|levaquin
  levothyroxine|synthroid
  lisinopril|zestril|prinivil
  lorazepam|ativan
  methylprednisolone|solumedrol|medrol
  metoclopramide|reglan
  metoprolol|lopressor|toprol
  metronidazole|flagyl
  midazolam|versed
  naloxone|narcan
  nitroglycerin|nitro|ntg|gtn
  norepinephrine|noradrenaline|levophed|norepi
  ondansetron|zofran
  oxycodone|oxy|roxicodone|oxycontin|percocet
  pantoprazole|protonix
  penicillin|penicillins|pcn
  piperacillin|zosyn|tazocin|tazobactam|tazo
  quetiapine|seroquel
  rivaroxaban|xarelto
  spironolactone|aldactone
  sulfa|sulpha|sulfonamide|sulfonamides
  vancomycin|vanc|vanco
  warfarin|coumadin`;

const GENERIC_NAME_PATTERN = new RegExp(
  '^cef|^ceph.*in$|(?:cillin|mycin|micin|oxacin|cycline|penem|azole|pril|sartan|[oa]lol|dipine|' +
    'statin|parin|xaban|semide|thiazide|azepam|azolam|codone|codeine|morphine|fentanyl|tramadol|' +
    'formin|gliptin|flozin|isone|solone|setron|caine|apine|oxetine|pressin|propofol|alazine)$',
);

/** Phrases for `createVocabulary`, keyed by canonical name. "insulin" covers "insulin lispro". */
export const DRUG_PHRASES = {
  ...Object.fromEntries(SYNONYM_LINES.split(/\s+/).map((names) => [names.split('|')[0], names])),
  insulin: 'insulin',
  'insulin aspart': 'aspart|novolog|novorapid insulin?, insulin aspart',
  'insulin glargine': 'glargine|lantus|basaglar insulin?, insulin glargine',
  'insulin lispro': 'lispro|humalog insulin?, insulin lispro',
  'insulin infusion': 'insulin drip|gtt|infusion',
};

/** Returns whether `word` has the stem of a generic drug name. */
export function isGenericDrugName(word) {
  return GENERIC_NAME_PATTERN.test(word);
}
