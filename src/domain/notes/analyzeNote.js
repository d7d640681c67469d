import uniq from 'lodash/uniq.js';
import { detectUrgentFindings } from '../urgency/detectUrgentFindings.js';
import { parseVitals } from '../vitals/parseVitals.js';

/**
 * Returns `{ readings, rejectedReadings, isUrgent, urgentReason }`. A critical reading flags its
 * VitalEntry and not the note, so that it is counted once.
 */
export function analyzeNote({ text }) {
  const reasons = uniq(detectUrgentFindings(text).map(({ reason }) => reason));
  const isUrgent = reasons.length > 0;
  return { ...parseVitals(text), isUrgent, urgentReason: isUrgent ? reasons.join(', ') : null };
}
