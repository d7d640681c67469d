import { createSlice } from '@reduxjs/toolkit';

import { pastShiftsDeleted } from './pastShiftsSlice.js';

const initialState = { records: null, failedShiftId: null };

/** The one past shift in memory. `records` has the shape of the active shift's state. Not persisted. */
export const openedShiftSlice = createSlice({
  name: 'openedShift',
  initialState,
  reducers: {
    pastShiftOpened: (state, { payload: records }) => ({ records, failedShiftId: null }),
    pastShiftOpenFailed: (state, { payload: failedShiftId }) => ({ records: null, failedShiftId }),
  },
  extraReducers(builder) {
    builder.addCase(pastShiftsDeleted, (state, { payload: shiftIds }) =>
      shiftIds.includes(state.records?.shift.id) ? initialState : state,
    );
  },
});

export const { pastShiftOpened, pastShiftOpenFailed } = openedShiftSlice.actions;
