import { BE, DETERMINER, PATIENT } from '../../text/wordClasses.js';

export const SURGICAL_EVENTS = [
  {
    reason: 'Acute abdomen',
    pairs: [
      {
        subjects: 'abdomen|abdo|abd|belly|tummy|bowel',
        predicates: 'rigid|boardlike|peritonitic|perforated|perforation, board like, rock hard',
      },
    ],
  },
  {
    reason: 'Wound dehiscence',
    phrases: `~dehisce|eviscerate, dehiscence|evisceration, wound|incision ${BE}? burst|split,
      bowel|bowels ${BE}? visible|protruding, can|could see ${DETERMINER}? ~bowel|intestine`,
    pairs: [
      {
        subjects: 'wound|incision|staples|sutures|laparotomy|sternotomy',
        predicates: `gaping|popped|intestine|intestines|omentum, ~come apart|open|undone,
          opened up, gave way, loop|loops of bowel`,
      },
    ],
  },
  {
    reason: 'Stoma or flap ischemia',
    pairs: [
      {
        subjects: 'stoma|ostomy|colostomy|ileostomy|flap',
        predicates: 'dusky|necrotic|ischemic|ischaemic|mottled, ~look|turn|go black|purple|blue',
      },
    ],
    otherSenses: 'skin tear flap',
  },
  {
    reason: 'Central line dislodged',
    pairs: [
      {
        subjects: `cvc|picc|vascath|permcath, central|arterial|art line,
          dialysis|hd catheter|cath|line`,
        predicates: `dislodged|yanked, ripped|fell out, ${PATIENT} pulled out`,
      },
    ],
    otherSenses: 'picc|cvc line? dressing|cap, central|arterial|art line dressing|cap',
  },
  {
    reason: 'Extravasation',
    pairs: [
      {
        subjects: 'extravasation|extravasated',
        predicates: `chemo|chemotherapy|vesicant|doxorubicin|vincristine|levophed|norepinephrine,
          noradrenaline|dopamine|pressor|amiodarone|calcium|potassium`,
      },
    ],
  },
];
