import { createSlice } from '@reduxjs/toolkit';

const initialState = { noteId: null, isRecording: false, isBehind: false, stopReason: null };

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
  },
});

export const { recordingStarted, transcriptLagChanged, recordingStopped } = dictationSlice.actions;
