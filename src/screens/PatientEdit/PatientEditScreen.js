import isMatch from 'lodash/isMatch.js';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { formatPatientTitle } from '../../components/displayText.js';
import { FieldRow } from '../../components/fields/FieldRow.js';
import { QuickChoices } from '../../components/fields/QuickChoices.js';
import { FormSegmentedControl } from '../../components/fields/SegmentedControl.js';
import { FormTextField } from '../../components/fields/TextField.js';
import { FormScreen } from '../../components/FormScreen.js';
import { Text } from '../../components/Text.js';
import { usePatientDeletion } from '../../components/usePatientDeletion.js';
import { SPACING } from '../../constants/tokens.js';
import { hasRecordedAllergy } from '../../domain/patients/patientAlerts.js';
import { usePatient } from '../../hooks/usePatientRecord.js';
import { t } from '../../i18n/index.js';
import { patientSaved } from '../../store/slices/patientsSlice.js';
import { addPatient } from '../../store/thunks/patientThunks.js';
import { AdmitDateField } from './AdmitDateField.js';
import { buildFormValues, parseFormValues, PATIENT_RULES } from './patientForm.js';
import { useBedWarning } from './useBedWarning.js';

const SEX_OPTIONS = ['F', 'M', 'X', 'unknown'].map((value) => ({
  value,
  label: t(`patients.form.sexes.${value}`),
}));

function PatientTextField({ name, ...fieldProps }) {
  return (
    <FormTextField
      name={name}
      rules={PATIENT_RULES[name]}
      label={t(`patients.form.${name}`)}
      {...fieldProps}
    />
  );
}

/** Hidden once an allergy is typed, so that a stray tap cannot replace it. */
function AllergyChoices() {
  const allergies = useWatch({ name: 'allergies' });
  if (hasRecordedAllergy({ allergies })) return null;
  return <QuickChoices name="allergies" choices={[t('patients.form.noKnownAllergies')]} />;
}

export function PatientEditScreen({ route }) {
  const patientId = route.params?.patientId;
  const dispatch = useDispatch();
  const patient = usePatient(patientId);
  const form = useForm({ defaultValues: buildFormValues(patient) });

  const bedWarning = useBedWarning(form.control, patientId);
  const confirmDeletion = usePatientDeletion(patient);

  function savePatient(values) {
    const details = parseFormValues(values);
    if (!patient) dispatch(addPatient(details));
    else if (!isMatch(patient, details)) dispatch(patientSaved({ ...patient, ...details }));
  }

  return (
    <FormScreen
      form={form}
      title={t(patientId ? 'patients.edit' : 'patients.add')}
      subtitle={patient && formatPatientTitle(patient)}
      onSave={savePatient}
      canAddAnother={!patientId}
      deletion={patient && { label: t('patients.delete'), onDelete: confirmDeletion }}
    >
      <FieldRow>
        <PatientTextField
          name="bed"
          label={t('patients.bed')}
          // A saved new patient occupies the bed while the form is still closing.
          warning={form.formState.isSubmitSuccessful ? undefined : bedWarning}
          isRequired
          autoCapitalize="characters"
          nextFieldName="alias"
        />
        <PatientTextField
          name="alias"
          isRequired
          hint={t('patients.form.aliasHint')}
          autoCapitalize="characters"
          nextFieldName="age"
        />
      </FieldRow>
      <FieldRow flexWeights={[1, 3.5]}>
        <PatientTextField name="age" inputMode="numeric" nextFieldName="diagnosis" />
        <FormSegmentedControl name="sex" label={t('patients.form.sex')} options={SEX_OPTIONS} />
      </FieldRow>
      <Text role="heading" variant="titleMedium" style={styles.heading}>
        {t('patients.form.clinicalDetails')}
      </Text>
      <PatientTextField name="diagnosis" wrapsText nextFieldName="allergies" />
      <PatientTextField name="allergies" wrapsText nextFieldName="codeStatus" />
      <AllergyChoices />
      <PatientTextField name="codeStatus" wrapsText nextFieldName="history" />
      <QuickChoices
        name="codeStatus"
        choices={t('patients.form.codeStatuses', { returnObjects: true })}
      />
      <AdmitDateField />
      <PatientTextField name="history" multiline />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.md },
});
