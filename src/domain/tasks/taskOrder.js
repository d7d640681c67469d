import sortBy from 'lodash/sortBy.js';

/** Returns the `sortIndex` that puts a task after all of `tasks`. */
export function getNextSortIndex(tasks) {
  return Math.max(-1, ...tasks.map((task) => task.sortIndex)) + 1;
}

/**
 * Returns `tasks` with those in `orderedIds` permuted among their own positions. Every other task
 * keeps its position, so a completed task returns to it when reopened.
 */
export function reorderTasks(tasks, orderedIds) {
  const isReordered = (task) => orderedIds.includes(task.id);
  const taskQueue = sortBy(tasks.filter(isReordered), (task) => orderedIds.indexOf(task.id));
  return sortBy(tasks, 'sortIndex')
    .map((task) => (isReordered(task) ? taskQueue.shift() : task))
    .map((task, sortIndex) => ({ ...task, sortIndex }));
}
