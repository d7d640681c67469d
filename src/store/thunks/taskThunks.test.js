import { createLoadedStore, seedActiveShift } from '../../../test/createTestStore.js';
import { buildPatient, buildTask } from '../../../test/factories.js';
import { groupTasks } from '../../domain/tasks/groupTasks.js';
import { selectTasks } from '../selectors/patientSelectors.js';
import { taskDeleted, tasksReordered } from '../slices/tasksSlice.js';
import { addTask, toggleTaskCompletion, updateTask } from './taskThunks.js';

const patientId = buildPatient().id;
const tasks = ['A', 'B', 'C'].map((title, sortIndex) =>
  buildTask({ id: title, title, priority: 'urgent', sortIndex }),
);
const [taskA, taskB] = tasks;
const pendingDetails = { title: 'D', priority: 'pending', dueAt: null };

async function getGroupTitlesAfter(...actions) {
  const store = await createLoadedStore();
  seedActiveShift(store, { tasks });
  actions.forEach((action) => store.dispatch(action));
  const groups = groupTasks(selectTasks(store.getState(), patientId));
  return Object.fromEntries(
    groups.map((group) => [group.name, group.tasks.map(({ title }) => title)]),
  );
}

test('a new task goes to the end of its group', async () => {
  const titles = await getGroupTitlesAfter(
    addTask(patientId, { ...pendingDetails, priority: 'urgent' }),
  );
  expect(titles).toEqual({ urgent: ['A', 'B', 'C', 'D'] });
});

test('a new priority moves a task to the end of that group', async () => {
  const titles = await getGroupTitlesAfter(
    addTask(patientId, pendingDetails),
    updateTask(taskA, { priority: 'pending' }),
  );
  expect(titles).toEqual({ urgent: ['B', 'C'], pending: ['D', 'A'] });
});

test('reopening a task restores its priority and position', async () => {
  const titles = await getGroupTitlesAfter(
    toggleTaskCompletion(taskB),
    toggleTaskCompletion({ ...taskB, completed: true }),
  );
  expect(titles).toEqual({ urgent: ['A', 'B', 'C'] });
});

test('a completed task keeps its position while the others are reordered', async () => {
  const titles = await getGroupTitlesAfter(
    toggleTaskCompletion(taskB),
    tasksReordered({ patientId, orderedIds: ['C', 'A'] }),
    toggleTaskCompletion({ ...taskB, completed: true }),
  );
  expect(titles).toEqual({ urgent: ['C', 'B', 'A'] });
});

test('updating a deleted task does not restore it', async () => {
  const titles = await getGroupTitlesAfter(taskDeleted(taskA), toggleTaskCompletion(taskA));
  expect(titles).toEqual({ urgent: ['B', 'C'] });
});
