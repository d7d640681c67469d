function mergeTranscript({ text, transcriptText }, transcript) {
  if (text === transcriptText) return transcript;
  const addedText = transcript.startsWith(transcriptText)
    ? transcript.slice(transcriptText.length)
    : transcript;
  return `${text}\n${addedText.trim()}`.trim();
}

/**
 * Returns the changes that a Transcriber `result` makes to a voice note. `note.transcriptText` is
 * the machine's last text, so a `note.text` that differs holds the nurse's typing and is kept.
 */
export function getTranscriptChanges(note, { text, status, durationMs }) {
  if (status === 'done') {
    return {
      text: mergeTranscript(note, text),
      transcriptText: null,
      transcriptStatus: 'done',
      audioUri: null,
      isDraft: true,
      isSilent: false,
      durationMs: durationMs || note.durationMs,
    };
  }
  const isImprovement =
    note.isDraft && note.text === note.transcriptText && text.length > note.text.length;
  return {
    ...(isImprovement && { text, transcriptText: text }),
    transcriptStatus: 'failed',
    isSilent: status === 'noSpeech',
    durationMs: durationMs || note.durationMs,
  };
}
