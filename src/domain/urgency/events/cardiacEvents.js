import { BE, DETERMINER, FAILS_TO, SIDE } from '../../text/wordClasses.js';
import { createDrugPair, LATER_DAY, SUSPECTED, SWEATY } from './signWords.js';

const PAIN = 'pain|pains|px|pn|pane|ache|pressure|tightness|discomfort|heaviness|soreness';
const CHEST = 'chest|sternum|breastbone';
const REGION = `${SIDE}|central|centre|center|middle|mid|upper|lower|anterior|front`;
const CHEST_SITE = `${DETERMINER}? ${REGION}? ${REGION}? side? of? ${DETERMINER}? ${CHEST}`;

export const CARDIAC_EVENTS = [
  {
    reason: 'Chest pain',
    phrases: `chest wall? ${PAIN}, cp|c/p|sscp|chestpain, c . p,
      chest comma|and|/ ${SIDE}? arm|jaw|back|neck|shoulder|abdominal and|/? arm|jaw|back? ${PAIN},
      ${PAIN} #? /? #? is|was|radiating|starting? in|across|to|on|over|behind|under|from ${CHEST_SITE},
      ${PAIN} ${REGION} ${CHEST_SITE},
      substernal|retrosternal|midsternal|precordial|crushing|anginal|cardiac|pleuritic ${PAIN},
      chest ${BE}? very|really|still? hurts|hurting|sore|painful|tight|heavy,
      tight|heavy|crushing feeling|sensation? in? ${DETERMINER}? chest|chested,
      chest ${BE} like|on a|an|fire|someone|it,
      sitting|elephant|weight|band on|around|across ${DETERMINER}? chest,
      unstable|c/o|having|reports|new angina,
      angina|anginal at|on|episode|attack|x|tonight|now|not|unrelieved,
      ~radiate|spread to|into|down ${DETERMINER}? jaw`,
    pairs: [
      { subjects: 'jaw|epigastric pain, left|l arm pain|ache', predicates: SWEATY },
      {
        subjects: `${CHEST}|substernal|retrosternal|midsternal|precordial`,
        predicates: `~squeeze|crush|stab|ache|hurt|clutch|grab, gripping|burning|killing|vice|vise,
          tight|heavy|standing|pressing across|on|around`,
      },
      createDrugPair('gtn|ntg|nitro|nitroglycerin|anginine'),
    ],
    otherSenses: `chest ~tube|drain|port|xray|physio|infection, chest x ray,
      the|to|from chest pain unit|center|centre,
      spastic|quadriplegic|diplegic|hemiplegic|athetoid|ataxic|dyskinetic cp, cp angle|angles,
      cp since|from birth, cp comma? * contractures|spasticity,
      born with cp,
      gtn|ntg|nitro|nitroglycerin patch|paste|ointment`,
  },
  {
    reason: 'Heart attack',
    phrases: `stemi|nstemi|reinfarct|reinfarcted|reinfarction, heart attack, myocardial infarction,
      st elevation|elevations, having an? mi, acute|${SUSPECTED} acs|mi, cath lab activated`,
    pairs: [
      {
        subjects: 'troponin|troponins|trop|trops',
        predicates: 'positive|elevated|raised|rising|high|bumped|doubled',
      },
      {
        subjects: 'ecg|ekg|tele, st segment|segments',
        predicates: 'ischemic|ischaemic|tombstoning|elevation, st depression|changes',
      },
    ],
    routinePhrases: `stemi|nstemi ${LATER_DAY}, post|s/p stemi|nstemi|myocardial|heart`,
  },
  {
    reason: 'Cardiac arrest',
    phrases: `code blue|blew|99, code was|has? been? called, ~call a code, cardiac|pea|vf|cardiopulmonary arrest,
      coded|coding|recoded|arrested|arresting|cpr|rosc|asystole|asystolic|pulseless|defibrillated,
      ~rearrest, flatlined|lifeless, crash|arrest call|team, in|into pea, pea at|on|rhythm,
      chest|started|starting|doing compressions, compressions started|ongoing|commenced|in,
      no|without a? pulse|heartbeat, lost ${DETERMINER}|a? pulse|output, no cardiac output,
      no signs of life, no longer has a pulse, heart stopped,
      ~check|feel|look for? a? pulse comma|-? none|nothing|absent`,
    pairs: [
      {
        subjects: 'carotid|heartbeat, a pulse, find|feel pulse, cardiac output',
        predicates: `absent|impalpable, ${FAILS_TO} find|feel|get|palpate|detect`,
      },
    ],
    otherSenses: `no|a|lost pulse ox|oximeter|deficit, coding query|team|department|error,
      coded incorrectly, coded as|by|for billing|insurance|inpatient|outpatient|observation,
      color|colour|bar coded|coding,
      arrested by the? police, arrested for a? dui|dwi|theft|assault|possession,
      police|labor|labour|growth ${BE}? arrested`,
    precautionNouns: 'status|wishes|decision|discussion|certified|recert',
    routinePhrases: `s/p|post cardiac arrest ${LATER_DAY}, remains|still|is for cpr,
      for cpr and|comma full, ~want|decline|refuse|discuss|about cpr`,
  },
  {
    reason: 'Arrhythmia',
    phrases: `vt|vf|vtach|vfib|svt|torsades|rvr, v|vee tach|tack|fib, rapid|fast af|afib,
      wide|broad complex tachy|tachycardia, ventricular tachycardia|fibrillation, peaked t waves,
      complete heart block, third|3 rd? degree av|heart? block,
      icd|aicd|defib|defibrillator ${BE}? fired|firing|shocked|discharged, shock|shocks delivered`,
    pairs: [
      {
        subjects: 'pause|pauses',
        predicates: 'tele|telemetry|sinus|ecg|ekg|sec|secs|second|seconds',
      },
      {
        subjects: 'pacer|pacemaker|ppm|pacing',
        predicates: 'not|failure|failing|loss|lost to|of? ~capture, transcutaneous|external',
      },
      { subjects: 'shocked|cardioverted', predicates: 'j|joules|twice|emergently, x #' },
      createDrugPair('adenosine|atropine, amiodarone|amio bolus'),
    ],
    otherSenses: 'vt # ml, vt # on the? vent, peep|fio2 # %? vt, atropine eye? drops',
  },
];
