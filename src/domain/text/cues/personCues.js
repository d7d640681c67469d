import { DETERMINER, POSSESSIVE } from '../wordClasses.js';

export const OTHER_PEOPLE =
  'wife|mother|mom|mum|daughter|sister|aunt|niece|grandmother|grandma|granddaughter|' +
  'husband|father|dad|son|brother|uncle|nephew|grandfather|grandpa|grandson|' +
  'stepmother|stepdaughter|stepfather|stepson|girlfriend|boyfriend|fiance|fiancee|' +
  'spouse|partner|parent|parents|sibling|siblings|twin|' +
  'brothers|sisters|sons|daughters|children|cousin|grandchild|grandparent|grandparents|relative|' +
  'relatives|friend|neighbor|neighbour|roommate|housemate|flatmate|landlord|visitor|carer|' +
  'caregiver|boss|coworker|colleague|cleaner|volunteer';
const WITNESS_VERBS =
  'saw|found|witnessed|noticed|noted|notes|heard|report|reports|reported|say|says|said|' +
  'state|states|stated|' +
  'believes|feels|suspects|insists|discovered|' +
  'called|rang|alerted|thinks|describes|caught|aware|notified|updated|informed|present|' +
  'visiting|shouted|yelled|pressed|came|ran|concerned|told|brought|brings|drove';

/** `otherPerson` governs what follows a person. `pseudoPerson` masks one who is not its subject. */
export const PERSON_CUES = {
  pseudoPerson: `${OTHER_PEOPLE} is|was|has|had|also|who? ${WITNESS_VERBS},
    family|staff member ${WITNESS_VERBS},
    ${OTHER_PEOPLE} is|are? worried|anxious about,
    ${OTHER_PEOPLE} at|in the? bedside|room|charge, twin a|b|#,
    by|with another patient|pt|resident, to|into the? next bed|bay|room,
    per|by|with|to|called|updated|notified|told|helping|visiting ${DETERMINER}? ${OTHER_PEOPLE},
    ${OTHER_PEOPLE} ${WITNESS_VERBS} that? ${POSSESSIVE}? ${OTHER_PEOPLE},
    ${OTHER_PEOPLE} * says|said|states|reports|thinks that? ${POSSESSIVE}? mom|mum|dad`,
  otherPerson: `${OTHER_PEOPLE}, ${OTHER_PEOPLE} in law,
    his|her|their child|dog|cat|pet, nursing|medical student,
    family history|hx|member, fhx|fh, maternal|paternal side|history|hx,
    staff member, another|other|different|neighboring|neighbouring patient|pt|resident, next bed|bay|room|door,
    man|woman|lady|gentleman|pt|patient opposite,
    man|woman|lady|gentleman|pt|patient next|across to|from|the him|her|bay|hall`,
};
