import { OTHER_PEOPLE } from '../../text/cues/personCues.js';
import { BE, CANNOT, DETERMINER, NOT } from '../../text/wordClasses.js';
import { createDrugPair, LATER_DAY, SUSPECTED } from './signWords.js';

const MEDICINES = 'pills|tablets|meds|medication|paracetamol|tylenol|opioids';
const SELF = 'himself|herself|themselves|myself|self';
const STAFF = 'nurse|cna|rn|hca|aide|tech|sitter';

export const SAFETY_EVENTS = [
  {
    reason: 'Suicide risk',
    phrases: `suicidal|ligature|noose, suicide attempt|plan|note, goodbye ~letter|note,
      ~attempt|commit|threaten|contemplate|consider|of|about suicide, self ~harm|inflict,
      ~kill|hang|harm|shoot ${SELF}, ~hurt|cut ${SELF} on purpose, deliberately ~hurt|cut ${SELF},
      ~want to die, ~wish * dead, better off dead, thoughts of hurting|dying|ending,
      ~end|take ${DETERMINER} own? life, ~end it all, ~try|attempt to strangle|overdose,
      ~plan|intent|threaten|go|want to jump|od|overdose, will|would|he'll|she'll|i'll jump off|from|out,
      ~plan|intent|threaten|want to hurt|cut ${SELF}, attempted|found hanging|strangulation,
      ~cut|slash|slit ${DETERMINER}|both? own? wrist|wrists|throat,
      ~cut|slash ${DETERMINER}? own? arm|arms|forearm|thigh|thighs|${SELF} with a? razor|blade|knife,
      cord|sheet|belt|tubing * around|round ${DETERMINER}? neck, si with a? plan|intent,
      ~endorse|express|report|voice|verbalize|verbalise|active|+ si`,
    pairs: [
      {
        subjects: 'live|living|alive, wake up, carry on, go on anymore|like, be here anymore',
        predicates: `${NOT} want|worth, no point|reason, nothing to, tired of,
          no longer wants`,
      },
      {
        subjects: `${MEDICINES}|razor|blade|blades`,
        predicates: '~hoard|stockpile|stash, hidden, saving|saved up',
      },
    ],
    otherSenses: `live|living alone|at|in|there|will, live|living with ${DETERMINER}? ${OTHER_PEOPLE},
      die at home, die peacefully|naturally, wake up for|at|early|yet`,
  },
  {
    reason: 'Overdose',
    phrases: `overdose|overdosed|od'd, opioid|opiate|heroin|intentional|an|${SUSPECTED} od,
      took|taken|swallowed|ingested a|the|an? whole|entire|handful bottle|packet|pack|box|of,
      ingested about? #, took|swallowed about? 10|12|15|16|20|24|30|40|50 paracetamol|pills|tablets,
      took|taken|swallowed all of? ${DETERMINER} home|own|sleeping|pain ${MEDICINES} at once,
      swallowed|ingested|drank a|some? bleach|battery|batteries|razor|sanitizer,
      naloxone|narcan # mg|mcg iv|im? given, pinpoint pupils, pupils ${BE}? pinpoint`,
    pairs: [
      {
        subjects: `${MEDICINES}|pill|heroin`,
        predicates: `empty * ~bottle|packet|strip, took|taken|swallowed too many|much,
          injected|injecting|snorted`,
      },
      createDrugPair('naloxone|narcan|flumazenil|charcoal'),
    ],
    routinePhrases: `overdose ${LATER_DAY}`,
  },
  {
    reason: 'Medication error',
    phrases: `med|medication|drug error, ~give|receive|get a? double|duplicate the? dose,
      ~give|receive|get|take another ~patient|pt ~med|medication|dose,
      x|times|twice|double the ordered|prescribed rate|dose`,
    pairs: [
      {
        subjects: 'dose|insulin|heparin|morphine|opioid|infusion|drug|medication|meds|blood',
        predicates: 'in error, by mistake, wrong patient|pt|dose|rate|drug|route',
      },
    ],
  },
  {
    reason: 'Missing patient',
    phrases: `eloped|absconded, missing from the? ward|unit, code pink|yellow,
      left the ward|unit|hospital|building without telling|informing|notifying,
      ${CANNOT} to? find the? pt|patient anywhere|on|in, ${CANNOT} to? find the? pt|patient $`,
    pairs: [
      {
        subjects: `pt|patient|him|security|police, not in ${DETERMINER}? bed|room`,
        predicates: `searching|awol, is|went|gone|reported missing, ${CANNOT} be found|located,
          ${CANNOT} to? locate`,
      },
      {
        subjects: 'bed|room is|was|found? empty',
        predicates: `searching, ${CANNOT} to? find|locate`,
      },
    ],
    otherSenses: `missing ${DETERMINER}|a|an|#|teeth|home`,
  },
  {
    reason: 'Violence',
    phrases: `code grey|gray|black|white|violet, bit|kicked a|the? ${STAFF}|staff,
      hit|slapped|struck|shoved|headbutted a|an|the ${STAFF}`,
    pairs: [
      {
        subjects: `${STAFF}|staff|security`,
        predicates:
          'threatened|threatening|punched|punching|assaulted|attacked|strangled|swung|lunged',
      },
      {
        subjects: 'knife|gun|weapon|scissors',
        predicates: 'pulled|brandishing|waving|threatened|threatening|armed',
      },
    ],
    otherSenses: 'nurse call|button|bell|light',
  },
];
