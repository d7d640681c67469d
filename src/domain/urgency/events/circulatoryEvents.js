import { BE, CANNOT, DETERMINER, FAILS_TO } from '../../text/wordClasses.js';
import { createDrugPair, CYANOTIC, ENLARGING, SWEATY, WORKUP } from './signWords.js';

const EXPEL = '~vomit|puke|spew|throw|cough|choke|spit|pass|suction|lose';
const EXCRETA = 'stool|stools|bm|poo|poop|motion|diarrhea|diarrhoea|vomit|emesis|aspirate';
const RAPID_PERIOD = 'in|within|every|an|per';

export const CIRCULATORY_EVENTS = [
  {
    reason: 'Bleeding',
    phrases: `~bleed|rebleed|nosebleed|hemorrhage|haemorrhage|exsanguinate, rebled|epistaxis,
      ~rehemorrhage|rehaemorrhage,
      hematemesis|haematemesis|hemoptysis|haemoptysis|melena|melaena|malaena|hematochezia,
      haematochezia|brbpr|pph|gib|ugib|lgib|mtp, massive transfusion, coffee ground|grounds,
      subdural|epidural|expanding hematoma|haematoma, frank|gross|heavy hematuria|haematuria,

      ${EXPEL} up? some? blood, ${EXPEL} up? #? * of|red|fresh|ml|mls blood,
      ~pass|gush|spurt|pour|ooze|hose large? blood|clots, large|big|huge blood? clots,
      large|big blood? clot passed, frank|fresh|bright red? blood, nothing but blood,
      pool|lot|lots|amount|amounts of? blood, covered|soaked|saturated with|in blood,
      arterial spurt|spurting,
      blood everywhere|pr|pv, blood all over, blood per rectum|vagina, blood running down|out,
      blood * from|of ${DETERMINER}? mouth|nose|ear|rectum|trach|wound|incision|fistula,
      blood noted|seen? in ${DETERMINER}? ${EXCRETA}|sputum|toilet|ng|ngt|stoma|ostomy,
      blood ~ooze|seep|leak|come through, dressing|pad ${BE}? saturated|soaked comma? bright red,
      ~saturate|soak through? #|a? peri? pad|pads ${RAPID_PERIOD},
      pad|pads ${BE}? soaked|saturated in|within under? #`,
    pairs: [
      {
        subjects: 'oozing|ooze',
        predicates: 'heavily|profusely|despite|uncontrolled|nonstop, wont|not stop|stopping',
      },
      {
        subjects: 'pv|pr|blood|vaginal loss, lochia|ebl',
        predicates: 'heavy|large|massive|profuse|significant|climbing|ongoing',
      },
      {
        subjects: 'blood',
        predicates: `~fill|soak|saturate|drench|pool|puddle|gush|squirt|stream|pour|spurt,
          ~heap|bowlful|mouthful, full|dripping|pumping|copious|loads|vomit|vomited|emesis,
          brought|bringing up`,
      },
      {
        subjects: `${EXCRETA}|vomited|vomiting`,
        predicates: 'black|tarry|tar|maroon|bloody, bright|dark red',
      },
      {
        subjects: 'drain|jp|hemovac|dressing|pad|pads|lochia|ng|ngt|stoma, chest tube',
        predicates: 'bright red, dumped|dumping|flooding|gushing, soaked|soaking through',
      },
      {
        subjects: 'hematoma|haematoma, neck|groin swelling',
        predicates: `spreading|tense|pulsatile|rapidly, ${ENLARGING}`,
      },
      {
        subjects: 'aaa|aneurysm|aorta|aortic|varices|ectopic|spleen',
        predicates: 'rupture|ruptured|leaking|burst|dissection|dissecting',
      },
      createDrugPair('kcentra|octaplex|beriplex|uncrossmatched, o neg|negative'),
    ],
    otherSenses: `blood ~pressure|sugar|glucose|count|culture|test|work|gas|draw|thinner|result,
      blood tinged|streaked, lost blood return, has bled score, has - bled,
      bleeding time|heart, ~bleed the? iv? line|tubing|air, bled by the? phlebotomy|phlebotomist|lab,
      difficult|hard|easy to bleed, subconjunctival|splinter hemorrhage|haemorrhage,
      normal|usual|light menstrual bleeding, black coffee|tea,
      small|scant|tiny amount of? blood on|in the? gauze|dressing|bandage|urine,
      stool softener|chart, emesis|vomit bag|bowl, soaked through after|in the|a? shower|bath,
      ~soak through with|comma serous|urine|sweat|exudate|pus|clear|weeping|incontinent,
      stoma is? bright red and|comma moist|budded|healthy|warm`,
    precautionNouns: 'history|hx|scale|checks',
    routinePhrases: `bleed ${WORKUP}, here for upper|lower? gi bleed, bleeding is? wnl,
      bleeding is? within normal`,
  },
  {
    reason: 'Shock',
    phrases: `septic|cardiogenic|hypovolemic|hypovolaemic|hemorrhagic|haemorrhagic shock,
      in|into shock`,
    pairs: [
      {
        subjects: 'bp|sbp|pressures, blood pressure',
        predicates: `unrecordable|unobtainable|undetectable, ~crash|tank|plummet,
          bottomed|bottoming out, ${CANNOT} to? get|obtain|record`,
      },
      {
        subjects: 'hypotensive|hypotension|thready',
        predicates: `profound|profoundly|severe|severely|refractory|despite|clammy|mottled|ashen,
          unresponsive|not responding? to fluid|fluids|bolus`,
      },
      { subjects: SWEATY, predicates: 'grey|gray|ashen|mottled' },
      createDrugPair(`levophed|norepi|norepinephrine|norad|noradrenaline|metaraminol,
        pressor|pressors|vasopressors, fluid resus|resuscitation, rapid infuser`),
    ],
    otherSenses: 'in shock about|over, in shock at|after|from the news|diagnosis',
    routinePhrases: 'shock has? resolved',
  },
  {
    reason: 'Limb ischemia',
    phrases: `acute limb ischemia|ischaemia, compartment syndrome, lost * pulse|pulses,
      ${FAILS_TO} doppler, pain out of proportion`,
    pairs: [
      {
        subjects: 'foot|leg|hand|arm|limb|toes|fingers|flap',
        predicates: `cold|cool and|comma? mottled|white|pale|${CYANOTIC},
          mottled|white|pale|${CYANOTIC} and|comma? cold, no|absent doppler|pulses|signal`,
      },
    ],
  },
  {
    reason: 'Transfusion reaction',
    phrases: `transfusion|hemolytic|haemolytic reaction, trali, reaction to the? blood|transfusion`,
    pairs: [
      {
        subjects: 'transfusion|prbc|prbcs|platelets|ffp, unit of blood, into the? blood|unit',
        predicates: `rigors|rigoring|chills|hives|wheeze|wheezing|spiked|febrile,
          back|flank|loin pain`,
      },
    ],
  },
];
