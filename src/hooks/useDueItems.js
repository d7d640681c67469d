import { createSelector } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

import { listDueItems } from '../domain/due/listDueItems.js';

const selectDueItems = createSelector(
  [(state) => state.activeShift.medications, (state) => state.activeShift.tasks],
  (medicationsByPatientId, tasksByPatientId) =>
    listDueItems({
      medications: Object.values(medicationsByPatientId).flat(),
      tasks: Object.values(tasksByPatientId).flat(),
    }),
);

/** The active shift's due items, as the same array until a medication or task changes. */
export function useDueItems() {
  return useSelector(selectDueItems);
}
