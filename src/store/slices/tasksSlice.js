import { reorderTasks } from '../../domain/tasks/taskOrder.js';
import { createPatientDataSlice, deleteEntity, upsertEntity } from './createPatientDataSlice.js';

export const tasksSlice = createPatientDataSlice({
  name: 'tasks',
  reducers: {
    taskSaved(state, { payload: task }) {
      upsertEntity(state, task);
    },
    taskDeleted: deleteEntity,
    tasksReordered(state, { payload: { patientId, orderedIds } }) {
      state[patientId] &&= reorderTasks(state[patientId], orderedIds);
    },
  },
});

export const { taskSaved, taskDeleted, tasksReordered } = tasksSlice.actions;
