import memoize from 'lodash/memoize.js';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { createClaimMatcher } from '../../domain/sbar/claims/matchClaims.js';
import { selectTempUnit } from '../../store/selectors/settingsSelectors.js';

/** Returns a memoised `matchClaims(text)` over `record`, as of the report's time. */
export function useClaimMatcher({ createdAt }, record) {
  const tempUnit = useSelector(selectTempUnit);
  return useMemo(
    () => memoize(createClaimMatcher(record, { now: new Date(createdAt), tempUnit })),
    [record, createdAt, tempUnit],
  );
}
