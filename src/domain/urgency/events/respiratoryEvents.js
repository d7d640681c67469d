import { BE, CANNOT, DETERMINER, FAILS_TO } from '../../text/wordClasses.js';
import { createDrugPair, CYANOTIC, ENLARGING, SUSPECTED } from './signWords.js';

const AIRWAY_TUBE = 'trach|trache|trachy|tracheostomy|ett';

export const RESPIRATORY_EVENTS = [
  {
    reason: 'Respiratory distress',
    phrases: `respiratory|resp distress|arrest|depression, acute|in|into respiratory|resp failure,
      stridor|stridulous|gasping|agonal|apneic|apnoeic|tripoding, silent chest,
      apnea|apnoea x|for|lasting|episode|episodes|#,
      severe|acute sob|dyspnea|dyspnoea|breathlessness,
      stopped|stops|not|isnt|wasnt|barely|hardly breathing, no longer breathing,
      ${FAILS_TO} breathe|breath, struggling|fighting|difficult|hard to|for breathe|breath,
      ${FAILS_TO} speak|talk|finish in|a? full? sentence|sentences,
      no breath sounds, no air entry|movement, no respiratory|resp effort, no chest rise|movement,
      no resps|respirations, no breathing $,

      ~turn|go blue|purple|dusky, central cyanosis, ${CYANOTIC} around|at the? lips|mouth,
      airway obstruction|obstructed|compromise|compromised, aspirated on|during|while,
      tension pneumo|pneumothorax|ptx, trachea|tracheal ${BE}? deviated|deviation,
      flash pulmonary, frothy pink sputum, pink frothy, massive|saddle|${SUSPECTED} pe,

      bagging, being bagged, emergently intubated, self extubated,
      ${AIRWAY_TUBE} tube? ${BE}? blocked|plugged|occluded, ${AIRWAY_TUBE} tube? is|popped out,
      accidental|unplanned decannulation|extubation, decannulated|extubated himself|herself,
      pulled out? ${DETERMINER}? own? ${AIRWAY_TUBE}`,
    pairs: [
      { subjects: 'airway', predicates: `losing|lost|threatened, ${FAILS_TO} ~protect|maintain` },
      { subjects: 'lips|face|tongue', predicates: CYANOTIC },
      {
        subjects: 'cyanotic|cyanosed',
        predicates: 'became|becoming|found|sudden|suddenly|now|drowsy|limp|floppy',
      },
      {
        subjects: 'breath|air',
        predicates: `${CANNOT} to? catch|get, gulping|hunger|fighting|struggling`,
      },
      {
        subjects: `accessory muscle|muscles, work of breathing, short|shortness of breath,
          wob|retractions|breathless|sob|asthma|labored|laboured`,
        predicates: 'exhausted|tiring|severe|severely|extreme|extremely|sudden|suddenly|acutely',
      },
      {
        subjects: 'breathing|resps|respirations, breath sounds, air entry, chest rise',
        predicates: 'absent|ceased|gurgling|grunting',
      },
      {
        subjects: 'sats|sat|spo2|saturation|saturations',
        predicates: '~plummet|crash, tanked|tanking|unrecordable',
      },
      {
        subjects: `${AIRWAY_TUBE}, breathing|et|chest tube|drain`,
        predicates:
          'dislodged|displaced|obstructed|disconnected|yanked, came|fell|fallen|coughed|ripped out, has come out',
      },
      { subjects: '~speak|talk', predicates: 'single|1 word|words' },
      {
        subjects: 'neck is? swelling|swollen|hematoma|haematoma',
        predicates: `hoarse, voice is? hoarse|muffled, hoarse|muffled voice,
          trouble|difficulty swallowing|breathing`,
      },
      {
        subjects: 'nrb|nonrebreather|bvm|ambu, non rebreather|rebreathe, bag valve, jaw thrust',
        predicates: 'put|placed|escalated|switched|applied|desatting, ~require|ventilate',
      },
      {
        subjects: '~intubate|reintubate, intubation',
        predicates: 'emergency|emergent|urgent|urgently|preparing|bedside, had to be',
      },
    ],
    otherSenses: `sleep apnea|apnoea, air mattress,
      breathe through ${DETERMINER}? nose, breathing deeply`,
  },
  {
    reason: 'Choking',
    phrases: 'choking|choked|heimlich, abdominal thrusts, back blows|slaps',
    pairs: [
      {
        subjects: 'throat|airway|windpipe',
        predicates: 'stuck|lodged|blocked|obstructed|occluded|obstructing',
      },
    ],
    otherSenses: '~choke up|back',
  },
  {
    reason: 'Anaphylaxis',
    phrases: `anaphylaxis|anaphylactic|angioedema, severe allergic reaction,
      throat ${BE}? tight|tightness|tightening, tongue|lip|lips ${BE}? swelling|swollen,
      swollen tongue|lips, epipen used, used ${DETERMINER}? epipen, im epi|adrenaline|epinephrine`,
    pairs: [
      {
        subjects: 'tongue|lips|throat|airway',
        predicates: `swelled|swelling|puffy|puffed|puffing|closing|closed, ${ENLARGING}`,
      },
      {
        subjects: 'hives|urticaria|welts|wheals, allergic reaction, widespread rash, rash all over',
        predicates: `wheeze|wheezy|wheezing|hypotensive|hoarse|breathless|sob, short of breath,
          trouble|difficulty breathing, facial|face swelling|swollen`,
      },
      { subjects: 'face', predicates: 'puffing|puffed|swelling|swelled|blew up' },
    ],
  },
  {
    reason: 'Adrenaline given',
    pairs: [createDrugPair('epipen|epi|adrenaline|epinephrine')],
    otherSenses: `lidocaine|lignocaine|lido|bupivacaine with epi|epinephrine|adrenaline,
      epi|adrenaline|epinephrine * for suturing|sutures|biopsy`,
  },
];
