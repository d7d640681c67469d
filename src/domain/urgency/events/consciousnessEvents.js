import { BE, CANNOT, DETERMINER, FAILS_TO, NOT, PATIENT } from '../../text/wordClasses.js';
import {
  BODY_PARTS,
  CONDITIONS,
  DEVICES,
  HOLLOW_STRUCTURES,
  MEASUREMENTS,
  OBJECTS,
} from './nouns.js';
import { createDrugPair, ROUTINE_PROTOCOL, WORKUP } from './signWords.js';

/** What an unresponsive patient fails to respond to. */
export const STIMULI =
  'narcan|naloxone|sound|' +
  'voice|verbal|speech|name|questions|commands|touch|tactile|pain|painful|noxious|sternal|rub|' +
  'squeeze|shake|shaking|shouting|stimuli|stimulus|stimulation|stim|anything|anyone|me|us|staff';
const ROUSE = 'rouse|arouse|wake|awaken|roused|aroused|woken|awakened';
const APPLIANCES =
  'brace|tlso|collar|boot|helmet|prosthesis|prosthetic|orthotic|garment|wheelchair';
const HANDOUTS = '~med|medication|tray|meal|snack|menu|leaflet|magazine|form|blanket';

export const CONSCIOUSNESS_EVENTS = [
  {
    reason: 'Unresponsive',
    phrases: `unresponsive|unresponsiveness|unresp|nonresponsive|unconscious|obtunded|comatose,
      unrousable|unarousable|unrouseable|unwakeable|stuporous, out cold,
      un|non|not|less|barely|minimally|poorly responsive|rousable|arousable|conscious,
      no longer responsive|responding|rousable, stopped responding,
      reduced|decreased|altered level? of? consciousness|loc|gcs|responsiveness,

      ${CANNOT}|wont|wouldnt|difficult|hard|impossible to? be? ${ROUSE}, not waking|rousing,
      can|could|will|would not be? ${ROUSE}, not able to ${ROUSE},
      ${FAILS_TO} get|keep * awake, difficult|hard to get|keep * awake,
      ${FAILS_TO} get a|any response from|out of? him|her|pt|patient,
      ${FAILS_TO} ~respond|react|wake|rouse to|with ${DETERMINER}|any|a? ${STIMULI},
      ${FAILS_TO} ~open ${DETERMINER}? eyes to ${STIMULI}, no response|reaction * ${STIMULI},
      ${PATIENT}|found ${BE}? not|isnt|wasnt responding, ${PATIENT} does|did? ${NOT} respond $,
      not responding $,
      ~respond|responsive only to pain,
      avpu|acvpu is|of|=|:? p|u, slumped over|forward, found * slumped, went limp|floppy`,
    pairs: [
      {
        subjects: 'slumped|limp|floppy|shook|shaken|shouted|staring',
        predicates: `no response|reaction, ${FAILS_TO} ~respond|answer|react`,
      },
      {
        subjects: 'sternal|trap|trapezius rub|squeeze, painful|noxious stimuli|stimulus, to pain',
        predicates: 'only|nothing|barely|groans|moans|grunts|needed|required',
      },
      {
        subjects: 'gcs|consciousness, conscious level|state',
        predicates: '~drop|fall|decline|decrease|deteriorate, down',
      },
    ],
    otherSenses: `due|secondary to pain, to pain ~med|medication|medicine|relief|killer|team|control|management,
      unresponsive|nonresponsive|responsive to * ~page|bleep|message|voicemail|email|text,
      ${CONDITIONS}|${MEASUREMENTS} ${BE}? not responding $`,
  },
  {
    reason: 'Collapse',
    phrases: `~collapse, recollapsed|syncope|syncopal|syncopized|fainted|fainting|faints,
      blackout|blackouts|vasovagal|vagaled|vagalled, had a faint in|on|at|while|when,
      had a faint $, ~pass|black out,
      ~lose|loss of? consciousness, brief|had|+|positive loc, episode of loc,
      loc x|for|lasting about? # s|sec|secs|seconds|min|mins|minute|minutes, loc at # $,
      went|was out for * #? seconds|secs`,
    otherSenses: `~collapse of? the? left|right|l|r? lower|middle|upper? ${HOLLOW_STRUCTURES},
      t|l|c # collapse, collapse and|/ consolidation, ~collapse in|into|with giggles|laughter|tears,
      ~pass out the? ${HANDOUTS}, blackout ~curtain|blind, power blackout`,
    routinePhrases: `syncope ${WORKUP}, here for syncope`,
  },
  {
    reason: 'Seizure',
    phrases: `~seize|reseize|convulse, seizure|seizures|sz|szs|convulsion|convulsions|gtc|gtcs,
      postictal, post ictal, tonic clonic, grand mal, status epilepticus, in status $,
      ~have|into a|another fit, epileptic|witnessed fit, ${PATIENT}|just fitted at|again|twice,
      started|stopped|is|was|still|found|pt|patient|began|now fitting, fitting now|again|since|at|on,
      fitting $,
      fitted|fitting for|x about? #, ~fit lasting|lasted|x about? #,
      generalized|generalised|rhythmic jerking|twitching, jerking * limbs|extremities,
      jerking of|in? both arms, eyes rolled|rolling back, lip smacking,
      staring|absence spell|episode, foaming|frothing at the? mouth`,
    pairs: [
      {
        subjects: 'jerking|jerks|twitching|shaking|thrashing',
        predicates: `stiff|stiffened|rigid|rhythmic|rhythmically|frothing|foaming,
          whole|entire body, all #? limbs|extremities, arms and legs, not responding,
          bit|bitten ${DETERMINER}? tongue`,
      },
      createDrugPair('diastat|buccolam, buccal|rectal|intranasal|pr midazolam|diazepam'),
    ],
    otherSenses: `${BODY_PARTS}|${DEVICES}|leg|legs|it ${BE}? ~seize up,
      seized by the? security|police|staff, seized the chance|opportunity|moment, anti seizure,
      fitting well|fine|ok|okay|poorly|properly|better|badly|loosely|snugly, a fit of,
      ${OBJECTS}|${APPLIANCES} ${BE}? not? fitting, a|for|ill|loose|tight|poorly|well fitting`,
    precautionNouns: `~pad|bumper|med|medication|medicine|drug|helmet|dog|alarm|mat,
      ${ROUTINE_PROTOCOL},
      plan|watch|monitoring|control|threshold|history|hx,
      rescue|first ~med|medication|plan|aid`,
    routinePhrases: `seizure ${WORKUP}, seizures are|have? been? well? controlled`,
  },
];
