import { CANNOT, DETERMINER, SIDE } from '../wordClasses.js';

/** Consciousness, seizure, stroke and fall rules for `findDescribedEvents`. */
export const NEUROLOGICAL_RULES = [
  {
    reason: 'Unresponsive',
    subjects: 'slumped|limp|floppy|shook|shouted|staring',
    predicates: 'no response|reaction, not responding|answering|reacting',
  },
  {
    reason: 'Fall',
    subjects: 'buckled|thud|overbalanced|stumbled, gave way|out',
    predicates: 'floor|ground|lying|lowered|landed, eased|went|guided * down',
  },
  {
    reason: 'Unresponsive',
    subjects: 'sternal|trap|trapezius rub|squeeze, painful|noxious stimuli|stimulus, to pain',
    predicates: 'only|nothing|barely|groans|moans|grunts|needed|required',
  },
  {
    reason: 'Unresponsive',
    subjects: 'gcs|consciousness, conscious level|state',
    predicates: 'drop|dropped|dropping|fell|fallen|falling|down|declining|decreasing|deteriorating',
  },
  {
    reason: 'Seizure',
    subjects: 'jerking|jerks|twitching|shaking|thrashing',
    predicates: `stiff|stiffened|rigid|rhythmic|rhythmically|frothing|foaming, whole|entire body,
      all #? limbs|extremities, arms and legs, not responding, bit|bitten ${DETERMINER}? tongue`,
  },
  {
    reason: 'Stroke signs',
    subjects: 'face|facial|mouth|smile',
    predicates: `lopsided|crooked|uneven|asymmetric|asymmetrical|twisted|sagging|droop|drooping,
      pulled|pulling|dropped to|on the? ${SIDE}`,
  },
  {
    reason: 'Stroke signs',
    subjects: `${SIDE} arm|leg|side|sided|hand|grip, rue|lue|rle|lle`,
    predicates: `flaccid|floppy|drift|drifting|drifts|neglect|paralyzed|paralysed,
      ${CANNOT} to? lift|move|feel, went|gone|suddenly|newly weak|numb|dead|limp|clumsy|heavy, sudden|new onset? weakness|numbness`,
  },
  {
    reason: 'Stroke signs',
    subjects: `speech|aphasia|aphasic|dysphasia|dysphasic|dysarthria, word finding,
      loss|lost of? vision|sight, vision|visual loss, severe headache`,
    predicates: 'sudden|suddenly|acute|acutely|newly|gibberish, new onset',
  },
  {
    reason: 'Stroke signs',
    subjects: 'words',
    predicates: `${CANNOT}|struggling|trouble to? get|getting|find|finding|form`,
  },
  {
    reason: 'Stroke signs',
    subjects: 'pupil|pupils',
    predicates: 'unequal|fixed|blown|nonreactive|unreactive, non|not reactive|reacting',
  },
  {
    reason: 'Fall',
    subjects: 'on|onto|off the? bathroom|bedroom|shower|toilet? floor|ground',
    predicates: 'found|sprawled|crumpled|kneeling|crawling|thud|crash|hoisted, ended|wound up',
  },
];
