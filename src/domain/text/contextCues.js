import { createVocabulary, createWordSet } from './vocabulary.js';

const NOT = 'not|nt|never|didnt|doesnt|dont|hasnt|havent|hadnt|isnt|wasnt|werent|arent|wont';
const MONTHS =
  'january|february|march|april|may|june|july|august|september|october|november|december|' +
  'jan|feb|apr|jun|jul|aug|sept|oct|nov|dec';
const WEEKDAYS = 'monday|tuesday|wednesday|thursday|friday|saturday|sunday';
export const FEMALE_RELATIVES =
  'wife|mother|mom|mum|daughter|sister|aunt|niece|grandmother|grandma|granddaughter';
export const MALE_RELATIVES =
  'husband|father|dad|son|brother|uncle|nephew|grandfather|grandpa|grandson';
const OTHER_PEOPLE =
  `${FEMALE_RELATIVES}|${MALE_RELATIVES}|spouse|partner|parents|sibling|siblings|cousin|` +
  'friend|neighbor|neighbour|roommate|visitor|relative|coworker';
const WITNESS_VERBS =
  'saw|found|witnessed|noticed|noted|notes|heard|reports|reported|says|said|states|stated|' +
  'called|rang|alerted|thinks|describes|caught|aware|notified|updated|informed|present|' +
  'visiting|shouted|yelled|pressed|came|ran|concerned|told';

/** Phrases that change how the words around them are read. `inert` masks a cue inside it. */
export const CONTEXT_CUES = createVocabulary({
  inert: `no|without|${NOT} any|much|significant? improvement|change|relief|response|warning|better,
    ${NOT} been|yet|fully|being? relieved|responding|responded|improving|improved|resolved,
    ${NOT} been|yet|fully|being? resolving|settling|settled|controlled|easing|eased|holding,
    ${NOT} stop|stopping|stopped|help|helping|helped|relieve|relieving|touch|touching|ease|control,
    ${NOT} only|witnessed|remember|recall|slowing, no one|1|witness|witnesses|effect|memory,
    ${NOT} sure|certain|clear|know if|whether?, unsure|unclear|unknown if|whether,
    cannot|cant|${NOT} be|been|yet? rule|ruled|exclude|excluded out?, could|can|would not,
    could|may|might be|have|indicate|suggest|represent|reflect|mean|point|signal|explain,
    would get|have|develop|experience, unable|cannot|cant * without,
    in|over|for|since the? last|past week|month|year|few|several|couple|#, as if,
    can|could see|hear|feel, day|days|hour|hours|hr|week|min|minute history|hx,
    history of present|presenting, ${OTHER_PEOPLE} is|was|has|had|also|who? ${WITNESS_VERBS},
    ${OTHER_PEOPLE} at|in the? bedside|room,
    per|by|with|to|called|updated|notified|told|helping|visiting his|her|their|the? ${OTHER_PEOPLE},
    fall|falls|bleeding|seizure|aspiration risk, prior to, year|years|yr|month|week|day old,
    if anything, if you ask me, the|half|quarter|walked|walking past, asked|see|check|checked|wonder|wondering if,
    is|was|being|been admitted, on the? monitor, advised of|about,
    call placed|made|put|light|bell * for, ${NOT} had * like this, gave|given * prn,
    ${OTHER_PEOPLE} brought|brings|drove,
    ${OTHER_PEOPLE} ${WITNESS_VERBS} that? his|her|their? ${OTHER_PEOPLE},
    ${OTHER_PEOPLE} * says|said|states|reports|thinks that? his|her|their? mom|mum|dad,
    cannot|cant|couldnt|unable|trying to? stop|hold|give|contact, could|can|would not stop|hold,
    as a young|little|small? toddler|child|boy|girl|man|woman ran|walked|came|bumped|pushed|was,
    no let|decrease|reduction|doubt, no longer denies|denying`,
  negated: `no|nil|without|w/o|neither|nor, free|absence of|from, ruled out`,
  denied: `deny|denies|denied|denying, negative|neg for,
    ${NOT} been|currently|really? had|have|having|experience|experienced|experiencing|any,
    ${NOT} report|reported|reporting|notice|noticed|complain|complained|complaining|endorse|c/o,
    ${NOT} show|shown|showing|see|seen|think|associated|describe|reveal|demonstrate|aware,
    ${NOT} found to have`,
  negatedVerb: `${NOT}, ${NOT} in|for|a|an|been|require|need|requiring|want, nearly|almost,
    near miss, ø|∅, ( - )`,
  conditional: `if|unless|whenever, in case, in the event, should he|she|they|pt|patient|you|the,
    should a|an|any`,
  hypothetical: `risk|risks|chance|possibility|potential|fear of|for, at risk, risks, prone to,
    monitor|monitoring|monitored|watch|watching|observe|observing|observed * for,
    check|checked|checking|checks|assess|assessed|screen|screened|look|alert|lookout out? for,
    eye out|on, prevent|prevents|preventing|prevention|avoid|avoiding|minimize|minimise,
    might|may|could|would, causes, can cause|lead|increase|occur|happen, afraid|scared|fearful,
    worried|anxious|nervous about, prn|needed for, to report|watch|notify, report any,
    call|notify|page|return|seek * for|with, taught|teach|teaching|educated|education|instructed,
    counseled|counselled|warned|explained|advised|reminded, side effect|effects,
    asked|asking about, precautions|protocol|prophylaxis|plan|criteria for|against,
    complications * include|including, discussed|explained comma? including, not limited to,
    reduce|reducing|potential, reviewed|discussed * signs|symptoms|s/s, warning signs,
    leaflet|handout|booklet|video|information on|about, precautions|risk :, mock,
    return precautions|advice, safety net|netting, will report,
    stop|hold|withhold|pause|discontinue|give|escalate|contact * for any,
    epipen|suction|kit at the? bedside for`,
  history: `history|hx|h/o|pmh|pmhx|phx|psh|background, used to, allergy|allergies :,
    allergy|allergic to`,
  historyModifier: `past|previous|prior|known|remote|old|chronic|childhood,
    since his|her|their|the? last, admitted|adm with|for|after|following|post|w|s/p,
    recovering from, takes|taking * for,
    on keppra|levetiracetam|phenytoin|dilantin|lamotrigine|valproate|depakote|medication for`,
  otherPerson: `${OTHER_PEOPLE}, family history|hx|member, fhx|fh|maternal|paternal,
    next bed|room|door, another|other patient|pt|resident|player`,
  remoteTime: `days|week|weeks|wk|wks|month|months|year|years|yr|yrs ago|back|earlier|prior,
    last week|wk|month|year|yr|spring|summer|fall|autumn|winter|admission|visit|stay|${MONTHS},
    in ${MONTHS}|childhood|infancy|college, as a child|kid|teen|teenager|baby, back then,
    decade|decades|summer|summers|winter|winters|springs|autumns|christmases ago,
    as a|an young|little|small? toddler|infant|newborn|child|boy|girl|youngster|adolescent,
    as a young man|woman|adult, when he|she|they|i? was|were? young|younger,
    when he|she|they|i was|were a|an baby|infant|toddler|child|kid|boy|girl|teen|teenager,
    in|during his|her|their? childhood|infancy|adolescence, in his|her|their teens|youth,
    in the early|mid|late? 1950s|1960s|1970s|1980s|1990s|2000s|2010s,
    in|over|during the spring|summer|autumn|winter of,
    in the past, previous|prior admission|visit|stay, at the? age of? #, in his|her|their #,
    with|after|during her? first|second|last|previous baby|pregnancy|delivery|child`,
  earlierDay: `yesterday|yday|yest, on|last ${WEEKDAYS}, the other day|night, nights ago,
    night before last, on|at admission|admit, pre op|admission, preop`,
  present: `now|today|tonight|currently|overnight|again|new|sudden|suddenly|still|actively,
    this morning|afternoon|evening|shift|am|pm, min|mins|minutes|hour|hours|hr|hrs ago,
    in the past #? hour|hours|hr|hrs|minutes|min`,
  exception: `except|besides|despite|until|yet, other than, apart|aside from`,
});

/** The relatives that each pronoun cannot refer to: "husband left and she collapsed". */
export const EXCLUDED_RELATIVES_BY_PRONOUN = new Map([
  ['he', new Set(FEMALE_RELATIVES.split('|'))],
  ['she', new Set(MALE_RELATIVES.split('|'))],
]);

/** Words that begin a new statement, and so end a negation that has no punctuation after it. */
export const STATEMENT_OPENERS = createWordSet(`he she they i we pt patient found started began
  developed became woke c/o complains complaining endorses reports after before when while
  post during due following from since which who just needed required present helped relieved eased -`);

/** Words that mark a clause as a statement of its own and not an item of a list. */
export const STATEMENT_MARKERS = createWordSet(`he she they i we pt patient it there is was are were
  has had having found started began developed became woke c/o complains complained complaining
  endorses reports reported states says noted seen present persists persisting continues ongoing
  worse worsening called activated given aware notified paged fell seized seizing collapsed bled
  fainted lasted lasting went got radiating positive + large heavy heavily profuse witnessed unwitnessed`);
