import { CANNOT, CYANOTIC, ENLARGING } from '../wordClasses.js';

/** Heart, circulation and bleeding rules for `findDescribedEvents`. */
export const CIRCULATORY_RULES = [
  {
    reason: 'Bleeding',
    subjects: 'oozing|ooze',
    predicates: 'heavily|profusely|despite|uncontrolled, wont|not stop|stopping',
  },
  {
    reason: 'Chest pain',
    subjects: 'jaw|epigastric pain, left|l arm pain|ache',
    predicates: 'diaphoretic|diaphoresis|sweaty|sweating|clammy',
  },
  {
    reason: 'Bleeding',
    subjects: 'pv|pr|blood|vaginal loss, lochia',
    predicates: 'heavy|large|massive|profuse|significant',
  },
  {
    reason: 'Chest pain',
    subjects: 'chest|sternum|breastbone|substernal|retrosternal|midsternal|precordial',
    predicates: `squeezed|squeezing|crushed|crushing|stabbing|burning|gripping|aching|aches|hurt,
      vice|vise|elephant|clutching|clutched|grabbing|grabbed|killing, pain|pressure behind|under,
      weight|band|tight|heavy|standing|pressing across|on|around`,
  },
  {
    reason: 'Heart attack',
    subjects: 'troponin|troponins|trop|trops',
    predicates: 'positive|elevated|raised|rising|high|bumped|doubled',
  },
  {
    reason: 'Heart attack',
    subjects: 'ecg|ekg|tele, st segment|segments',
    predicates: 'ischemic|ischaemic|tombstoning|elevation, st depression|changes',
  },
  {
    reason: 'Arrhythmia',
    subjects: 'pause|pauses',
    predicates: 'tele|telemetry|sinus|ecg|ekg, sec|secs|second|seconds',
  },
  {
    reason: 'Arrhythmia',
    subjects: 'pacer|pacemaker|ppm|pacing',
    predicates: 'not|failure|failing|loss|lost to|of? capture|capturing, transcutaneous|external',
  },
  {
    reason: 'Cardiac arrest',
    subjects: 'carotid|heartbeat, a pulse, cardiac output',
    predicates: `absent|impalpable, not|${CANNOT} to? find|feel|get|palpate|detect`,
  },
  {
    reason: 'Shock',
    subjects: 'bp|sbp|pressures, blood pressure',
    predicates: `unrecordable|unobtainable|undetectable|crashed|crashing|tanked|tanking,
      plummeted|plummeting, bottomed|bottoming out, ${CANNOT} to? get|obtain|record`,
  },
  {
    reason: 'Shock',
    subjects: 'hypotensive|hypotension|thready',
    predicates: 'profound|profoundly|severe|severely|refractory|despite|clammy|mottled|ashen',
  },
  { reason: 'Shock', subjects: 'clammy|sweaty|diaphoretic', predicates: 'grey|gray|ashen|mottled' },
  {
    reason: 'Limb ischemia',
    subjects: 'foot|leg|hand|arm|limb|toes|fingers|flap',
    predicates: `cold|cool and|comma? mottled|white|pale|${CYANOTIC},
      mottled|white|pale|${CYANOTIC} and|comma? cold, no|absent doppler|pulses|signal`,
  },
  {
    reason: 'Bleeding',
    subjects: 'blood',
    predicates: `filled|filling|full|soaked|soaking|saturated|drenched|puddle|pooled|dripping,
      gushed|gush|pumping|squirting|streaming|pouring|spurting|copious|vomit|vomited|emesis,
      spewed|spewing|heap|heaps|loads|bowlful|mouthful|mouthfuls, brought|bringing up`,
  },
  {
    reason: 'Bleeding',
    subjects: 'stool|stools|bm|poo|poop|motion|vomit|emesis|vomited|vomiting|aspirate',
    predicates: 'black|tarry|tar|maroon|bloody, bright|dark red',
  },
  {
    reason: 'Bleeding',
    subjects: 'drain|jp|hemovac|dressing|pad|pads|lochia|ng|ngt|stoma, chest tube',
    predicates: 'bright red, dumped|dumping|flooding|gushing, soaked|soaking through',
  },
  {
    reason: 'Bleeding',
    subjects: 'hematoma|haematoma, neck|groin swelling',
    predicates: `spreading|tense|pulsatile|rapidly, ${ENLARGING}`,
  },
  {
    reason: 'Bleeding',
    subjects: 'aaa|aneurysm|aorta|aortic|varices|ectopic|spleen',
    predicates: 'rupture|ruptured|leaking|burst|dissection|dissecting',
  },
  {
    reason: 'Transfusion reaction',
    subjects: 'transfusion|prbc|prbcs|platelets|ffp, unit of blood, into the? blood|unit',
    predicates: 'rigors|rigoring|chills|hives|wheeze|wheezing|spiked|febrile, back|flank|loin pain',
  },
  {
    reason: 'Stoma or flap ischemia',
    subjects: 'stoma|ostomy|colostomy|ileostomy|flap',
    predicates:
      'dusky|necrotic|ischemic|ischaemic|mottled, looks|turning|turned|going black|purple|blue',
  },
  {
    reason: 'Central line dislodged',
    subjects:
      'cvc|picc|vascath|permcath, central|arterial|art line, dialysis|hd catheter|cath|line',
    predicates: 'dislodged|yanked, ripped|fell out, pt|patient|he|she pulled out',
  },
  {
    reason: 'Extravasation',
    subjects: 'extravasation|extravasated',
    predicates: `chemo|chemotherapy|vesicant|doxorubicin|vincristine|levophed|norepinephrine,
      noradrenaline|dopamine|pressor|amiodarone|calcium|potassium`,
  },
];
