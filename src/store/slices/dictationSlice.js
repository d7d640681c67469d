import { createSlice } from '@reduxjs/toolkit';

const initialState = {
  noteId: null,
  isRecording: false,
  isBehind: false,
  hasFailed: false,
  stopReason: null,
};

/** The current or latest recording. Not persisted. */
export const dictationSlice = createSlice({
  name: 'dictation',
  initialState,
  reducers: {
    recordingStarted: (state, { payload: noteId }) => ({
      ...initialState,
      noteId,
      isRecording: true,
    }),
    transcriptLagChanged(state, { payload: { noteId, isBehind } }) {
      if (noteId === state.noteId) state.isBehind = isBehind;
    },
    recordingStopped(state, { payload: stopReason }) {
      state.isRecording = false;
      state.stopReason = stopReason;
    },
    /** The microphone did not start, or delivered no sample. */
    recordingFailed(state, { payload: noteId }) {
      if (noteId !== state.noteId) return;
      state.isRecording = false;
      state.hasFailed = true;
    },
  },
});

export const { recordingStarted, transcriptLagChanged, recordingStopped, recordingFailed } =
  dictationSlice.actions;
