import compact from 'lodash/compact.js';

import { formatEventTime } from '../../time/formatTime.js';
import { detectUrgentFindings } from '../../urgency/detectUrgentFindings.js';
import { isCriticalReading } from '../../vitals/measures.js';
import { excerptText } from './excerptText.js';

/** Returns `text` after the entry's time, labelled if the nurse has not confirmed the entry. */
export function formatEntryLine({ time, isUnconfirmed }, text, now) {
  return compact([
    formatEventTime(time, now),
    isUnconfirmed && 'Unconfirmed voice note:',
    text.trim(),
  ]).join(' ');
}

/** Returns the part of the entry's text that its urgent line quotes. */
export function getUrgentQuote({ text, parsedReadings, rejectedReadings, isUrgentNote }) {
  const findings = [
    ...detectUrgentFindings(text),
    ...rejectedReadings.filter(({ isCritical }) => isCritical),
  ];
  // Any sentence may be the reason that the nurse marked a note urgent.
  if (isUrgentNote && findings.length === 0) return text;
  return excerptText(text, [...findings, ...parsedReadings.filter(isCriticalReading)]);
}

/** Returns a line for each note that no urgent line quotes whole, oldest first. */
export function listNoteLines(entries, now) {
  return entries
    .filter(({ text }) => text.trim() !== '')
    .filter((entry) => !entry.hasUrgentLine || getUrgentQuote(entry) !== entry.text)
    .map((entry) => formatEntryLine(entry, entry.text, now))
    .reverse();
}
