import debounce from 'lodash/debounce.js';
import { useMemo } from 'react';

import { DOUBLE_TAP_TIMEOUT_MS } from '../constants/tokens.js';

/**
 * Returns `runGuarded(action)`, which ignores the second tap of a double tap. Share one across a
 * list whose rows move when pressed, because the second tap lands on a different row.
 */
export function useDoubleTapGuard() {
  return useMemo(
    () => debounce((action) => action(), DOUBLE_TAP_TIMEOUT_MS, { leading: true, trailing: false }),
    [],
  );
}
