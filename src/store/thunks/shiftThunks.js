import { buildDefaultShiftLabel } from '../../domain/shifts/shiftLabel.js';
import { selectActiveShift } from '../selectors/shiftSelectors.js';
import { pastShiftsDeleted } from '../slices/pastShiftsSlice.js';
import { activeShiftCleared, shiftStarted } from '../slices/shiftSlice.js';

/** Returns the active shift, which is new only if none was active. `startedAt` is an ISO string. */
export function startShift({ label = '', startedAt }) {
  return (dispatch, getState, { createId }) => {
    const activeShift = selectActiveShift(getState());
    if (activeShift) return activeShift;

    const shift = {
      id: createId(),
      label: label.trim() || buildDefaultShiftLabel(startedAt),
      startedAt,
      endedAt: null,
      status: 'active',
    };
    dispatch(shiftStarted({ shift }));
    return shift;
  };
}

export function deleteShift({ id, status }) {
  return status === 'active' ? activeShiftCleared() : pastShiftsDeleted([id]);
}
