import { combineSlices } from '@reduxjs/toolkit';

import { medicationsSlice } from './medicationsSlice.js';
import { noteDraftsSlice } from './noteDraftsSlice.js';
import { notesSlice } from './notesSlice.js';
import { shiftEnded } from './pastShiftsSlice.js';
import { patientsSlice } from './patientsSlice.js';
import { recordRevisionsSlice } from './recordRevisionsSlice.js';
import { reportsSlice } from './reportsSlice.js';
import { resetOnActions } from './resetOnActions.js';
import { activeShiftCleared, shiftSlice } from './shiftSlice.js';
import { tasksSlice } from './tasksSlice.js';
import { vitalsSlice } from './vitalsSlice.js';

const recordsReducer = combineSlices(
  shiftSlice,
  patientsSlice,
  notesSlice,
  noteDraftsSlice,
  vitalsSlice,
  medicationsSlice,
  tasksSlice,
  reportsSlice,
  recordRevisionsSlice,
);

/** The active shift and its records. They share one storage row, so each action is atomic. */
export const activeShiftReducer = resetOnActions(recordsReducer, [shiftEnded, activeShiftCleared]);
