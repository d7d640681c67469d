import { buildMedication, buildPatient, buildTask } from '../../../test/factories.js';
import { medicationDeleted, medicationSaved } from './medicationsSlice.js';
import { recordRevisionsSlice } from './recordRevisionsSlice.js';
import { taskDeleted, taskSaved, tasksReordered } from './tasksSlice.js';

const patientId = buildPatient().id;

test.each([
  medicationSaved(buildMedication()),
  medicationDeleted(buildMedication()),
  taskSaved(buildTask()),
  taskDeleted(buildTask()),
])('$type increments the revision', (action) => {
  expect(recordRevisionsSlice.reducer({ [patientId]: 1 }, action)).toEqual({ [patientId]: 2 });
});

test('reordering tasks keeps the revision', () => {
  const action = tasksReordered({ patientId, orderedIds: ['task-2', 'task-1'] });
  expect(recordRevisionsSlice.reducer({ [patientId]: 1 }, action)).toEqual({ [patientId]: 1 });
});
