import { listOpenTasks } from '../tasks/listOpenTasks.js';

/**
 * Returns `{ patient, medications, tasks }` as new entities of the shift `shiftId`. Another nurse
 * had the patient in between, so last-given times and past due times are cleared.
 */
export function carryOverRecord({ patient, medications, tasks }, { shiftId, now, createId }) {
  const patientId = createId();
  const copyEntity = (entity) => ({ ...entity, id: createId(), patientId });
  const clearPastTime = (time) => (time && new Date(time) > now ? time : null);
  return {
    patient: {
      ...patient,
      id: patientId,
      shiftId,
      createdAt: now.toISOString(),
      needsChartCheck: true,
    },
    medications: medications
      .filter(({ status }) => status !== 'stopped')
      .map((medication) => ({
        ...copyEntity(medication),
        lastGivenAt: null,
        nextDueAt: clearPastTime(medication.nextDueAt),
      })),
    tasks: listOpenTasks(tasks).map((task) => ({
      ...copyEntity(task),
      dueAt: clearPastTime(task.dueAt),
    })),
  };
}
