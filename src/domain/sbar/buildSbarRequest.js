import { listNotesWithText } from '../notes/listNotesWithText.js';
import { isUnfinishedVoiceNote, isUntranscribedVoiceNote } from '../notes/voiceNotes.js';
import { listOpenTasks } from '../tasks/listOpenTasks.js';
import { formatEventTime } from '../time/formatTime.js';
import { sortOldestFirst } from '../time/sortByTime.js';
import { formatReading } from '../vitals/formatReading.js';
import { getEntryReadings } from '../vitals/vitalEntries.js';
import { redactIdentifiers } from './redactIdentifiers.js';

function formatOptionalTime(time, now) {
  return time ? formatEventTime(time, now) : null;
}

// The label tells the model that the nurse has not checked the transcript.
function formatNoteText(note) {
  const text = redactIdentifiers(note.text);
  if (isUntranscribedVoiceNote(note)) return `Unconfirmed voice note, partial transcript: ${text}`;
  return isUnfinishedVoiceNote(note) ? `Unconfirmed voice note: ${text}` : text;
}

/**
 * Returns the body of `POST /sbar`. Fields are listed explicitly, so that a field added to an
 * entity never leaves the phone by accident. All free text is redacted.
 */
export function buildSbarRequest(patientRecord, { now, tempUnit }) {
  const { patient, notes, vitals, medications, tasks } = patientRecord;
  return {
    alias: redactIdentifiers(patient.alias),
    bed: redactIdentifiers(patient.bed),
    age: patient.age,
    tempUnit,
    currentTime: formatEventTime(now, now),
    notes: listNotesWithText(notes).map((note) => ({
      time: formatEventTime(note.createdAt, now),
      text: formatNoteText(note),
      isUrgent: note.isUrgent,
    })),
    vitals: sortOldestFirst(vitals, 'recordedAt').map((entry) => ({
      time: formatEventTime(entry.recordedAt, now),
      readings: getEntryReadings(entry).map((reading) =>
        redactIdentifiers(formatReading(reading, tempUnit)),
      ),
      isUrgent: entry.isUrgent,
    })),
    medications: medications.map((medication) => ({
      name: redactIdentifiers(medication.name),
      dose: redactIdentifiers(medication.dose),
      route: redactIdentifiers(medication.route),
      frequency: redactIdentifiers(medication.frequency),
      status: medication.status,
      lastGiven: formatOptionalTime(medication.lastGivenAt, now),
      nextDue: formatOptionalTime(medication.nextDueAt, now),
    })),
    tasks: listOpenTasks(tasks).map((task) => ({
      title: redactIdentifiers(task.title),
      priority: task.priority,
      due: formatOptionalTime(task.dueAt, now),
    })),
  };
}
