export function isUntranscribedVoiceNote({ transcriptStatus }) {
  return transcriptStatus === 'pending' || transcriptStatus === 'failed';
}

/** Returns whether the note's transcript is missing, partial or not yet confirmed by the nurse. */
export function isUnfinishedVoiceNote(note) {
  return isUntranscribedVoiceNote(note) || note.isDraft === true;
}

export function listAudioUris(notes) {
  return notes.map(({ audioUri }) => audioUri).filter(Boolean);
}
