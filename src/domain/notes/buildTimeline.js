import groupBy from 'lodash/groupBy.js';

import { sortNewestFirst } from '../time/sortByTime.js';

/**
 * Returns `{ id, time, note, vitals }` items, newest first. A note and its vitals are one item;
 * an entry from the vitals form is an item whose `note` is null.
 */
export function buildTimeline({ notes, vitals }) {
  const vitalsByNoteId = groupBy(vitals, 'noteId');
  const noteItems = notes.map((note) => ({
    id: note.id,
    time: note.createdAt,
    note,
    vitals: vitalsByNoteId[note.id] ?? [],
  }));
  const formItems = vitals
    .filter((entry) => !entry.noteId)
    .map((entry) => ({ id: entry.id, time: entry.recordedAt, note: null, vitals: [entry] }));
  return sortNewestFirst([...noteItems, ...formItems], 'time');
}
