import partition from 'lodash/partition.js';

import { sortNewestFirst } from '../time/sortByTime.js';
import { isUrgentTask, listOpenTasks } from './listOpenTasks.js';

/** Returns the non-empty `{ name, tasks }` groups: urgent, pending, then completed (newest first). */
export function groupTasks(tasks) {
  const [urgentTasks, pendingTasks] = partition(listOpenTasks(tasks), isUrgentTask);
  const completedTasks = tasks.filter((task) => task.completed);
  return [
    { name: 'urgent', tasks: urgentTasks },
    { name: 'pending', tasks: pendingTasks },
    { name: 'completed', tasks: sortNewestFirst(completedTasks, 'completedAt') },
  ].filter((group) => group.tasks.length > 0);
}
