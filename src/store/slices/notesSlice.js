import { createPatientDataSlice, deleteEntity, upsertEntity } from './createPatientDataSlice.js';

export const notesSlice = createPatientDataSlice({
  name: 'notes',
  reducers: {
    /** Payload: `{ note, vitals }`. The vitals slice handles the same action. */
    noteSaved(state, { payload }) {
      upsertEntity(state, payload.note);
    },
    noteDeleted: deleteEntity,
  },
});

export const { noteSaved, noteDeleted } = notesSlice.actions;
