import { PATIENT, POSSESSIVE, WEEKDAY } from '../wordClasses.js';

const MONTHS =
  'january|february|march|april|may|june|july|august|september|october|november|december|' +
  'jan|feb|apr|jun|jul|aug|sep|sept|oct|nov|dec';
const SEASONS = 'spring|summer|fall|autumn|winter|christmas|easter|thanksgiving';
const LONG_UNITS = 'week|weeks|wk|wks|month|months|mo|mos|mth|mths|year|years|yr|yrs|y|fortnight';
const CHILD = 'baby|newborn|infant|toddler|child|kid|boy|girl|teen|teenager|youngster|adolescent';
const PERSON = `${PATIENT}|man|woman|lady|gentleman|male|female`;
const ANTIEPILEPTICS =
  'keppra|levetiracetam|phenytoin|dilantin|lamotrigine|lamictal|valproate|depakote|epilim|' +
  'carbamazepine|tegretol|lacosamide|vimpat|topiramate|clobazam';

/**
 * `history` governs a list and `historyModifier` one noun phrase. The time tags have no scope:
 * `listTimeCues` finds them on either side. `pseudoHistory` masks a cue about the present.
 */
export const TIME_CUES = {
  pseudoHistory: `in|over|for|since the? last|past week|month|year|few|several|couple|#,
    day|days|hour|hours|hr|week|min|minute history|hx, history of present|presenting,
    prior to, year|years|yr|month|week|day old, the|half|quarter|walked|walking past,
    previous|prior|past #? shift|hour|hours|hrs|night|nurse|rn,
    ${PERSON} is? in ${POSSESSIVE} early|mid|late? #,
    is|was|being|been admitted, as a young|little|small? ${CHILD} ran|walked|came|bumped|pushed|was`,
  history: `history|hx|h/o|pmh|pmhx|phx|psh|background|b/g, outgrew|outgrown,
    used to have|get|be|suffer|fall|faint|pass|black|bleed|seize|self,
    allergy|allergies :|-|(, allergy|allergic to, previously had|seen|evaluated|treated|admitted`,
  historyModifier: `past|previous|prior|known|remote|old|former|chronic|longstanding|childhood,
    since ${POSSESSIVE}|the? last, admitted|adm with|for|after|following|post|w|s/p,
    recovering|recovered from, survived|survivor, takes|taking * for,
    on ${ANTIEPILEPTICS}|medication for, ${ANTIEPILEPTICS} #? mg? daily|nightly|bd|bid|tds|tid for`,
  remoteTime: `days|${LONG_UNITS} ago|back|earlier|prior, ~decade|age|summer|winter|christmas ago,
    long|some time? ago, while back, / 12|52 ago,
    last ${LONG_UNITS}|${SEASONS}|${MONTHS}|admission|visit|stay|pregnancy,
    previous|prior admission|visit|stay|pregnancy, earlier this year, in the past,
    in early|mid|late? ${MONTHS}, ${MONTHS} of #, in|over|during the ${SEASONS} of,
    in|over|at the? spring|summer|autumn|winter|christmas|easter $, before|prior to? admission,
    in the early|mid|late? 1950s|1960s|1970s|1980s|1990s|2000s|2010s,
    in|during ${POSSESSIVE}? childhood|infancy|adolescence|college, in high school,
    in ${POSSESSIVE} teens|youth|#, at the? age of? #, the age of #, back then,
    as a|an young|little|small? ${CHILD}, as a young man|woman|adult,
    when ${PATIENT}|i? was|were? young|younger, when ${PATIENT}|i was|were a|an ${CHILD},
    when ${PATIENT}|i was # $, when ${PATIENT}|i was # years|months,
    with|after|during her? first|second|last|previous baby|pregnancy|delivery|birth|child,
    with|after|during ${POSSESSIVE}|a? last|previous|prior surgery|operation|anesthetic|anaesthetic`,
  earlierDay: `yesterday|yday|yest, the other day|night, nights ago, night before last,
    on|last ${WEEKDAY}, on|at admission|admit, pre op|admission, preop`,
  present: `now|today|tonight|currently|overnight|again|new|sudden|suddenly|still|actively,
    this morning|afternoon|evening|shift|am|pm, min|mins|minutes|hour|hours|hr|hrs ago, not long ago,
    in the past #? hour|hours|hr|hrs|minutes|min`,
};
