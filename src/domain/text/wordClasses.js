// Slots that several vocabularies share. `vocabulary.js` describes the syntax.
export const POSSESSIVE = 'his|her|their|my';
export const DETERMINER = `${POSSESSIVE}|the`;
export const PATIENT = 'he|she|they|pt|patient';
export const PATIENT_OBJECT = 'him|her|them|pt|patient';
export const BE = 'is|was|are|were|has|have|had|feels|felt|looks|became|went|getting|keeps|kept';
export const SIDE = 'left|right|l|r|lt|rt|1';
export const WEEKDAY = 'monday|tuesday|wednesday|thursday|friday|saturday|sunday';
export const NOT = 'not|nt|never|didnt|doesnt|dont|hasnt|havent|hadnt|isnt|wasnt|werent|arent|wont';
export const CANNOT = 'unable|cannot|cant|couldnt';

/** Slots for an action that fails: "unable to", "(could) not be", "not able to", "won't". */
export const FAILS_TO = `${CANNOT}|${NOT}|wouldnt able? to? be?`;
