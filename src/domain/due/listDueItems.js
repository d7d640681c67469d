import orderBy from 'lodash/orderBy.js';

import { formatMedication } from '../medications/formatMedication.js';
import { hasOutstandingDose, isAsNeeded } from '../medications/getDoseStatus.js';
import { isUrgentTask, listOpenTasks } from '../tasks/listOpenTasks.js';
import { truncateToMinute } from '../time/truncateToMinute.js';

function hasScheduledDose(medication) {
  return hasOutstandingDose(medication) && !isAsNeeded(medication);
}

function buildMedicationItem({ id, patientId, name, dose, nextDueAt }) {
  const title = formatMedication({ name, dose });
  return { id, patientId, kind: 'medication', title, isUrgent: false, dueAt: nextDueAt };
}

function buildTaskItem(task) {
  const { id, patientId, title, dueAt } = task;
  return { id, patientId, kind: 'task', title, isUrgent: isUrgentTask(task), dueAt };
}

/**
 * Returns the scheduled doses and the open tasks that have a due time: soonest first, and urgent
 * first within a minute. Each `dueAt` is an ISO string truncated to the minute.
 */
export function listDueItems({ medications, tasks }) {
  const timedTasks = listOpenTasks(tasks).filter((task) => task.dueAt);
  const items = [
    ...medications.filter(hasScheduledDose).map(buildMedicationItem),
    ...timedTasks.map(buildTaskItem),
  ].map((item) => ({ ...item, dueAt: truncateToMinute(item.dueAt).toISOString() }));
  return orderBy(items, ['dueAt', 'isUrgent'], ['asc', 'desc']);
}

export function isItemOverdue({ dueAt }, now) {
  return new Date(dueAt) < truncateToMinute(now);
}
