import { createPatientDataSlice, deleteEntity, upsertEntity } from './createPatientDataSlice.js';

export const notesSlice = createPatientDataSlice({
  name: 'notes',
  reducers: {
    /** Payload: `{ note, vitals }`. `vitals` replaces the note's entries, unless it is null. */
    noteSaved(state, { payload }) {
      upsertEntity(state, payload.note);
    },
    noteDeleted: deleteEntity,
  },
});

export const { noteSaved, noteDeleted } = notesSlice.actions;
