import { GAP_MARKER } from '../audio/joinSegmentTexts.js';

const SENTENCE_END_PATTERN = /[.!?]$/;

function mergeTranscript({ text, transcriptText = '' }, transcript) {
  if (transcriptText.startsWith(transcript)) return text;
  if (text === transcriptText) return transcript;
  // A split inside a sentence would separate a value from its label, or a finding from its negation.
  const isContinuation =
    SENTENCE_END_PATTERN.test(transcriptText) && transcript.startsWith(`${transcriptText} `);
  const addedText = isContinuation ? transcript.slice(transcriptText.length) : transcript;
  return `${text}\n${addedText.trim()}`.trim();
}

function includesPreviousText(transcript, previousText) {
  return previousText.split(GAP_MARKER).every((part) => transcript.includes(part.trim()));
}

/**
 * Returns the changes that a Transcriber `result` makes to a voice note. `note.transcriptText` is
 * the machine's last text, so a `note.text` that differs holds the nurse's typing and is kept.
 */
export function getTranscriptChanges(note, { text, status, durationMs }) {
  // The recording was deleted while `result` was outstanding.
  if (note.audioUri === null) return {};
  if (status === 'done') {
    const mergedText = mergeTranscript(note, text);
    return {
      text: mergedText,
      transcriptText: null,
      transcriptStatus: 'done',
      audioUri: null,
      isDraft: note.isDraft || mergedText !== note.text,
      isSilent: false,
      durationMs: durationMs || note.durationMs,
    };
  }
  const isImprovement =
    note.isDraft && note.text === note.transcriptText && includesPreviousText(text, note.text);
  return {
    ...(isImprovement && { text, transcriptText: text }),
    transcriptStatus: 'failed',
    isSilent: status === 'noSpeech',
    durationMs: durationMs || note.durationMs,
  };
}
