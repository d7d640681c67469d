import once from 'lodash/once.js';

import { findClockTimes } from './clockTimes.js';
import { resolveContexts } from './context.js';
import { tokenize } from './tokenize.js';

/**
 * Returns `{ text, tokens, getClockTimes, getContexts }`. The vitals, urgency and claim rules share
 * one result, and each getter computes its value on the first call only.
 */
export function parseText(text) {
  const tokens = tokenize(text);
  const getClockTimes = once(() => findClockTimes(tokens));
  const getContexts = once(() => resolveContexts(tokens, getClockTimes()));
  return { text, tokens, getClockTimes, getContexts };
}
