import { CANNOT, DETERMINER, PATIENT, PATIENT_OBJECT } from '../wordClasses.js';
import { OTHER_PEOPLE } from './personCues.js';

const MODAL = 'may|might|could|can';
const FEARFUL = 'afraid|scared|fearful|frightened|terrified|worried|worries|anxious|nervous|wary';
const STANDBY = 'available|charted|prescribed|standby|prescription|script';
const SAFETY_EQUIPMENT = 'alarm|mat|mats|rails|padded|helmet|socks|protectors|sitter';
const CLINICIAN = 'md|dr|doctor|provider|np|pa|reg|registrar|resident|surgeon|team|charge';
const LEARNER = `${PATIENT_OBJECT}|${OTHER_PEOPLE}|family`;
const MEDIA = 'leaflet|handout|booklet|pamphlet|video|information|article|book|film|movie|show';

/**
 * `conditional` governs a condition. `hypothetical` governs what is risked, watched for, feared,
 * taught or provided for. `pseudoHypothetical` masks a cue that reports an actual event.
 */
export const HYPOTHETICAL_CUES = {
  pseudoHypothetical: `as if, if anything|possible, if you ask|can|could, to ask if, asked * if,
    ~see|check|wonder if, unsure|unclear|unknown|uncertain if,
    ${CANNOT} to? tell|say|determine|remember|recall if,

    fall|falls|bleeding|seizure|aspiration risk, ${CANNOT}|not|failed|tried to? prevent|avoid,
    on the? monitor, monitor ~alarm|show|read for?, ~monitor|watch|observe * for about? #,
    i|i'm|we|we're am|are? * ${FEARFUL}, during|while|after * teaching|education,
    pt|patient explains|explained, ~meet the? criteria for,

    ~advise|warn|remind|explain to? the? ${CLINICIAN},
    called|calling|paged|bleeped|rang|phoned|came|went|pressed * to report|notify,
    need|want|like|have to report a|an|fall,
    call|page placed|made|put|sent|to|from|light|bell * for|with,
    return to the? or|theatre|theater|cath|ir|icu * for`,
  conditional: `if|unless|whenever, in case, in the event, should ${PATIENT}|you|there|the|a|an|any,
    should * occur|recur|develop|happen, when * occurs|recurs`,
  hypothetical: `risk|risks|chance|chances|likelihood|possibility|potential|danger of|for,
    at risk, risks, prone|susceptible|vulnerable|predisposed to,
    potential|possible complications,
    side effect|effects, complications * include|including|such, not limited to,
    ${MODAL} also? cause|lead|increase|result|trigger|make|experience|develop|notice|occur|happen,
    ${MODAL} have another, ${MODAL} get, ${MODAL} see some,

    ~monitor|watch|observe * for, eye out|on, vigilant|cautious|careful|mindful for|about|of,
    ~check|assess|screen|look out|hourly|regularly|closely? for, alert|lookout for,
    check|assess|inspect|hold|withhold * #? h? for,
    beware, be aware of, ~expect|anticipate some, low threshold,

    ~prevent|avoid|minimize|minimise|mitigate, prevention,
    ~protect|guard ${PATIENT_OBJECT}? against|from,
    precautions|protocol|prophylaxis|plan|criteria for|against, precautions|risk|alerts :,

    ${FEARFUL} of|about, ${FEARFUL} that? he'll|she'll,
    ${FEARFUL} that? ${PATIENT} ${MODAL}|will|would, ~fear of|another|a,
    ${OTHER_PEOPLE} is|are? ${FEARFUL} about him|her|falls|falling|another,
    dreamt|dreamed, ~dream|nightmare of|about, mock,

    prn for|chest|cp|seizure|seizures, as needed for,
    ${STANDBY} for, written up? for, standing order|orders,
    to use|take for, on hand for, carries * for,
    ${SAFETY_EQUIPMENT} on|up|down|set|applied|in? place? for,
    epipen|suction|kit|narcan|naloxone at the? bedside for,

    call|notify|page|return|seek * for|with, to|will report, to watch|notify, report|for any,
    return precautions|advice, safety net|netting, warning signs,

    ~teach|educate|explain|counsel, education|trained|consented, to learn,
    ~instruct|warn|remind ${DETERMINER}? ${LEARNER}? and|/? ${LEARNER}?
      to|not|that|on|of|about|re|regarding,
    ~advise ${DETERMINER}? ${LEARNER}? to|not|that|on|he|she|they,
    understanding|discussion of, what|how to, ~ask about|what|whether,
    discussed what|how|when, ~list|name|know|recognize|recognise the|#? signs|symptoms,
    reviewed|discussed * signs|symptoms|s/s, went over|through * signs|symptoms|s/s,
    discussed|explained comma? including,
    ${MEDIA} on|about`,
};
