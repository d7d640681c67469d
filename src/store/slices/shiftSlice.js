import { createSlice } from '@reduxjs/toolkit';

export const shiftSlice = createSlice({
  name: 'shift',
  initialState: null,
  reducers: {
    shiftStarted: (state, { payload }) => payload.shift,
  },
});

export const { shiftStarted } = shiftSlice.actions;
