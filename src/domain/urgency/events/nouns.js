import { listInflections } from '../../text/inflections.js';

// Returns a vocabulary slot for the singular and plural of each noun. None can be the patient.
function createNounSlot(nouns) {
  return nouns
    .trim()
    .split(/\s+/)
    .flatMap((noun) => listInflections(noun).slice(0, 2))
    .join('|');
}

export const MEASUREMENTS = createNounSlot(`
  bp sbp dbp systolic diastolic map cvp icp pressure hr rr rate pulse sat spo2 saturation o2 fio2
  temp temperature fever gcs news mews ciwa weight bmi girth

  sugar glucose bg bgl bsl cbg ketone a1c hb hgb hct h&h hemoglobin haemoglobin hematocrit platelet
  plt wbc wcc anc neutrophil ferritin iron creatinine creat cr urea bun gfr egfr sodium na potassium
  k calcium magnesium mag phosphate phos bicarb gap albumin protein bilirubin bili ammonia lft alt
  ast enzyme lipase amylase ck lactate troponin trop bnp dimer crp esr procalcitonin marker inr aptt
  ptt ph co2 psa hcg tsh cholesterol ldl titer titre load

  count level number reading result value trough total output intake volume drainage residual flow
  score requirement appetite mood spirit energy census`);

// Seats, beds and mobility aids are absent: the patient may fall with them.
export const OBJECTS = createNounSlot(`
  dressing bandage bandaid gauze tape strip tegaderm mepilex patch plaster sticker glue scab eschar
  stump cord staple suture stitch packing wick foam sponge bulb balloon drain bag pouch wafer
  appliance tube tubing ng ngt peg catheter cath foley idc iv piv cannula needle line port cap clip
  probe lead wire electrode dot sensor mask prong cuff sling splint brace collar binder shield wrap
  pack pessary canister specimen

  stocking ted sock slipper shoe boot brief pant trouser pad diaper nappy gown pyjama hat band
  wristband armband bracelet label ring earring necklace

  pill tablet tab capsule med medication suppository vial syringe inhaler aid earplug denture tooth teeth
  crown filling nail toenail hair wig tear eyelid glass spectacle lens

  phone remote charger ipad laptop book magazine paper card photo chart pen wallet purse key toy
  teddy cigarette vape lighter belonging tray plate bowl cup mug jug pitcher bottle lid straw spoon
  fork food water coffee tea urine urinal bedpan basin pillow cushion blanket sheet linen towel
  mattress curtain blind rail pole picture vase sign shelf door ceiling tile box object brick rock
  log tree branch leaves rain snow darkness`);

export const DEVICES = createNounSlot(`
  monitor screen touchscreen display keypad keyboard mouse button control bell buzzer light alarm
  pump driver pca machine device glucometer meter thermometer oximeter scanner printer computer
  workstation wow tablet ipad laptop phone pager tv television remote pyxis omnicell system app
  software portal epic cerner emr ehr network wifi brake wheel motor hinge lock clamp valve lever
  breaker hoist lift elevator`);

export const ABSTRACTIONS = createNounSlot(`
  plan discharge placement transport ride funding package arrangement appointment conversation talk
  business marriage clock`);

export const SCHEDULED_ITEMS = createNounSlot(`
  birthday anniversary holiday date dose change review dialysis care responsibility`);

export const CONDITIONS = createNounSlot(`
  pain ache headache migraine cramp spasm nausea vomiting reflux heartburn hiccup constipation cough
  wheeze rash itch itching pruritus eczema acne thrush infection uti pneumonia wound ulcer edema
  oedema ascites swelling insomnia anxiety agitation depression symptom tumor tumour cancer disease
  hypertension`);

export const TREATMENTS = createNounSlot(`
  treatment therapy medication med measure antibiotic abx laxative enema diuretic antiemetic
  antihistamine antacid steroid nsaid analgesia painkiller neb nebulizer inhaler chemo chemotherapy
  physio tylenol paracetamol acetaminophen ibuprofen morphine oxycodone zofran ondansetron lasix
  furosemide insulin senna benadryl albuterol salbutamol`);

export const SERVICES = createNounSlot(`
  pharmacy lab radiology ortho cardiology dietary insurance insurer agency facility office clinic
  team doctor md provider family security police customs`);

export const HOLLOW_STRUCTURES = createNounSlot(`
  lung lobe lobar base basal bibasal segmental rul rml rll lul lll alveoli vein ivc bladder
  gallbladder bowel loop vertebra vertebrae vertebral disc arch valve`);

export const BODY_PARTS = createNounSlot(
  'back neck shoulder hip knee calf ankle foot jaw hand finger joint muscle',
);

export const PIGMENTS = createNounSlot('ink dye marker highlighter pen print color colour paint');
