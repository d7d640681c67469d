import { createPatientDataSlice } from './createPatientDataSlice.js';

/** Each patient's unsent quick note. */
export const noteDraftsSlice = createPatientDataSlice({
  name: 'noteDrafts',
  reducers: {
    noteDraftChanged(state, { payload: { patientId, draft } }) {
      // Emptying the field also resets the urgency choice, which belonged to the deleted text.
      if (draft.text === '') delete state[patientId];
      else state[patientId] = draft;
    },
    noteDraftCleared(state, { payload: patientId }) {
      delete state[patientId];
    },
  },
});

export const { noteDraftChanged, noteDraftCleared } = noteDraftsSlice.actions;
