import compact from 'lodash/compact.js';

import { formatEventTime } from '../../time/formatTime.js';

/** Returns `text` after the entry's time, labelled if the nurse has not confirmed the entry. */
export function formatEntryLine({ time, isUnconfirmed }, text, now) {
  return compact([
    formatEventTime(time, now),
    isUnconfirmed && 'Unconfirmed voice note:',
    text.trim(),
  ]).join(' ');
}

/** Returns a line for each note that no urgent line quotes whole, oldest first. */
export function listNoteLines(entries, now) {
  return entries
    .filter(({ text }) => text.trim() !== '')
    .filter((entry) => entry.urgentQuote !== entry.text)
    .map((entry) => formatEntryLine(entry, entry.text, now))
    .reverse();
}
