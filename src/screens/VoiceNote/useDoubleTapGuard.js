import { useEffect, useState } from 'react';

const DOUBLE_TAP_TIMEOUT_MS = 500;

/** Returns true just after mount, while a new control could receive a double tap's second tap. */
export function useDoubleTapGuard() {
  const [isGuarded, setIsGuarded] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsGuarded(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return isGuarded;
}
