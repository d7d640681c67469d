import { getTranscriptChanges } from '../../domain/notes/getTranscriptChanges.js';
import {
  selectActiveNote,
  selectActiveNotes,
  selectDictation,
} from '../selectors/dictationSelectors.js';
import {
  recordingFailed,
  recordingStarted,
  recordingStopped,
  transcriptLagChanged,
} from '../slices/dictationSlice.js';
import { noteDeleted, noteSaved } from '../slices/notesSlice.js';
import { addNote, updateNote } from './noteThunks.js';

const NEW_VOICE_NOTE_FIELDS = {
  source: 'voice',
  transcriptStatus: 'pending',
  transcriptText: '',
  isDraft: true,
  isSilent: false,
  durationMs: 0,
};

/** Applies `getChanges(note)`, unless the note was deleted or its shift has ended. */
function updateVoiceNote(noteId, getChanges) {
  return (dispatch, getState) => {
    const note = selectActiveNote(getState(), noteId);
    return note && dispatch(updateNote(note, getChanges(note)));
  };
}

function applyTranscript(noteId, result) {
  return updateVoiceNote(noteId, (note) => getTranscriptChanges(note, result));
}

function isRecordingNote(state, noteId) {
  const dictation = selectDictation(state);
  return dictation.isRecording && dictation.noteId === noteId;
}

function discardEmptyRecording(noteId) {
  return (dispatch, getState) => {
    const note = selectActiveNote(getState(), noteId);
    dispatch(recordingFailed(noteId));
    if (note) dispatch(noteDeleted(note));
  };
}

/** `stopReason` is null when the nurse stopped it. Does nothing when no recording is running. */
export function stopDictation(stopReason = null) {
  return async (dispatch, getState, { transcriber }) => {
    const { noteId, isRecording } = selectDictation(getState());
    if (!isRecording) return;
    dispatch(recordingStopped(stopReason));
    const result = await transcriber.stop();
    const isEmpty = result.status === 'noSpeech' && result.durationMs === 0;
    dispatch(isEmpty ? discardEmptyRecording(noteId) : applyTranscript(noteId, result));
  };
}

/** Stops the running recording only if it belongs to `noteId`. */
export function stopNoteDictation(noteId) {
  return (dispatch, getState) => {
    if (isRecordingNote(getState(), noteId)) dispatch(stopDictation());
  };
}

/**
 * Saves an empty voice note with the id `noteId` first, so that a killed app leaves no audio
 * without a note, and then records into it. Resolves to whether the microphone started.
 * Does nothing while another recording is running.
 */
export function startDictation({ patientId, noteId, onProgress }) {
  return async (dispatch, getState, { transcriber, audioStore, audioPlayer }) => {
    if (selectDictation(getState()).isRecording) return false;
    const audioUri = audioStore.createAudioUri(noteId);
    dispatch(addNote({ ...NEW_VOICE_NOTE_FIELDS, id: noteId, patientId, audioUri }));
    dispatch(recordingStarted(noteId));

    function onPartial({ text, isBehind }) {
      dispatch(updateVoiceNote(noteId, () => ({ text, transcriptText: text })));
      dispatch(transcriptLagChanged({ noteId, isBehind }));
    }

    function onInterrupt(reason) {
      dispatch(stopDictation(reason));
    }

    try {
      // A playback that is still starting would take the iOS audio session from the microphone.
      await audioPlayer.stop();
      if (!isRecordingNote(getState(), noteId)) return false;
      await transcriber.start({ audioUri, onPartial, onProgress, onInterrupt });
      return true;
    } catch {
      dispatch(discardEmptyRecording(noteId));
      return false;
    }
  };
}

export function retryTranscription(noteId) {
  return async (dispatch, getState, { transcriber }) => {
    const note = selectActiveNote(getState(), noteId);
    if (note?.transcriptStatus !== 'failed') return;
    dispatch(updateNote(note, { transcriptStatus: 'pending' }));
    dispatch(applyTranscript(noteId, await transcriber.retry(note.audioUri)));
  };
}

/** Returns `{ note, analysis }`. */
export function confirmVoiceNote(noteId) {
  return updateVoiceNote(noteId, () => ({ isDraft: false }));
}

/** Undoes `confirmVoiceNote`: the note is a draft again, without vitals entries. */
export function revertVoiceConfirmation(noteId) {
  return (dispatch) => {
    const result = dispatch(updateVoiceNote(noteId, () => ({ isDraft: true })));
    if (result) dispatch(noteSaved({ note: result.note, vitals: [] }));
  };
}

/** Marks the notes that were pending when the app was killed as failed, which offers Retry. */
export function recoverInterruptedNotes() {
  return async (dispatch, getState, { audioStore }) => {
    const notes = selectActiveNotes(getState()).filter(
      (note) => note.transcriptStatus === 'pending',
    );
    for (const { id, audioUri } of notes) {
      const durationMs = await audioStore.getDurationMs(audioUri).catch(() => 0);
      dispatch(applyTranscript(id, { status: 'failed', text: '', durationMs }));
    }
  };
}
