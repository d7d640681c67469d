import sortBy from 'lodash/sortBy.js';

export function isUrgentTask(task) {
  return task.priority === 'urgent';
}

/** Returns the uncompleted tasks: urgent first, then by `sortIndex`. */
export function listOpenTasks(tasks) {
  const openTasks = tasks.filter((task) => !task.completed);
  return sortBy(openTasks, [(task) => (isUrgentTask(task) ? 0 : 1), 'sortIndex']);
}
