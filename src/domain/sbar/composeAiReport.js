import { addRecordFacts } from './addRecordFacts.js';

/** Returns the sections to save for a model's reply. No critical fact depends on the model. */
export function composeAiReport(modelSections, patientRecord, options) {
  return addRecordFacts(modelSections, patientRecord, options);
}
