import { createPatientDataSlice, upsertEntity } from './createPatientDataSlice.js';

export const tasksSlice = createPatientDataSlice({
  name: 'tasks',
  reducers: {
    taskSaved(state, { payload: task }) {
      upsertEntity(state, task);
    },
  },
});

export const { taskSaved } = tasksSlice.actions;
