import { useNavigation } from '@react-navigation/native';

import { BedAvatar } from '../../components/BedAvatar.js';
import { joinParts } from '../../components/displayText.js';
import { ListRow } from '../../components/ListRow.js';
import { usePatient } from '../../hooks/usePatientRecord.js';

/** Opens the medication's form, where the nurse sets its next due time. */
export function UntimedMedicationRow({ medication: { id, patientId, name, frequency } }) {
  const navigation = useNavigation();
  const patient = usePatient(patientId);
  return (
    <ListRow
      hasChevron
      leading={<BedAvatar bed={patient.bed} />}
      title={name}
      subtitle={joinParts(patient.alias, frequency)}
      onPress={() => navigation.navigate('MedicationEdit', { patientId, medicationId: id })}
    />
  );
}
