import { Chip, ChipRow } from '../../components/Chip.js';
import { MAX_BAR_FONT_SCALE } from '../../constants/tokens.js';
import { hasRecordedAllergy } from '../../domain/patients/patientAlerts.js';
import { t } from '../../i18n/index.js';

// At 200% text size, longer text would scroll out of the header.
const MAX_FULL_SCALE_LENGTH = 50;

/** Allergies and code status, never truncated. */
export function SafetyChips({ patient }) {
  const { allergies, codeStatus } = patient;
  const isLong = allergies.length + codeStatus.length > MAX_FULL_SCALE_LENGTH;
  const scaleProps = isLong && { maxFontSizeMultiplier: MAX_BAR_FONT_SCALE };
  return (
    <ChipRow>
      {hasRecordedAllergy(patient) ? (
        <Chip
          {...scaleProps}
          tone="warning"
          icon="alert-circle-outline"
          label={t('patients.allergy', { allergies })}
        />
      ) : (
        <Chip {...scaleProps} label={allergies || t('patients.allergiesNotRecorded')} />
      )}
      <Chip {...scaleProps} label={codeStatus || t('patients.codeStatusNotRecorded')} />
    </ChipRow>
  );
}
