import { createPatientDataSlice, upsertEntity } from './createPatientDataSlice.js';

export const medicationsSlice = createPatientDataSlice({
  name: 'medications',
  reducers: {
    medicationSaved(state, { payload: medication }) {
      upsertEntity(state, medication);
    },
  },
});

export const { medicationSaved } = medicationsSlice.actions;
