import { createSlice } from '@reduxjs/toolkit';

/**
 * `shifts` are the ended shifts, newest first. Each is a Shift plus `archiveId`, `patientCount` and
 * `audioUris`. `deletedShiftIds` identifies a deleted shift that a stale active row still holds.
 */
export const pastShiftsSlice = createSlice({
  name: 'pastShifts',
  initialState: { shifts: [], deletedShiftIds: [] },
  reducers: {
    /** Also clears the active shift. */
    shiftEnded: (state, { payload: pastShift }) => ({
      ...state,
      shifts: [pastShift, ...state.shifts],
    }),
    pastShiftUpdated(state, { payload: pastShift }) {
      state.shifts = state.shifts.map((shift) => (shift.id === pastShift.id ? pastShift : shift));
    },
    pastShiftsDeleted(state, { payload: shiftIds }) {
      state.shifts = state.shifts.filter(({ id }) => !shiftIds.includes(id));
      state.deletedShiftIds.push(...shiftIds);
    },
    deletedShiftIdsPruned(state, { payload: activeRowShiftId }) {
      state.deletedShiftIds = state.deletedShiftIds.filter((id) => id === activeRowShiftId);
    },
  },
});

export const { shiftEnded, pastShiftUpdated, pastShiftsDeleted, deletedShiftIdsPruned } =
  pastShiftsSlice.actions;
