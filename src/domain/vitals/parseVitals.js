import { getTextRange } from '../text/tokenize.js';
import { addClockTimes } from './parser/addClockTimes.js';
import { annotateNote } from './parser/annotateNote.js';
import { applyCorrections } from './parser/corrections.js';
import { findReadingSupport } from './parser/findReadingSupport.js';
import { joinSplitValues } from './parser/joinSplitValues.js';
import { linkQuantities } from './parser/linkQuantities.js';
import { linkUnlabelledSets } from './parser/linkUnlabelledSets.js';
import { orderReadings } from './parser/orderReadings.js';
import { findRejection } from './parser/rejections.js';
import { removeNonReadings } from './parser/removeNonReadings.js';
import { addSurroundings } from './parser/surroundings.js';
import { buildBoundReadings } from './parser/values.js';

// Each step is `(annotation, links) → links`. A link is a quantity assigned to a measure.
const STEPS = [
  linkQuantities,
  joinSplitValues,
  linkUnlabelledSets,
  addSurroundings,
  applyCorrections,
  removeNonReadings,
  addClockTimes,
];

function buildReading(annotation, link) {
  const { measure, quantity, clockTime } = link;
  const [reading] = buildBoundReadings(measure, quantity);
  const oxygenSupport = measure === 'spo2' && findReadingSupport(annotation, link);
  if (clockTime) reading.clockTime = clockTime;
  if (oxygenSupport) reading.oxygenSupport = oxygenSupport;
  return Object.assign(reading, getTextRange(annotation.tokens, link));
}

/**
 * Returns the vital signs in `annotation`. Within each measure, `readings` are in the order taken.
 * `rejectedReadings` holds `{ measure, valueText, reason, isCritical, startIndex, endIndex }` for
 * each value that is 'implausible', a 'range' or 'ambiguous'. `isCritical` can be true only for
 * a range, or for a value whose time or measure is uncertain.
 */
export function findReadings(annotation) {
  const links = STEPS.reduce((stepLinks, runStep) => runStep(annotation, stepLinks), []);
  const rejections = links.map((link) => findRejection(annotation, link));
  const acceptedLinks = links.filter((_, index) => !rejections[index]);
  return {
    readings: orderReadings(acceptedLinks).map((link) => buildReading(annotation, link)),
    rejectedReadings: rejections.filter(Boolean),
  };
}

/** Returns `findReadings` for a text that has no annotation yet. */
export function parseVitals(text) {
  return findReadings(annotateNote(text));
}
