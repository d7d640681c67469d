import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { listExpiredShifts } from '../domain/shifts/listExpiredShifts.js';
import { selectSettings } from '../store/selectors/settingsSelectors.js';
import { selectPastShifts } from '../store/selectors/shiftSelectors.js';
import { pastShiftsDeleted } from '../store/slices/pastShiftsSlice.js';
import { useNow } from './useNow.js';

/** Deletes past shifts as they pass the "Keep past shifts" setting. */
export function useRetention() {
  const dispatch = useDispatch();
  const now = useNow();
  const pastShifts = useSelector(selectPastShifts);
  const { retentionDays } = useSelector(selectSettings);

  useEffect(() => {
    const shiftIds = listExpiredShifts(pastShifts, retentionDays, now).map(({ id }) => id);
    if (shiftIds.length > 0) dispatch(pastShiftsDeleted(shiftIds));
  }, [dispatch, now, pastShifts, retentionDays]);
}
