import pick from 'lodash/pick.js';

export const MAX_NOTE_LENGTH = 10_000;

/** The fields of a note that the nurse edits. */
export const EMPTY_NOTE_DRAFT = {
  text: '',
  excludedReadingKeys: [],
  isMarkedUrgent: false,
  dismissedReasons: [],
};

export function getNoteDraft(note) {
  return pick(note, Object.keys(EMPTY_NOTE_DRAFT));
}

export function isNoteTooLong(text) {
  return text.trim().length > MAX_NOTE_LENGTH;
}

export function canSaveNote(text) {
  return text.trim() !== '' && !isNoteTooLong(text);
}
