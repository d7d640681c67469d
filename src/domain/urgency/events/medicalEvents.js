import { PATIENT } from '../../text/wordClasses.js';
import { TREATMENTS } from './nouns.js';
import { createDrugPair, SUMMONED, SUSPECTED } from './signWords.js';

const OLIGURIA_DURATION = '8|9|10|11|12|14|16|18|24 h|hr|hrs|hours';
const DROWSY = 'lethargic|somnolent|drowsy';

export const MEDICAL_EVENTS = [
  {
    reason: 'Rapid response',
    phrases: `rapid response|responses|respond|responds, rrt|rrt'd|mert|met'd, medical emergency,
      met call|calls|called|activated|team|review, met at|@ # for, ~call a met|rapid|rr, called rapid,
      rapid|rr|ert|met team? was|has? been? called|activated,
      emergency call made|placed|put, peri arrest,
      pulled|pressed the? emergency, 2222 call, put out a? 2222`,
    pairs: [
      {
        subjects: 'met|code|resus|emergency|pert|airway team, ccot, critical care outreach',
        predicates: SUMMONED,
      },
      {
        subjects: `dr|doctor|md|reg|registrar|resident|consultant|surgeon|intensivist|provider|sho,
          icu|itu|outreach|anaesthetist|anaesthetics|anesthesia|hospitalist|rt`,
        predicates: `urgently|emergently, fast|crash bleep|bleeped|paged, paged|called|bedside stat,
          stat page|paged|to`,
      },
      {
        subjects: 'staff assist, emergency|code|panic|duress|arrest alarm|bell|button|buzzer|cord',
        predicates: 'hit|pulled|pressed|pushed|activated|called|rang',
      },
      { subjects: '911|999|000|2222', predicates: 'called|dialed|dialled|rang|phoned' },
      {
        subjects: 'crash|code|resus|arrest cart|trolley, aed|defib|defibrillator',
        predicates: 'brought|opened|grabbed|fetched|attached|applied|charged, pads on',
      },
      { subjects: 'met|mer criteria', predicates: 'call, in met' },
    ],
    otherSenses: `rapid response to * ${TREATMENTS}|fluids|bolus|oxygen,
      goal|goals|criteria|needs met, rrt dependent`,
    precautionNouns: 'number',
    routinePhrases: `for met calls, for cpr or|and met calls,
      nurse|rn|team rounded|rounding`,
  },
  {
    reason: 'Deterioration',
    phrases: `rapidly|acutely|suddenly ~deteriorate|decompensate, acute|sudden|rapid deterioration,
      ~deteriorate|decompensate rapidly|quickly|fast|suddenly, critically unwell,
      ${PATIENT} is? crashing|deteriorating|decompensating, going downhill fast|quickly,
      no longer ~follow|obey commands, now not ~follow|obey commands, stopped ~follow|obey commands,
      increasingly ${DROWSY}, much more ${DROWSY}, harder to wake|rouse|arouse`,
    routinePhrases: 'as expected',
  },
  {
    reason: 'Sepsis',
    phrases: `sepsis alert|call|6|pathway|protocol|bundle|workup|w/u, code sepsis,
      sepsis screen|screening is|was? positive|+, positive for sepsis,
      severe|${SUSPECTED} sepsis|septic, is|now|looks|looking septic, septic $`,
    pairs: [
      {
        subjects: 'sepsis|septic|urosepsis|sirs|qsofa',
        predicates: 'meets|met|flagged|neutropenic|going|becoming, ~trigger, red flag',
      },
      {
        subjects: 'rigors|rigoring|febrile',
        predicates: 'mottled|neutropenic|neutropenia, non blanching',
      },
    ],
  },
  {
    reason: 'Hypoglycemia',
    phrases: `severe|symptomatic hypo|hypoglycemia|hypoglycaemia,
      hypoglycemic|hypoglycaemic|hypo episode|event`,
    pairs: [createDrugPair('glucagon|glucogel|hypostop, d 50, hypo kit|box, glucose gel')],
  },
  {
    reason: 'Critical glucose',
    phrases: `in|into|${SUSPECTED} dka|hhs, glucometer|meter|bg|bgl ~read lo|hi`,
  },
  {
    reason: 'Low urine output',
    phrases: `no urine output? for|in|x ${OLIGURIA_DURATION}, now|newly anuric|oliguric,
      not passed any? urine for|in ${OLIGURIA_DURATION},
      urine|uo|uop output? is|of|only|<? 0|5|10|15 ml|mls|cc /|per|an h|hr|hour`,
  },
  {
    reason: 'Critical result',
    phrases: 'critical|panic ~lab|result|value|troponin|trop, troponin|trop * critical',
  },
  {
    reason: 'Urgent investigation',
    pairs: [
      { subjects: 'ecg|ekg|cta, head ct, ct head|brain', predicates: 'stat|urgent|emergent' },
    ],
  },
  {
    reason: 'Obstetric emergency',
    phrases: 'eclampsia|eclamptic|abruption, cord prolapse, prolapsed cord, shoulder dystocia',
    pairs: [
      {
        subjects: 'fhr|ctg|fetal|foetal|decel|decels|deceleration|decelerations',
        predicates: 'prolonged|late|brady|bradycardia|pathological|distress|sinusoidal',
      },
      {
        subjects: 'fundus|uterus|uterine',
        predicates: 'boggy|atonic|atony|rupture|ruptured|inverted',
      },
    ],
    otherSenses: 'pre eclampsia|eclamptic',
  },
];
