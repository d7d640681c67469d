import { createPatientDataSlice, deleteEntity, upsertEntity } from './createPatientDataSlice.js';

export const medicationsSlice = createPatientDataSlice({
  name: 'medications',
  reducers: {
    medicationSaved(state, { payload: medication }) {
      upsertEntity(state, medication);
    },
    medicationDeleted: deleteEntity,
  },
});

export const { medicationSaved, medicationDeleted } = medicationsSlice.actions;
