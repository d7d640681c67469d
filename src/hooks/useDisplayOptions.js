import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { selectTempUnit } from '../store/selectors/settingsSelectors.js';
import { useNow } from './useNow.js';

/** The `{ now, tempUnit }` options that domain functions take. */
export function useDisplayOptions() {
  const now = useNow();
  const tempUnit = useSelector(selectTempUnit);
  return useMemo(() => ({ now, tempUnit }), [now, tempUnit]);
}
