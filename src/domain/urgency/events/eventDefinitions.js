import { createVocabulary } from '../../text/vocabulary.js';
import { CARDIAC_EVENTS } from './cardiacEvents.js';
import { CIRCULATORY_EVENTS } from './circulatoryEvents.js';
import { CONSCIOUSNESS_EVENTS } from './consciousnessEvents.js';
import { FALL_EVENTS } from './fallEvents.js';
import { MEDICAL_EVENTS } from './medicalEvents.js';
import { RESPIRATORY_EVENTS } from './respiratoryEvents.js';
import { SAFETY_EVENTS } from './safetyEvents.js';
import { STROKE_EVENTS } from './strokeEvents.js';
import { SURGICAL_EVENTS } from './surgicalEvents.js';

/**
 * One definition for each urgent event. All fields but `reason` are optional, and hold phrases in
 * the syntax of `text/vocabulary.js`.
 *
 * - `reason`: the text that the nurse sees.
 * - `phrases`: name or describe the event.
 * - `pairs`: any of `subjects` near any of `predicates` describes it: "lips look dusky".
 * - `otherSenses`: longer phrases in which those words mean something else: "fell asleep".
 * - `precautionNouns`: nouns that its name modifies: "seizure pads".
 * - `routinePhrases`: make it a known diagnosis or routine care: "NSTEMI day 3".
 */
export const EVENT_DEFINITIONS = [
  ...FALL_EVENTS,
  ...CARDIAC_EVENTS,
  ...CONSCIOUSNESS_EVENTS,
  ...CIRCULATORY_EVENTS,
  ...RESPIRATORY_EVENTS,
  ...STROKE_EVENTS,
  ...MEDICAL_EVENTS,
  ...SURGICAL_EVENTS,
  ...SAFETY_EVENTS,
];

/** Compiles the field `fieldName` of every definition. The tag of a phrase is its `reason`. */
export function createEventVocabulary(fieldName) {
  const definitions = EVENT_DEFINITIONS.filter((definition) => fieldName in definition);
  return createVocabulary(
    Object.fromEntries(definitions.map((definition) => [definition.reason, definition[fieldName]])),
  );
}
