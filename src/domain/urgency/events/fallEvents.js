import { DETERMINER, PATIENT, PATIENT_OBJECT, SIDE, WEEKDAY } from '../../text/wordClasses.js';
import { MEASUREMENTS, OBJECTS } from './nouns.js';
import { LATER_DAY, ROUTINE_PROTOCOL } from './signWords.js';

const ROOM = 'bathroom|br|bedroom|shower|toilet|hall|hallway|corridor|doorway';
const FLOOR = `${DETERMINER}? ${ROOM}? floor|flr|ground|lino|carpet|tiles|deck`;
const SEAT = 'bed|chair|wheelchair|w/c|commode|bsc|toilet|recliner|stretcher|trolley|cot|crib';
const BODY_PART = '~bottom|buttock|back|hip|knee|side|face|head|shoulder|arm|elbow|wrist|tailbone';
const POSTURE = 'lying|laying|sitting|kneeling|crumpled|sprawled|wedged';

export const FALL_EVENTS = [
  {
    reason: 'Fall',
    phrases: `~fall, refell|fof|glf|tumbled|faceplanted, face planted, ~take|have a tumble|spill,

      ~find|discover * on ${FLOOR}, ~find|discover|land * on ${DETERMINER}? floor|fall|crash? mat,
      found * on ${DETERMINER}? knees, found * on all fours|4, found ${PATIENT_OBJECT}? face? down,
      found * in a heap, found * between the? ${SEAT} and,
      found ${PATIENT_OBJECT}? ${POSTURE} beside|by|next|under to? the? bed|toilet,
      found ${PATIENT_OBJECT}? lying|laying|crumpled|sprawled in the? ${ROOM},
      found * on ${DETERMINER} ${BODY_PART} in|by the? ${ROOM},
      ${POSTURE}|sat|landed|down|up|is|was|pt|patient|observed|noted|seen hard? on ${FLOOR},
      on ${FLOOR} beside|by|next|when, picked|helped|hoisted|lifted|got * off|from ${FLOOR},

      slipped|tripped on|in|over|and|while|when|getting|going|coming|walking|trying,
      slipped|tripped $, landed on ${DETERMINER}? ${SIDE}? ${BODY_PART}, ~hit ${FLOOR},
      slid|slipped|lowered|assisted|eased|guided|dropped|slumped|crumpled|sank|went * to|onto ${FLOOR},
      slid|slipped|rolled|toppled out|off|from the? * ${SEAT}, toppled|keeled over,
      missed the? chair|bed|step and, lost ${DETERMINER}? balance|footing and? landed|went|hit,
      ~leg|knee gave|buckled way|out? and * down|landed, ~leg|feet went out? from under,
      ${PATIENT} went down hard|in|on,
      fall was? not seen|observed,
      head strike, headstrike, ~hit|strike|bang|bump|smack|crack ${DETERMINER}? head`,
    pairs: [
      {
        subjects: 'buckled|thud|overbalanced|stumbled, gave way|out',
        predicates: 'floor|ground|lying|lowered|landed, eased|went|guided * down',
      },
      {
        subjects: `on|onto|off ${FLOOR}`,
        predicates: 'found|sprawled|crumpled|kneeling|crawling|thud|crash|hoisted, ended|wound up',
      },
    ],
    otherSenses: `~fall straight|right|fast|sound|quickly|easily? back? asleep,
      ~fall and|or ~stay asleep, ~fall straight|right? back|off? to sleep, ~fall into a? * sleep,
      ~fall apart|short|ill|sick|pregnant|silent|quiet, ~fall in love, ~fall out with,
      falls due on|at|today|tomorrow|next, ~fall within|below * range|limits|normal|target|parameters,
      ~fall behind on|with, ~fall behind|through $,
      ~fall in|into|under|outside * category|range|criteria|routine|habit|remit|guidelines,
      ~fall off|out of? ${DETERMINER} wagon|diet|habit|routine, falls on a? ${WEEKDAY}|weekend|holiday,
      ~fall below #, ~fall * from # %? to #, ~fall back|slightly|further? to # $,
      ~fall in ${DETERMINER}? blood|urine|white? ${MEASUREMENTS}, fallen arch|arches,
      rise|rises|rising|spring|summer and|or|comma|/? the? ~fall, fall and|or|/ winter|spring,
      next|until fall, every|each fall $,
      ~plan|schedule|book for the? fall, fall ~allergy|season|semester|term|weather|festival|break,
      fall ~color|colour|decoration|vaccine|booster, found ${DETERMINER}|a? hearing? ${OBJECTS} on ${FLOOR},
      lowered ${DETERMINER}? bed to ${FLOOR}, bed is|was? lowered to ${FLOOR},
      dropped ${DETERMINER}|a? ${OBJECTS} to|onto ${FLOOR}, mat|mats|mattress|feet is|are? on ${FLOOR},
      to|on the floor from the? icu|pacu|ed|er|or|recovery|surgery,
      went down in|on ${DETERMINER}|a? wheelchair|chair|bed|stretcher|trolley|lift|elevator|time,
      md|dr|doctor|team|provider is|was on the? floor,
      niagara|victoria|great|cedar|sioux|idaho|wichita|klamath|glens|cuyahoga|twin falls`,
    precautionNouns: `~alarm|sensor|mat|sock|band|star|magnet|score|scale|measure|intervention,
      ~assessment|referral, history|hx,
      ${ROUTINE_PROTOCOL},
      plan|team|nurse|program|programme|huddle|monitoring|watch|rounds|alert|bay`,
    routinePhrases: `s/p|post fall at home, s/p|post fall ${LATER_DAY},
      in|here with|for recurrent? falls, ~fall x? #? in|within the? last|past #? months|year|years,
      falls this year, concern|concerns|concerned for|about falls|falling, falls are a concern,
      for|against|about|reduce|reducing falls, near fall`,
  },
];
