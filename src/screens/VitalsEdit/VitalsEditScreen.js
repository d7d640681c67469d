import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';

import { formatPatientTitle, typesetVitals } from '../../components/displayText.js';
import { FieldRow } from '../../components/fields/FieldRow.js';
import { createTextRules } from '../../components/fields/fieldRules.js';
import { QuickChoices } from '../../components/fields/QuickChoices.js';
import { FormTextField } from '../../components/fields/TextField.js';
import { TimeField } from '../../components/fields/TimeField.js';
import { FormScreen } from '../../components/FormScreen.js';
import { formatReadings } from '../../domain/vitals/formatReading.js';
import { getEntryReadings } from '../../domain/vitals/vitalEntries.js';
import { usePatient } from '../../hooks/usePatientRecord.js';
import { useToast } from '../../hooks/useToast.js';
import { useVitalEntryDeletion } from '../../hooks/useVitalEntryDeletion.js';
import { t } from '../../i18n/index.js';
import { selectVitals } from '../../store/selectors/patientSelectors.js';
import { selectTempUnit } from '../../store/selectors/settingsSelectors.js';
import { vitalEntryDeleted, vitalEntrySaved } from '../../store/slices/vitalsSlice.js';
import { saveVitalEntry } from '../../store/thunks/vitalsThunks.js';
import { VitalField } from './VitalField.js';
import { buildFormValues, parseFormValues } from './vitalsForm.js';

const OXYGEN_SUPPORT_RULES = createTextRules({ maxLength: 40 });

/** Validates on Save only: VitalField shows its own errors, and tolerates half-typed values. */
function useVitalsForm(entry, tempUnit) {
  const [defaultValues] = useState(() => buildFormValues(entry, tempUnit));
  const form = useForm({ defaultValues, reValidateMode: 'onSubmit' });
  const { control, clearErrors } = form;
  const values = useWatch({ control });
  // An error from Save can depend on several fields, so any change outdates it.
  useEffect(() => clearErrors(), [values, clearErrors]);
  return form;
}

export function VitalsEditScreen({ route }) {
  const { patientId, entryId } = route.params;
  const dispatch = useDispatch();
  const showToast = useToast();
  const patient = usePatient(patientId);
  const tempUnit = useSelector(selectTempUnit);
  const entries = useSelector((state) => selectVitals(state, patientId));
  // Held in state, so the screen does not become "Add vitals" while it closes after a deletion.
  const [entry] = useState(() => entries.find(({ id }) => id === entryId));
  const deleteEntry = useVitalEntryDeletion(entry);
  const form = useVitalsForm(entry, tempUnit);

  function saveEntry(values) {
    const fields = parseFormValues(values, entry, tempUnit);
    const savedEntry = dispatch(saveVitalEntry({ ...fields, id: entryId, patientId }));
    const readings = typesetVitals(formatReadings(getEntryReadings(savedEntry), tempUnit));
    showToast(t('vitals.saved', { readings }), {
      onUndo: () => dispatch(entry ? vitalEntrySaved(entry) : vitalEntryDeleted(savedEntry)),
    });
  }

  function handleDelete() {
    deleteEntry();
    return true;
  }

  return (
    <FormScreen
      form={form}
      title={t(entry ? 'vitals.edit' : 'vitals.add')}
      subtitle={formatPatientTitle(patient)}
      deletion={entry && { label: t('notes.deleteVitals'), onDelete: handleDelete }}
      onSave={saveEntry}
    >
      <FieldRow>
        <VitalField name="systolic" nextFieldName="diastolic" />
        <VitalField name="diastolic" nextFieldName="heartRate" />
      </FieldRow>
      <FieldRow>
        <VitalField name="heartRate" nextFieldName="tempC" />
        <VitalField name="tempC" nextFieldName="spo2" />
      </FieldRow>
      <FieldRow>
        <VitalField name="spo2" nextFieldName="respiratoryRate" />
        <FormTextField
          name="oxygenSupport"
          rules={OXYGEN_SUPPORT_RULES}
          label={t('vitals.fields.oxygenSupport')}
          autoCapitalize="none"
          nextFieldName="respiratoryRate"
        />
      </FieldRow>
      <QuickChoices
        name="oxygenSupport"
        choices={t('vitals.oxygenChoices', { returnObjects: true })}
      />
      <FieldRow>
        <VitalField name="respiratoryRate" nextFieldName="pain" />
        <VitalField name="pain" />
      </FieldRow>
      <TimeField name="recordedAt" label={t('vitals.time')} direction="past" />
    </FormScreen>
  );
}
