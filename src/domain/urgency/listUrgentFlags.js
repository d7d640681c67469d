import { isBefore } from 'date-fns/isBefore';
import { subHours } from 'date-fns/subHours';
import truncate from 'lodash/truncate.js';

import { MANUAL_URGENT_REASON } from '../notes/analyzeNote.js';
import { isUrgentTask, listOpenTasks } from '../tasks/listOpenTasks.js';
import { sortNewestFirst } from '../time/sortByTime.js';
import { formatCriticalReadings } from '../vitals/vitalEntries.js';

const URGENT_WINDOW_HOURS = 12;
const NOTE_EXCERPT_OPTIONS = { length: 80, separator: ' ', omission: '…' };

function buildVitalsFlag(entry, tempUnit) {
  const summary = formatCriticalReadings(entry, tempUnit);
  return { id: entry.id, kind: 'vitals', time: entry.recordedAt, summary };
}

function buildNoteFlag(note) {
  const hasFinding = note.urgentReason && note.urgentReason !== MANUAL_URGENT_REASON;
  const summary = hasFinding ? note.urgentReason : truncate(note.text, NOTE_EXCERPT_OPTIONS);
  return { id: note.id, kind: 'note', time: note.createdAt, summary };
}

function buildTaskFlag(task) {
  return { id: task.id, kind: 'task', time: task.dueAt, summary: task.title };
}

/**
 * Returns `{ id, kind, time, summary }` for the flagged vitals and notes of the past 12 hours,
 * newest first, then for the open urgent tasks. Its length is the patient's urgent count.
 */
export function listUrgentFlags({ notes, vitals, tasks }, { now, tempUnit }) {
  // The window has no end, so an entry saved after the caller sampled `now` counts at once.
  const windowStart = subHours(now, URGENT_WINDOW_HOURS);
  const recentFlags = [
    ...notes.filter((note) => note.isUrgent).map(buildNoteFlag),
    ...vitals.filter((entry) => entry.isUrgent).map((entry) => buildVitalsFlag(entry, tempUnit)),
  ].filter(({ time }) => !isBefore(time, windowStart));
  const taskFlags = listOpenTasks(tasks).filter(isUrgentTask).map(buildTaskFlag);
  return [...sortNewestFirst(recentFlags, 'time'), ...taskFlags];
}
