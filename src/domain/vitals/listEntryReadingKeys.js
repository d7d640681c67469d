import find from 'lodash/find.js';

import { analyzeNote } from '../notes/analyzeNote.js';
import { resolveReadingTimes } from './groupReadingsIntoEntries.js';
import { listTimedReadings } from './vitalEntries.js';

/** Returns the keys of the readings in `note` from which the VitalEntry `entry` was derived. */
export function listEntryReadingKeys(entry, note) {
  const noteReadings = resolveReadingTimes(analyzeNote(note).parsedReadings, note.createdAt);
  return listTimedReadings([entry]).flatMap((reading) => find(noteReadings, reading)?.key ?? []);
}
