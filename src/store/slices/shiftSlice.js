import { createSlice } from '@reduxjs/toolkit';

export const shiftSlice = createSlice({
  name: 'shift',
  initialState: null,
  reducers: {
    shiftStarted: (state, { payload }) => payload.shift,
    /** Also clears the shift's records. */
    activeShiftCleared: () => null,
  },
});

export const { shiftStarted, activeShiftCleared } = shiftSlice.actions;
