import { CANNOT, CYANOTIC, ENLARGING } from '../wordClasses.js';

/** Airway and breathing rules for `findDescribedEvents`. */
export const RESPIRATORY_RULES = [
  {
    reason: 'Choking',
    subjects: 'throat|airway|windpipe',
    predicates: 'stuck|lodged|blocked|obstructed|occluded|obstructing',
  },
  {
    reason: 'Respiratory distress',
    subjects: 'airway',
    predicates: `losing|lost|threatened, not|${CANNOT} to? protect|protecting|maintain|maintaining`,
  },
  { reason: 'Respiratory distress', subjects: 'lips|face|tongue', predicates: CYANOTIC },
  {
    reason: 'Respiratory distress',
    subjects: 'breath|air',
    predicates: `${CANNOT} to? catch|get, gulping|hunger|fighting|struggling`,
  },
  {
    reason: 'Respiratory distress',
    subjects: `accessory muscle|muscles, work of breathing, wob|retractions|breathless|sob|asthma,
      short|shortness of breath, labored|laboured`,
    predicates: 'exhausted|tiring|severe|severely|extreme|extremely|sudden|suddenly|acutely',
  },
  {
    reason: 'Respiratory distress',
    subjects: 'breathing|resps|respirations, breath sounds, air entry, chest rise',
    predicates: 'absent|ceased|gurgling|grunting',
  },
  {
    reason: 'Respiratory distress',
    subjects: 'sats|sat|spo2|saturation|saturations',
    predicates: 'plummeted|plummeting|crashed|crashing|tanked|tanking|unrecordable',
  },
  {
    reason: 'Respiratory distress',
    subjects: 'trach|trachy|tracheostomy|ett, breathing|et|chest tube|drain',
    predicates: 'dislodged|displaced|obstructed|disconnected|yanked, came|fell|coughed|ripped out',
  },
  {
    reason: 'Anaphylaxis',
    subjects: 'tongue|lips|throat|airway',
    predicates: `swelled|swelling|puffy|puffed|puffing|closing|closed, ${ENLARGING}`,
  },
  {
    reason: 'Anaphylaxis',
    subjects: 'hives|urticaria|welts|wheals, allergic reaction, widespread rash, rash all over',
    predicates: `wheeze|wheezy|wheezing|hypotensive|hoarse|breathless|sob, short of breath,
      trouble|difficulty breathing, facial|face swelling|swollen`,
  },
  {
    reason: 'Anaphylaxis',
    subjects: 'face',
    predicates: 'puffing|puffed|swelling|swelled|blew up',
  },
  {
    reason: 'Respiratory distress',
    subjects: 'speak|speaking|speaks|talk|talking',
    predicates: 'single|1 word|words',
  },
  {
    reason: 'Respiratory distress',
    subjects: 'neck is? swelling|swollen|hematoma|haematoma',
    predicates:
      'hoarse, voice is? hoarse|muffled, hoarse|muffled voice, trouble|difficulty swallowing|breathing',
  },
];
