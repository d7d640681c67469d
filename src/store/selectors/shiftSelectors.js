export const selectActiveShift = (state) => state.activeShift.shift;

export const selectPastShifts = (state) => state.pastShifts.shifts;

export const selectDeletedShiftIds = (state) => state.pastShifts.deletedShiftIds;

export function selectShift(state, shiftId) {
  const activeShift = selectActiveShift(state);
  return activeShift?.id === shiftId
    ? activeShift
    : selectPastShifts(state).find(({ id }) => id === shiftId);
}

/** Undefined for a past shift that is not open. */
export function selectShiftRecords(state, shiftId) {
  return [state.activeShift, state.openedShift.records].find(
    (records) => records?.shift?.id === shiftId,
  );
}

export const selectHasShiftOpenFailed = (state, shiftId) =>
  state.openedShift.failedShiftId === shiftId;
