import { useEffect, useState } from 'react';

import { DOUBLE_TAP_TIMEOUT_MS } from '../constants/tokens.js';

/**
 * True for the length of a double tap after mount, and after each change of `value`. A control
 * that has just appeared under the finger ignores touches for that long.
 */
export function useHasJustChanged(value) {
  const [settled, setSettled] = useState(null);

  useEffect(() => {
    const timeoutId = setTimeout(() => setSettled({ value }), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [value]);

  return !settled || settled.value !== value;
}
