import { CANNOT, DETERMINER } from '../wordClasses.js';

const MEDICINES = 'pills|tablets|meds|medication|paracetamol|tylenol|opioids';

/** Surgical, infection, obstetric and safety rules for `findDescribedEvents`. */
export const GENERAL_RULES = [
  {
    reason: 'Acute abdomen',
    subjects: 'abdomen|abdo|abd|belly|tummy|bowel',
    predicates: 'rigid|boardlike|peritonitic|perforated|perforation, board like, rock hard',
  },
  {
    reason: 'Wound dehiscence',
    subjects: 'wound|incision|staples|sutures|laparotomy|sternotomy',
    predicates: `gaping|popped|intestine|intestines|omentum, came|come|coming apart|open|undone,
      opened up, gave way, loop|loops of bowel`,
  },
  {
    reason: 'Sepsis',
    subjects: 'sepsis|septic|urosepsis|sirs|qsofa',
    predicates: 'meets|met|triggered|triggering|flagged|neutropenic|going|becoming, red flag',
  },
  {
    reason: 'Obstetric emergency',
    subjects: 'fhr|ctg|fetal|foetal|decel|decels|deceleration|decelerations',
    predicates: 'prolonged|late|brady|bradycardia|pathological|distress|sinusoidal',
  },
  {
    reason: 'Obstetric emergency',
    subjects: 'fundus|uterus|uterine',
    predicates: 'boggy|atonic|atony|rupture|ruptured|inverted',
  },
  {
    reason: 'Sepsis',
    subjects: 'rigors|rigoring|febrile',
    predicates: 'mottled|neutropenic|neutropenia, non blanching',
  },
  {
    reason: 'Suicide risk',
    subjects: 'live|living|alive, wake up, carry on, go on anymore|like, be here anymore',
    predicates:
      'doesnt|dont|not want|worth, no point|reason, nothing to, tired of, no longer wants',
  },
  {
    reason: 'Suicide risk',
    subjects: `${MEDICINES}|razor|blade|blades`,
    predicates: 'hoarding|hoarded|stockpiling|stockpiled|stash|stashed|hidden, saving|saved up',
  },
  {
    reason: 'Overdose',
    subjects: `${MEDICINES}|pill|heroin`,
    predicates: `empty * bottle|bottles|packet|packets|strips, took|taken|swallowed too many|much,
      injected|injecting|snorted`,
  },
  {
    reason: 'Medication error',
    subjects: 'dose|insulin|heparin|morphine|opioid|infusion|drug|medication|meds|blood',
    predicates: 'in error, by mistake, wrong patient|pt|dose|rate|drug|route',
  },
  {
    reason: 'Violence',
    subjects: 'staff|nurse|cna|rn|hca|aide|tech|sitter|security',
    predicates: 'threatened|threatening|punched|punching|assaulted|attacked|strangled|swung|lunged',
  },
  {
    reason: 'Violence',
    subjects: 'knife|gun|weapon|scissors',
    predicates: 'pulled|brandishing|waving|threatened|threatening|armed',
  },
  {
    reason: 'Missing patient',
    subjects: `pt|patient|him|security|police, not in ${DETERMINER}? bed|room`,
    predicates: `searching|awol, is|went|gone|reported missing, ${CANNOT} be found|located,
      ${CANNOT} to? locate`,
  },
  {
    reason: 'Missing patient',
    subjects: 'bed|room is|was|found? empty',
    predicates: `searching, ${CANNOT} to? find|locate`,
  },
];
