import { createSlice } from '@reduxjs/toolkit';

export const patientsSlice = createSlice({
  name: 'patients',
  initialState: {},
  reducers: {
    patientSaved(state, { payload: patient }) {
      state[patient.id] = patient;
    },
    patientDeleted(state, { payload: patientId }) {
      delete state[patientId];
    },
  },
});

export const { patientSaved, patientDeleted } = patientsSlice.actions;
