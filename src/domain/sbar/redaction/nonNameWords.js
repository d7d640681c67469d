import { createWordSet } from '../../text/vocabulary.js';
import { joinAlternatives } from './patternSources.js';

/** Function words, verbs, clinical terms, eponyms and drugs that can follow a name cue. */
export const NON_NAME_WORDS = createWordSet(`
  a abdo abdomen able about above absent addison address afebrile afib afraid after afternoon
  again age ago agree agreed agrees air alarm alert alive all allergy almost alone already also
  always alzheimer am ambulance an and angio angry ankle another any aptamil arabic are arm
  around arrives as ask asked asks asleep aspirin asthma at ate ativan augmentin awake aware away
  back bad barrett baseline be became because bed bedside been before began being believes
  belongings below benadryl bengali better bipap bleed blind blood bloods bolus boost both bowel
  braden brady brain breast bring brings brother brought bumex busy but by call called calls calm
  calpol came can cancer cane cannot cantonese car card cardiac cardio cardizem cards care cares
  catholic cell chair change changes chaplain charge chart check checked checks chemo chest
  chinese clammy clear clexane clinic code cold come comes comfy commode complains concerned
  confirmed confirms confused consent consents contact contin cool copd cough could coumadin
  covid cpap creole crohn cushing dad daily daughter day days dead deaf decline declined declines
  delirium dementia denied denies details diabetes dialysis did died diet digoxin dilaudid
  dioralyte discharge distraught dizzy dnacpr dnr do dob doctor does done doppler dose doses down
  dr drain drank drip drives drowsy drug drunk dry due each eager earlier early echo either
  elderly eliquis else email en endone enfamil english ensure entresto even evening ever every
  exam faint fall falls family farsi father febrile feeds feels fell felt fentanyl fever few
  finds fine flagyl flare flu fluids foley foot for form forms fortisip found frail french friday
  friend from full furious gait gatorade gave german get gets give given gives glad glasgow
  glucerna glucose go goes gone good got graves greek had haldol happy hard has have he head
  heart held helps heparin her here hers herself hickman high him himself hindi hindu hip his
  history hodgkin holds holter home hospice hospital hostile hot how hoyer humalog huntington
  husband i icu if ill in incorrect info informed inhaler insulin intact into ir irate is it
  italian its japanese jardiance jehovah jevity jewish just keen keeps keppra kept knee knew know
  knows korean lab label labs lantus lasix last late later leaves left leg less level levophed
  lewy likes line lithium liver lives looks lost lovenox low lucozade lumbar lunch lung lynch
  lyrica made makes manages mandarin mane many marfan me meal med medic meds met metformin
  midnight might mild miss mobile moderate mom monday more morning morphine most mother mr mrn
  mrs ms much mum murmur muslim must my name narcan near neck need needs neither nepro neuro
  never new next night nights nil nitro no nocte non none noon nor norco normal not notes
  notified novolog now npo numb number nurse obs of off often ok okay on once one only onto or
  order orders ortho other our out over overnight overseas own oxy oxygen ozempic pacu paged pain
  pale panadol papers paperwork parkinson partner patient pedialyte pelvis per percocet pharmacy
  phone phoned physio picc plan plans plavix plus poa police polish poor portuguese post pre
  precedex prefers present prior protonix proxy pt pulse pump punjabi put quiet ran rang rash re
  read ready refused refuses rehab relapse renal report reports requests resident result results
  review right risk rocephin room rude russian sad safe safety said same sat sats saturday saw
  says scan seems seen sees seizure self sent sepsis seroquel service severe she short should
  shoulder shows sick signs similac since sister sits sitter skin sleeps sleepy slept sling so
  social somali some son soon sore spanish speaks speech spine spoke stable staff states status
  stays stent still stood stool stretcher stroke such sugar sunday support surgeon surgery sweaty
  symptoms tablets tachy tagalog taken takes taught taxi tazocin team teary telemetry tells temp
  test than that the theatre their them then therapy there these they thinks this those thought
  three threw through thursday till tired to today told tomorrow tonight too took trace trach
  transfer transport trivial trop tuesday turkish twice two tylenol unaware unclear under
  understands uneasy unhappy unit unknown unsafe unsteady unsure until unwell up update updated
  upon upset urdu urine us uses valium valve vanc vanco ventolin verified very via vietnamese
  visit visited visits vitals voicemail walker walks want wants ward warm was we weak wednesday
  weepy weight well went were what wheelchair when where which while whipple who whom whose why
  wife wishes with within without woke work works worried worse would wound wrong wrote xanax
  xarelto yes yesterday yet you zofran zosyn`);

const SUFFIX = joinAlternatives(`ed ing ly ful less ous ive [ai]ble [ts]ion ment ness [ae]nt [ae]nce
  ic al ary ory ate itis [oy]sis emia gram graphy scopy tomy ology ist ol pril sartan statin [ao]rin
  [iy]cin cillin oxacin pentin zole [aio][mdpt]ine [dsl]one [mz]ide [ae]pam olam xaban mab`);
const SUFFIX_PATTERN = new RegExp(`${SUFFIX}$`);

/** Returns whether lower-case `word` ends like an inflected word, a clinical term or a drug. */
export function hasNonNameSuffix(word) {
  return SUFFIX_PATTERN.test(word);
}
