import { getTextRange } from '../text/tokenize.js';
import { annotateNote } from './parser/annotateNote.js';
import { applyCorrections } from './parser/corrections.js';
import { removeNonReadings } from './parser/exclusions.js';
import { linkQuantities } from './parser/linkQuantities.js';
import { orderReadings } from './parser/orderReadings.js';
import { addClockTimes, findOxygenSupport } from './parser/qualifiers.js';
import { findRejection, joinSplitValues } from './parser/rejections.js';
import { addSurroundings } from './parser/surroundings.js';
import { buildBoundReadings } from './parser/values.js';

// Each step is `(note, links) → links`. A link is a quantity assigned to a measure.
const STEPS = [
  linkQuantities,
  joinSplitValues,
  addSurroundings,
  applyCorrections,
  removeNonReadings,
  addClockTimes,
];

function buildReading(note, link) {
  const { measure, quantity, clockTime } = link;
  const [reading] = buildBoundReadings(measure, quantity);
  const oxygenSupport = measure === 'spo2' && findOxygenSupport(note, link);
  if (clockTime) reading.clockTime = clockTime;
  if (oxygenSupport) reading.oxygenSupport = oxygenSupport;
  return Object.assign(reading, getTextRange(note.tokens, link));
}

/**
 * Returns the vital signs in `text`. Within each measure, `readings` are in the order taken.
 * `rejectedReadings` holds `{ measure, valueText, reason, isCritical, startIndex, endIndex }` for
 * each value that is 'implausible', a 'range' or 'ambiguous'. Only a range can be critical.
 */
export function parseVitals(text) {
  const note = annotateNote(text);
  const links = STEPS.reduce((stepLinks, runStep) => runStep(note, stepLinks), []);
  const rejections = links.map((link) => findRejection(note, link));
  const acceptedLinks = links.filter((_, index) => !rejections[index]);
  return {
    readings: orderReadings(acceptedLinks).map((link) => buildReading(note, link)),
    rejectedReadings: rejections.filter(Boolean),
  };
}
