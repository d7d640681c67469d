import countBy from 'lodash/countBy.js';
import uniq from 'lodash/uniq.js';

import { analyzeNote } from '../../notes/analyzeNote.js';
import { buildTimeline } from '../../notes/buildTimeline.js';
import { isUnfinishedVoiceNote } from '../../notes/voiceNotes.js';
import { groupReadingsIntoEntries } from '../../vitals/groupReadingsIntoEntries.js';
import { isCriticalReading, MEASURE_KEYS } from '../../vitals/measures.js';
import { findReadings } from '../../vitals/parseVitals.js';
import { listTimedReadings } from '../../vitals/vitalEntries.js';
import { createNoteAnnotator } from '../createNoteAnnotator.js';
import { getUrgentQuote } from './getUrgentQuote.js';

const MIN_RECURRING_ENTRY_COUNT = 3;

// Any other word, such as "standing" or "manual", is information that only the note holds.
const READING_TEXT_PATTERN =
  /^(?:[\d\s.,;:=/%°]|(?:vs|vitals|bp|blood|pressure|hr|heart|rate|pulse|temp|temperature|spo2|sats?|rr|pain|is|over|and|[cfpt])(?![a-z]))*$/i;

function hasOnlyReadings(text, readings) {
  const numberIndices = [...text.matchAll(/\d+/g)].map(({ index }) => index);
  return (
    READING_TEXT_PATTERN.test(text) &&
    numberIndices.every((index) =>
      readings.some(({ startIndex, endIndex }) => index >= startIndex && index < endIndex),
    )
  );
}

function buildFormEntry({ time, vitals }) {
  return {
    time,
    text: '',
    readings: listTimedReadings(vitals),
    parsedReadings: [],
    rejectedReadings: [],
    isUrgentNote: false,
    isUnconfirmed: false,
  };
}

function buildConfirmedEntry({ time, note, vitals }, annotation) {
  const { text } = note;
  const { readings: parsedReadings, rejectedReadings } = findReadings(annotation);
  const readings = listTimedReadings(vitals);
  const isTextRedundant =
    !note.isUrgent &&
    vitals.length === 1 &&
    readings.length === parsedReadings.length &&
    hasOnlyReadings(text, parsedReadings);
  return {
    time,
    text: isTextRedundant ? '' : text,
    readings,
    parsedReadings: isTextRedundant ? [] : parsedReadings,
    rejectedReadings,
    isUrgentNote: Boolean(note.isUrgent),
    isUnconfirmed: false,
  };
}

// The vitals and urgency of an unfinished voice note are not stored yet.
function buildUnconfirmedEntry({ time, note }) {
  const { readings, rejectedReadings, isUrgent } = analyzeNote(note);
  return {
    time,
    text: note.text,
    readings: listTimedReadings(groupReadingsIntoEntries(readings, time)),
    parsedReadings: readings,
    rejectedReadings,
    isUrgentNote: note.isUrgent || isUrgent,
    isUnconfirmed: true,
  };
}

/** Returns the measures that are critical in MIN_RECURRING_ENTRY_COUNT or more confirmed entries. */
export function listRecurringMeasures(entries) {
  const entryCounts = countBy(
    entries
      .filter(({ isUnconfirmed }) => !isUnconfirmed)
      .flatMap(({ readings }) =>
        uniq(readings.filter(isCriticalReading).map(({ measure }) => measure)),
      ),
  );
  return MEASURE_KEYS.filter((measure) => entryCounts[measure] >= MIN_RECURRING_ENTRY_COUNT);
}

/**
 * Returns one entry for each note with its vitals and for each vitals form entry, newest first.
 * `text` is empty where `readings` say all of it; `parsedReadings` have their indices in `text`.
 * `urgentReadings` are the critical readings that no line for a recurring measure covers.
 * `urgentQuote` is the part of `text` in the urgent line, or null when the entry has no such line.
 */
export function listReportEntries({ notes, vitals }, getNoteAnnotation = createNoteAnnotator()) {
  // buildTimeline omits a vitals entry whose note is absent, and a report must not.
  const noteIds = new Set(notes.map(({ id }) => id));
  const timeline = buildTimeline({
    notes,
    vitals: vitals.map((entry) => (noteIds.has(entry.noteId) ? entry : { ...entry, noteId: null })),
  });
  const entries = timeline.map((item) => {
    if (!item.note) return buildFormEntry(item);
    if (isUnfinishedVoiceNote(item.note)) return buildUnconfirmedEntry(item);
    return buildConfirmedEntry(item, getNoteAnnotation(item.note));
  });
  const recurringMeasures = listRecurringMeasures(entries);
  return entries.map((entry) => {
    const urgentReadings = entry.readings
      .filter(isCriticalReading)
      .filter(({ measure }) => entry.isUnconfirmed || !recurringMeasures.includes(measure));
    const hasUrgentLine = entry.isUrgentNote || urgentReadings.length > 0;
    const urgentQuote = hasUrgentLine ? getUrgentQuote(entry) : null;
    return { urgentReadings, urgentQuote, ...entry };
  });
}
