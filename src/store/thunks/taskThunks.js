import { getNextSortIndex } from '../../domain/tasks/taskOrder.js';
import { selectTasks } from '../selectors/patientSelectors.js';
import { taskSaved } from '../slices/tasksSlice.js';

/** Adds a task at the end of its group. `details` is `{ title, priority, dueAt }`. */
export function addTask(patientId, details) {
  return (dispatch, getState, { createId }) => {
    dispatch(
      taskSaved({
        ...details,
        id: createId(),
        patientId,
        completed: false,
        completedAt: null,
        sortIndex: getNextSortIndex(selectTasks(getState(), patientId)),
      }),
    );
  };
}

/** Applies `changes` to the stored task. A new priority moves it to the end of that group. */
export function updateTask({ id, patientId }, changes) {
  return (dispatch, getState) => {
    const tasks = selectTasks(getState(), patientId);
    const storedTask = tasks.find((task) => task.id === id);
    if (!storedTask) return;
    const updatedTask = { ...storedTask, ...changes };
    const hasSamePriority = updatedTask.priority === storedTask.priority;
    const sortIndex = hasSamePriority ? storedTask.sortIndex : getNextSortIndex(tasks);
    dispatch(taskSaved({ ...updatedTask, sortIndex }));
  };
}

export function toggleTaskCompletion(task) {
  const completed = !task.completed;
  return updateTask(task, { completed, completedAt: completed ? new Date().toISOString() : null });
}
