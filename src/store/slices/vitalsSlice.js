import {
  createPatientDataSlice,
  deleteEntity,
  removeEntities,
  upsertEntity,
} from './createPatientDataSlice.js';
import { noteDeleted, noteSaved } from './notesSlice.js';

function removeNoteVitals(state, note) {
  removeEntities(state, note.patientId, ({ noteId }) => noteId === note.id);
}

export const vitalsSlice = createPatientDataSlice({
  name: 'vitals',
  reducers: {
    vitalEntrySaved(state, { payload: entry }) {
      upsertEntity(state, entry);
    },
    vitalEntryDeleted: deleteEntity,
  },
  extraReducers(builder) {
    builder.addCase(noteSaved, (state, { payload: { note, vitals } }) => {
      if (!vitals) return;
      removeNoteVitals(state, note);
      vitals.forEach((entry) => upsertEntity(state, entry));
    });
    builder.addCase(noteDeleted, (state, { payload: note }) => removeNoteVitals(state, note));
  },
});

export const { vitalEntrySaved, vitalEntryDeleted } = vitalsSlice.actions;
