import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { Button } from '../../components/Button.js';
import { ListCard } from '../../components/Card.js';
import { formatDosage, formatPatientTitle } from '../../components/displayText.js';
import { ListRow } from '../../components/ListRow.js';
import { MedicationStatusChip } from '../../components/MedicationStatusChip.js';
import { Sheet } from '../../components/overlays/Sheet.js';
import { playHaptic } from '../../components/playHaptic.js';
import { Text } from '../../components/Text.js';
import { listOpenTasks } from '../../domain/tasks/listOpenTasks.js';
import { useCurrentOverlay } from '../../hooks/useOverlay.js';
import { t } from '../../i18n/index.js';
import { patientSaved } from '../../store/slices/patientsSlice.js';

export function ChartCheckSheet({ record: { patient, medications, tasks } }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { closeOverlay } = useCurrentOverlay();
  const notRecorded = t('patients.chartCheck.notRecorded');
  const currentMedications = medications.filter(({ status }) => status !== 'stopped');
  const openTasks = listOpenTasks(tasks);

  function editPatient() {
    closeOverlay();
    navigation.navigate('PatientEdit', { patientId: patient.id });
  }

  function openTab(tabName) {
    closeOverlay();
    navigation.navigate(tabName);
  }

  function confirmCheck() {
    dispatch(patientSaved({ ...patient, needsChartCheck: false }));
    playHaptic();
    closeOverlay();
  }

  return (
    <Sheet
      title={t('patients.chartCheck.title')}
      subtitle={formatPatientTitle(patient)}
      footer={
        <Button icon="check" label={t('patients.chartCheck.confirm')} onPress={confirmCheck} />
      }
    >
      <Text tone="neutral">{t('patients.chartCheck.message')}</Text>
      <ListCard>
        {['allergies', 'codeStatus', 'diagnosis'].map((fieldName) => (
          <ListRow
            key={fieldName}
            hasChevron
            title={t(`patients.form.${fieldName}`)}
            subtitle={patient[fieldName] || notRecorded}
            onPress={editPatient}
          />
        ))}
      </ListCard>
      <ListCard>
        {currentMedications.map((medication) => (
          <ListRow
            key={medication.id}
            hasChevron
            title={medication.name}
            subtitle={formatDosage(medication)}
            status={<MedicationStatusChip status={medication.status} />}
            onPress={() => openTab('Meds')}
          />
        ))}
        {currentMedications.length === 0 && (
          <ListRow
            hasChevron
            title={t('patients.chartCheck.medications')}
            subtitle={notRecorded}
            onPress={() => openTab('Meds')}
          />
        )}
      </ListCard>
      {openTasks.length > 0 && (
        <ListCard>
          {openTasks.map(({ id, title }) => (
            <ListRow
              key={id}
              hasChevron
              title={title}
              subtitle={t('notes.flagKinds.task')}
              onPress={() => openTab('Tasks')}
            />
          ))}
        </ListCard>
      )}
    </Sheet>
  );
}
