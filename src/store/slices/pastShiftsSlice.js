import { createSlice } from '@reduxjs/toolkit';

/** Ended shifts, newest first. Each is a Shift plus `archiveId`, `patientCount` and `audioUris`. */
export const pastShiftsSlice = createSlice({
  name: 'pastShifts',
  initialState: { shifts: [] },
  reducers: {
    /** Also clears the active shift. */
    shiftEnded: (state, { payload: pastShift }) => ({ shifts: [pastShift, ...state.shifts] }),
    pastShiftUpdated(state, { payload: pastShift }) {
      state.shifts = state.shifts.map((shift) => (shift.id === pastShift.id ? pastShift : shift));
    },
    pastShiftsDeleted(state, { payload: shiftIds }) {
      state.shifts = state.shifts.filter(({ id }) => !shiftIds.includes(id));
    },
  },
});

export const { shiftEnded, pastShiftUpdated, pastShiftsDeleted } = pastShiftsSlice.actions;
