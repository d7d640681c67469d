import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';

import { Banner } from '../../components/Banner.js';
import { formatPatientTitle } from '../../components/displayText.js';
import { FieldRow } from '../../components/fields/FieldRow.js';
import { QuickChoices } from '../../components/fields/QuickChoices.js';
import { FormSegmentedControl } from '../../components/fields/SegmentedControl.js';
import { FormTextField } from '../../components/fields/TextField.js';
import { TimeField } from '../../components/fields/TimeField.js';
import { FormScreen } from '../../components/FormScreen.js';
import { hasOutstandingDose } from '../../domain/medications/getDoseStatus.js';
import { MEDICATION_STATUSES } from '../../domain/medications/groupMedications.js';
import { parseDoseInterval } from '../../domain/medications/parseDoseInterval.js';
import { getEarliestNextDoseTime } from '../../domain/medications/recordDose.js';
import { formatDuration } from '../../domain/time/formatTime.js';
import { usePatient } from '../../hooks/usePatientRecord.js';
import { useToast } from '../../hooks/useToast.js';
import { t } from '../../i18n/index.js';
import { selectMedications } from '../../store/selectors/patientSelectors.js';
import { medicationDeleted, medicationSaved } from '../../store/slices/medicationsSlice.js';
import { addMedication } from '../../store/thunks/medicationThunks.js';
import { buildFormValues, parseFormValues, TEXT_FIELD_RULES } from './medicationForm.js';

const STATUS_TONES = { active: 'action', held: 'warning', stopped: 'neutral' };
const STATUS_OPTIONS = MEDICATION_STATUSES.map((value) => ({
  value,
  label: t(`medications.statuses.${value}`),
  tone: STATUS_TONES[value],
}));
const ROUTE_CHOICES = t('medications.form.routes', { returnObjects: true });
const FREQUENCY_CHOICES = t('medications.form.frequencies', { returnObjects: true });

function MedicationTextField({ name, ...fieldProps }) {
  const label = t(`medications.form.${name}`);
  return <FormTextField name={name} label={label} rules={TEXT_FIELD_RULES[name]} {...fieldProps} />;
}

function formatFrequencyHint(frequency) {
  const intervalMinutes = parseDoseInterval(frequency);
  if (intervalMinutes === null) return t('medications.form.noFixedInterval');
  const duration = formatDuration(minutesToMilliseconds(intervalMinutes));
  return t('medications.form.fixedInterval', { duration });
}

function FrequencyField() {
  const hint = formatFrequencyHint(useWatch({ name: 'frequency' }));
  return <MedicationTextField name="frequency" wrapsText autoCapitalize="none" hint={hint} />;
}

// With a dose given at 20:55, a next due time of 21:00 is tomorrow's.
function NextDueField() {
  const earliestTime = getEarliestNextDoseTime(useWatch());
  return (
    <TimeField
      name="nextDueAt"
      label={t('medications.form.nextDueAt')}
      direction="future"
      earliestTime={earliestTime}
      isOptional
    />
  );
}

function NextDueWarning() {
  const values = useWatch();
  if (values.status !== 'active' || !values.nextDueAt || hasOutstandingDose(values)) return null;
  return (
    <Banner tone="warning" icon="alert-circle-outline">
      {t('medications.form.nextDueCovered')}
    </Banner>
  );
}

export function MedicationEditScreen({ route }) {
  const { patientId, medicationId } = route.params;
  const dispatch = useDispatch();
  const showToast = useToast();
  const patient = usePatient(patientId);
  const medications = useSelector((state) => selectMedications(state, patientId));
  // Read once, so that the screen does not change while it closes after a deletion.
  const [medication] = useState(() => medications.find(({ id }) => id === medicationId));
  const form = useForm({ defaultValues: buildFormValues(medication) });

  function saveMedication(values) {
    const details = parseFormValues(values);
    if (medication) dispatch(medicationSaved({ ...medication, ...details }));
    else dispatch(addMedication(patientId, details));
  }

  function deleteMedication() {
    dispatch(medicationDeleted(medication));
    showToast(t('medications.deleted', { name: medication.name }), {
      onUndo: () => dispatch(medicationSaved(medication)),
    });
    return true;
  }

  return (
    <FormScreen
      form={form}
      title={t(medication ? 'medications.edit' : 'medications.add')}
      subtitle={patient && formatPatientTitle(patient)}
      deletion={medication && { label: t('medications.delete'), onDelete: deleteMedication }}
      onSave={saveMedication}
      canAddAnother={!medication}
    >
      <MedicationTextField name="name" wrapsText isRequired nextFieldName="dose" />
      <FieldRow>
        <MedicationTextField name="dose" wrapsText autoCapitalize="none" nextFieldName="route" />
        <MedicationTextField name="route" autoCapitalize="none" nextFieldName="frequency" />
      </FieldRow>
      <QuickChoices name="route" choices={ROUTE_CHOICES} />
      <FrequencyField />
      <QuickChoices name="frequency" choices={FREQUENCY_CHOICES} />
      <FormSegmentedControl
        name="status"
        label={t('medications.form.status')}
        options={STATUS_OPTIONS}
      />
      <TimeField
        name="lastGivenAt"
        label={t('medications.form.lastGivenAt')}
        direction="past"
        isOptional
      />
      <NextDueField />
      <NextDueWarning />
    </FormScreen>
  );
}
