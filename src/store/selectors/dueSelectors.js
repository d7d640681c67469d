import { createSelector } from '@reduxjs/toolkit';

import { listDueItems } from '../../domain/due/listDueItems.js';
import { lacksDueTime } from '../../domain/medications/getDoseStatus.js';

const flattenEntities = (entitiesByPatientId) => Object.values(entitiesByPatientId).flat();

const selectShiftMedications = createSelector(
  [(state) => state.activeShift.medications],
  flattenEntities,
);
const selectShiftTasks = createSelector([(state) => state.activeShift.tasks], flattenEntities);

export const selectDueItems = createSelector(
  [selectShiftMedications, selectShiftTasks],
  (medications, tasks) => listDueItems({ medications, tasks }),
);

export const selectUntimedMedications = createSelector([selectShiftMedications], (medications) =>
  medications.filter(lacksDueTime),
);
