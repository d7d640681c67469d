import { createSlice } from '@reduxjs/toolkit';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    tempUnit: 'C',
    onboardingSeen: false,
    appearance: 'system',
    areRemindersEnabled: false,
    isAppLockEnabled: false,
    retentionDays: null,
  },
  reducers: {
    settingsChanged: (state, { payload: changes }) => ({ ...state, ...changes }),
  },
});

export const { settingsChanged } = settingsSlice.actions;
