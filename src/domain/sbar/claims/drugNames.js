// Each line is one drug. Its first name is the canonical one.
const SYNONYM_LINES = `acetaminophen|paracetamol|tylenol|apap|panadol
  albuterol|salbutamol|ventolin
  alfentanil
  alprazolam|xanax
  amiodarone|amio|cordarone
  amlodipine|norvasc
  apixaban|eliquis
  aspirin|asa
  atorvastatin|lipitor
  azithromycin|zithromax|azithro
  bumetanide|bumex
  buprenorphine|suboxone
  carvedilol|coreg
  cefazolin|ancef
  cefepime|maxipime
  ceftriaxone|rocephin
  chlordiazepoxide|librium
  ciprofloxacin|cipro
  clopidogrel|plavix
  cyclizine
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
  glycopyrronium|glycopyrrolate|robinul
  haloperidol|haldol
  hydrocodone|norco|vicodin
  hydromorphone|dilaudid
  hyoscine|scopolamine|buscopan
  ibuprofen|motrin|advil
  ipratropium|atrovent
  ketamine
  ketorolac|toradol
  lactulose
  levetiracetam|keppra
  levofloxacin|levaquin
  levomepromazine|nozinan
  levothyroxine|synthroid
  lisinopril|zestril|prinivil
  lorazepam|ativan
  methadone
  methylprednisolone|solumedrol|medrol
  metoclopramide|reglan
  metoprolol|lopressor|toprol
  metronidazole|flagyl
  midazolam|versed
  morphine|oramorph|zomorph
  naloxone|narcan
  nitroglycerin|nitro|ntg|gtn
  norepinephrine|noradrenaline|levophed|norepi
  ondansetron|zofran
  oxycodone|oxy|roxicodone|oxycontin|percocet
  pantoprazole|protonix
  penicillin|penicillins|pcn
  phenobarbital|phenobarb
  phenytoin|dilantin
  piperacillin|zosyn|tazocin|tazobactam|tazo
  prochlorperazine|compazine|stemetil
  promethazine|phenergan
  quetiapine|seroquel
  rivaroxaban|xarelto
  spironolactone|aldactone
  sulfa|sulpha|sulfonamide|sulfonamides
  thiamine
  tranexamic|txa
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
  phytomenadione: 'phytomenadione|phytonadione, vit|vitamin k',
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
