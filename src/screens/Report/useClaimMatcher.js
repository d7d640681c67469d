import { weakMapMemoize } from '@reduxjs/toolkit';
import memoize from 'lodash/memoize.js';
import { useSelector } from 'react-redux';

import { createClaimMatcher } from '../../domain/sbar/claims/matchClaims.js';
import { selectTempUnit } from '../../store/selectors/settingsSelectors.js';

// A matcher lasts as long as its `record`, so reopening a report does not check it again.
const getClaimMatcher = weakMapMemoize((record, createdAt, tempUnit) =>
  memoize(createClaimMatcher(record, { now: new Date(createdAt), tempUnit })),
);

/** Returns a memoised `matchClaims(text)` over `record`, as of the report's time. */
export function useClaimMatcher({ createdAt }, record) {
  return getClaimMatcher(record, createdAt, useSelector(selectTempUnit));
}
