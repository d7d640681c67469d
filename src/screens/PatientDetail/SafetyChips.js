import { Chip, ChipRow } from '../../components/Chip.js';
import { hasRecordedAllergy } from '../../domain/patients/patientAlerts.js';
import { t } from '../../i18n/index.js';

/** Allergies and code status, never truncated. */
export function SafetyChips({ patient }) {
  const { allergies, codeStatus } = patient;
  return (
    <ChipRow>
      {hasRecordedAllergy(patient) ? (
        <Chip
          tone="warning"
          icon="alert-circle-outline"
          label={t('patients.allergy', { allergies })}
        />
      ) : (
        <Chip label={allergies || t('patients.allergiesNotRecorded')} />
      )}
      <Chip label={codeStatus || t('patients.codeStatusNotRecorded')} />
    </ChipRow>
  );
}
