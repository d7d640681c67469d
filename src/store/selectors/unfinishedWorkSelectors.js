import { isUnfinishedVoiceNote } from '../../domain/notes/voiceNotes.js';
import { isUrgentTask, listOpenTasks } from '../../domain/tasks/listOpenTasks.js';
import { selectNoteDraft, selectPatientRecords } from './patientSelectors.js';
import { selectHasCurrentReport } from './reportSelectors.js';

/** The active shift's patients, by the kind of work that ending it would leave unfinished. */
export function selectUnfinishedWork(state) {
  const records = selectPatientRecords(state);
  const listPatients = (isMatch) => records.filter(isMatch).map(({ patient }) => patient);
  return {
    report: listPatients(({ patient }) => !selectHasCurrentReport(state, patient.id)),
    urgentTask: listPatients(({ tasks }) => listOpenTasks(tasks).some(isUrgentTask)),
    voiceNote: listPatients(({ notes }) => notes.some(isUnfinishedVoiceNote)),
    quickNote: listPatients(({ patient }) => selectNoteDraft(state, patient.id).text.trim() !== ''),
  };
}
