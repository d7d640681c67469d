import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useSelector } from 'react-redux';

import { ListCard } from '../../components/Card.js';
import { EmptyTab } from '../../components/EmptyTab.js';
import { ScreenContent } from '../../components/Screen.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { groupMedications } from '../../domain/medications/groupMedications.js';
import { useHeaderCollapse } from '../../hooks/useHeaderCollapse.js';
import { useIsPatientEditable } from '../../hooks/usePatientRecord.js';
import { t } from '../../i18n/index.js';
import { selectMedications } from '../../store/selectors/patientSelectors.js';
import { MedicationRow } from './MedicationRow.js';
import { useMarkGiven } from './useMarkGiven.js';

export function MedsTab({ patientId }) {
  const navigation = useNavigation();
  const scrollProps = useHeaderCollapse();
  const markGiven = useMarkGiven();
  const isEditable = useIsPatientEditable(patientId);
  const groups = groupMedications(useSelector((state) => selectMedications(state, patientId)));
  const addAction = isEditable && {
    icon: 'plus',
    label: t('medications.add'),
    onPress: () => openForm(),
  };

  function openForm(medicationId) {
    navigation.navigate('MedicationEdit', { patientId, medicationId });
  }

  if (groups.length === 0) {
    return (
      <EmptyTab
        icon="pill"
        title={t(isEditable ? 'medications.emptyTitle' : 'medications.noneRecorded')}
        message={t('medications.emptyMessage')}
        action={addAction}
        isEditable={isEditable}
      />
    );
  }
  return (
    <ScreenContent {...scrollProps}>
      {groups.map(({ status, medications }, groupIndex) => (
        <Fragment key={status}>
          <SectionHeader
            title={t(`medications.statuses.${status}`)}
            action={groupIndex === 0 && addAction}
          />
          <ListCard>
            {medications.map((medication) => (
              <MedicationRow
                key={medication.id}
                medication={medication}
                isEditable={isEditable}
                onEdit={() => openForm(medication.id)}
                onMarkGiven={() => markGiven(medication)}
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
    </ScreenContent>
  );
}
