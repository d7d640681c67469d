import { useEffect } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import { selectPatientRecords } from '../../store/selectors/patientSelectors.js';
import { selectPastShifts } from '../../store/selectors/shiftSelectors.js';
import { openShift } from '../../store/thunks/pastShiftThunks.js';

/** The last shift's patient records. Empty while they load, and when they cannot be read. */
export function useLastShiftRecords() {
  const dispatch = useDispatch();
  const shiftId = useSelector((state) => selectPastShifts(state)[0]?.id);

  useEffect(() => {
    if (shiftId) dispatch(openShift(shiftId));
  }, [dispatch, shiftId]);

  return useSelector(
    (state) => (shiftId ? selectPatientRecords(state, shiftId) : []),
    shallowEqual,
  );
}
