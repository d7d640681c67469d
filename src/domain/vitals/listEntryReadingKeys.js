import filter from 'lodash/filter.js';

import { analyzeNote } from '../notes/analyzeNote.js';
import { groupReadingsIntoEntries } from './groupReadingsIntoEntries.js';
import { getEntryReadings } from './vitalEntries.js';

/** Returns the keys of the readings in `note` from which the VitalEntry `entry` was derived. */
export function listEntryReadingKeys(entry, note) {
  const { readings: noteReadings } = analyzeNote(note);
  const hasEntryTime = (reading) =>
    groupReadingsIntoEntries([reading], note.createdAt)[0].recordedAt === entry.recordedAt;

  return getEntryReadings(entry).flatMap((entryReading) => {
    // A note can give the same value at several times.
    const equalReadings = filter(noteReadings, entryReading);
    return (equalReadings.find(hasEntryTime) ?? equalReadings[0])?.key ?? [];
  });
}
