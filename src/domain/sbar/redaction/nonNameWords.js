import { tokenize } from '../../text/tokenize.js';
import { createWordSet } from '../../text/vocabulary.js';
import { findSubjects } from '../claims/subjects.js';
import { joinAlternatives, RELATIVE } from './patternSources.js';

export const FUNCTION_WORDS = createWordSet(`
  a about above across after again against all almost along already also always am an and another
  any are around as at away be because been before being below beside between both but by can
  cannot could despite did do does down during each either else even ever every few for from had
  has have he her here hers herself him himself his how however i if in inside instead into is it
  its just last later less many maybe me might more most much must my near neither never next no
  non none nor not now of off often on once only onto or other our out outside over overnight own
  per please plus post pre prior quite re regarding same she should since so some soon still such
  than that the their them then there these they this those though through till to today tomorrow
  tonight too under unless until up upon us very via was we were what when where whether which
  while who whom whose why with within without would yes yesterday yet you`);

/** Words that can follow a name cue. A base form also covers its regular inflections. */
const COMMON_WORDS = createWordSet(`
  abdo abdomen able abroad abscess absent ache acute address adult advice afebrile afib afraid
  afternoon age ago agree aid air airway alarm alert alive allergy alone alzheimer ambulance
  aneurysm angina angio angry ankle answer antibiotic anxiety anytime apnea apnoea appetite
  appointment aptamil apyrexial arabic arm armband arrhythmia arrive asap ascites ask asleep
  assessment assist asthma ate attend augmentin autism awake aware baby back bad bag band bank
  baseline bath beat became bed bedside began believes belongings bengali better bipap bipolar
  bladder bleed blind blood blue bolus boost bottle bought bowel brain breast breath bring broke
  brought bruise burn busy call calm calpol came cancer cantonese car card cardiac cardio care
  catheter catholic caught cell center centre chair change chaplain charge chart check chemo
  chest chinese clammy clear client clinic clot clothes code cold colon come comfy commode
  complains concerned confirmed confirms confused consent contact contin control cool copd
  correct cough covid cpap cramp creole crohn cry cuff culture cushing daily days dead deaf
  december decline delirium dementia denied denies denture details device dextrose diabetes
  dialysis diarrhea diarrhoea died diet dimer dioralyte discharge distraught dizzy dnacpr dnr dob
  doctor done donor doppler dose dr drain drank dress drink drip drive driver drop drove drowsy
  drug drunk dry due eager ear earlier early eat echo edema eight elder elderly eldest email
  emphysema en endo endone enfamil ensure entresto epilepsy epipen equipment evening exam eye
  face faint fall family farsi fatigue febrile february feed feel fell felt female femoral fever
  finds fine finger five flare flew flu fluids flush fly food foot forgot form formula fortisip
  fought found four fracture frail frame fri friday full furious gait gastro gatorade gave
  gentleman geri german get give given glad glass glucerna glucose go goes gone got gout greek
  haem happy hard headache hear heard heart held help heme heparin hernia high hindi hindu hip
  history hold home hospice hospital hostile hot hung ice icu id ileus ill impairment incorrect
  info informed inhaler injury intact intake interpreter interstate ir irate issue italian
  january japanese jardiance jaundice jehovah jevity jewish july keen keep kept kidney knee knew
  know korean lab label lactate lady late leave left leg level lift like limp line list lithium
  live liver local look lost lucozade lumbar lunch lung lupus lyrica made main makes male
  management manages mandarin mane march mask meal med medic medical medicine meet melaena melena
  met metformin midnight mild milk miss mobile moderate mon monday mood morning mouth move
  movement mr mrn mrs ms murmur muslim name nasal nausea nearby neb neck need nephro nepro neuro
  new nickname night nil nine nocte noon normal nose notes notified november npo nstemi numb
  number nurse obs october oedema ok okay older oldest one oral order ortho output overseas oxy
  oxygen ozempic pacu pad paged paid pain pale palliative palsy papers paperwork pastor patch
  patient pedialyte pelvis pharmacy phone physio picc pill pink placement plan plate platelet
  poison police polish poor portuguese potassium precedex prefers present pressure primary psych
  pt pulm pulse pump punjabi put pyrexial question quiet ran rang rash rate read ready red
  refused refuses rehab relapse renal replacement report requests resident resp rest result
  review rheum right rigid ring risk room rude run russian sacrum sad safe safety said sat
  saturday saw say scan see seems seen sees seizure self sent sepsis september service seven
  severe shift shook shoulder shower shows sick side sign similac sinus sit site sitter six skin
  sleep sleepy slept sling smoke smoker social sodium somali sore spanish speak speech spine
  splint spoke sputum stable staff stair start state status stay stemi stent step stiff stole
  stoma stomach stood stool stop straightaway stress stretcher stridor stroke struck suction
  sugar sunday supply support surgeon surgery surgical surname swab swallow sweaty swollen swore
  symptoms syncope syringe tablets tachy tagalog take taken talk taught taxi teach team teary
  telemetry tell temp ten tender test theatre therapy thinks thorax thought three threw throat
  thu thurs thursday time tired toe toilet told took trace trach transfer translator transport
  treatment tremor trivial trop tube tue tues tuesday tumor tumour turkish turn twice two type
  ulcer unable unaware unclear understands uneasy unhappy unit unknown unsafe unsteady unsure
  unwell update upset urdu urine uses valve vascular vent verified vertigo veteran vietnamese
  visit vitals vitamin voice voicemail void vomit wait walk wallet want warm wash watch water
  weak wed wednesday week weekend weepy weight well went wheelchair wheeze wheezy whenever wishes
  woke work worried worse wound wrist wristband wrong wrote yellow younger youngest`);

const RELATIVE_PATTERN = new RegExp(`^${RELATIVE}$`);

// Shorter words with these affixes are often names: "Clive", "Tadic".
const MIN_AFFIXED_WORD_LENGTH = 7;
const CLINICAL_PREFIX =
  joinAlternatives(`hyper hypo dys[^o] tachy brady ha?em[ao][gtpdrlv] cardi[oa]
  neuro pneumo gastr nephr hepat thrombo osteo intra anti`);
const CLINICAL_SUFFIX = joinAlternatives(`itis [aeoy]sis (?:em|ur|alg|pha[gs]|pleg|pen|x)ia pno?ea
  (?:cin|[ae]n|ph|[ru]c|at|el)oma pathy plasty gram graphy scopy tomy olog(?:y|ist) virus`);
const DRUG_SUFFIX = joinAlternatives(`[iuo]mab [it]nib [ao]vir grel(?:or)? gatran [lt]utide tilide
  [iy]cin pentin balin profen clofen fenac terol [lr]idol lukast triptan dronate [aeo]cetam [ai]zine
  (?:i|ta)dine amide [sz]epine triptyline [ao]done idone arone [ao]nium tropium cort syn [xk]pen
  amine mantine traline faxine trigine phylline chicine rinone clone asone tazone onide steride zolid limus
  purinol adol pezil afil [lz]osin tonin fungin platin poetin pram pidem plase taxel oprost trexate fibrate proate`);
const DERIVATION_SUFFIX =
  joinAlternatives(`(?:[^aemr]|[eiou]r)ed [ai][tsz]ing ful less ous ive [ai]bles?
  [ts]ions? ness ity [tmdxgenl]ic ical (?:al|ed|nt|[tsv]e|ul|us|f)ly`);
const DISTINCT_AFFIX_PATTERN = new RegExp(
  `^${CLINICAL_PREFIX}|(?:${CLINICAL_SUFFIX}|${DRUG_SUFFIX}|${DERIVATION_SUFFIX})$`,
);

const AMBIGUOUS_SUFFIX =
  joinAlternatives(`[^e]ed ing ly ful ous ive [ae]nt [ae]nce [^v]ic [cinrtuv]al ian (?:gg|z)y ary
  ory ate ist ese ol [aio][brn]in [aio][mnpt]ine [dsl]one [mrz]ide ium`);
const AMBIGUOUS_SUFFIX_PATTERN = new RegExp(`${AMBIGUOUS_SUFFIX}$`);

// "walked", "smoking", "sitting"
function isInflectedCommonWord(word) {
  const stem = word.replace(/(?<=.{3})(?:e?s|ed|ing)$/, '');
  const baseForms = [stem, `${stem}e`, stem.replace(/(.)\1$/, '$1')];
  return stem !== word && baseForms.some((baseForm) => COMMON_WORDS.has(baseForm));
}

// The report check's vocabulary of drugs, tests and scores.
function findSubject(word) {
  return findSubjects(tokenize(word), [])[0];
}

export function isDrugName(word) {
  return findSubject(word)?.kind === 'drug';
}

/** Returns whether lower-case `word` is a drug, test or score, or has an affix that names lack. */
export function isTechnicalWord(word) {
  const hasDistinctAffix =
    word.length >= MIN_AFFIXED_WORD_LENGTH && DISTINCT_AFFIX_PATTERN.test(word);
  return hasDistinctAffix || Boolean(findSubject(word));
}

/** Returns whether lower-case `word` is an English word, a clinical term or a drug. */
export function isKnownWord(word) {
  return (
    COMMON_WORDS.has(word) ||
    RELATIVE_PATTERN.test(word) ||
    isInflectedCommonWord(word) ||
    isTechnicalWord(word)
  );
}

/** Returns whether lower-case `word` has a suffix of many words and some names: "Fleming". */
export function hasAmbiguousSuffix(word) {
  return AMBIGUOUS_SUFFIX_PATTERN.test(word);
}
