import { useNavigation } from '@react-navigation/native';

import { IconButton } from '../../components/Button.js';
import { usePatientSummaries } from '../../hooks/usePatientSummaries.js';
import { t } from '../../i18n/index.js';

function StepButton({ summary, ...buttonProps }) {
  const navigation = useNavigation();
  return (
    <IconButton
      disabled={!summary}
      onPress={() => navigation.setParams({ patientId: summary.patient.id, reportId: undefined })}
      {...buttonProps}
    />
  );
}

/** Steps through the shift's reports in the order of the patient list. */
export function PatientStepper({ patient }) {
  const summaries = usePatientSummaries(patient.shiftId);
  const index = summaries.findIndex((summary) => summary.patient.id === patient.id);
  if (summaries.length < 2) return null;
  return (
    <>
      <StepButton
        summary={summaries[index - 1]}
        icon="chevron-left"
        label={t('reports.previousPatient')}
      />
      <StepButton
        summary={summaries[index + 1]}
        icon="chevron-right"
        label={t('reports.nextPatient')}
      />
    </>
  );
}
