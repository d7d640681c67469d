import { CANNOT, NOT, PATIENT_OBJECT } from '../wordClasses.js';

const RECOVERY_VERBS = '~relieve|respond|improve|resolve|settle|ease|subside|slow|stop';
const TREATMENT_VERBS = '~control|help|touch|hold|shift';
const EXPERIENCE_VERBS = '~have|experience|develop|suffer|sustain|exhibit|display|show';
const REPORTING_VERBS = '~report|complain|endorse|describe|voice|express';
const FINDING_VERBS = '~notice|see|observe|note|detect|capture|reveal|demonstrate|identify|suggest';
const ADVERB = 'been|being|yet|ever|currently|really|actually|fully';

/**
 * `negated` and `denied` govern a noun phrase, and `denied` also a bare list. `negatedVerb`
 * governs the next two tokens. `pseudoNegation` masks a negator that denies no event.
 */
export const NEGATION_CUES = {
  pseudoNegation: `${NOT} ${ADVERB}? ${RECOVERY_VERBS}, ${NOT} ${ADVERB}? ${TREATMENT_VERBS},
    no|without|${NOT} any|much|real|significant? improvement|change|relief|response|warning|better,
    no let|decrease|reduction|effect|end|control|cessation, no injury|injuries in,
    no doubt|memory|recollection|recall|idea|1|witness|witnesses,
    nil by mouth, nil orally, ${NOT} only|witnessed|remember|recall, ${NOT} ~see|hear|witness ${PATIENT_OBJECT},
    ${NOT} sure|certain|clear|know if|whether?, ${NOT} had * like this,
    ${CANNOT}|${NOT} be|been|yet? ~rule|exclude out?, could|can|would not, ${CANNOT} * without,
    ${NOT} yet? without|free of|from?, no longer denies|denying`,
  negated: `no|nil|without|w/o|neither|nor, w / out, free|absence of|from, ruled out,
    no longer ~have|get, nothing to? ~suggest|indicate|resemble, nothing suggestive,
    at no point|time, rather than, none of`,
  denied: `~deny, negative|neg for, doubt|doubtful|unlikely that, unlikely to be,
    ${NOT} ${ADVERB}? ${EXPERIENCE_VERBS}, ${NOT} ${ADVERB}? ${REPORTING_VERBS},
    ${NOT} ${ADVERB}? ${FINDING_VERBS}, ${NOT} ${ADVERB}? any|c/o|think|believe,
    ${NOT} associated|accompanied|preceded|complicated, ${NOT} found to have, never been told`,
  negatedVerb: `${NOT}, ${NOT} in|for|a|an|been, ${NOT} ~need|require|want|meet a|an?,
    ${NOT} ~appear|seem|look to? be? in|having? a|an?, near miss, ø|∅, ( - )`,
};
