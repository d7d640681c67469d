import { useNavigation } from '@react-navigation/native';
import { Fragment, useContext } from 'react';
import { useSelector } from 'react-redux';

import { Button } from '../../components/Button.js';
import { ListCard } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ScreenContent } from '../../components/Screen.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { groupMedications } from '../../domain/medications/groupMedications.js';
import { useHeaderCollapse } from '../../hooks/useHeaderCollapse.js';
import { useIsPatientEditable } from '../../hooks/usePatientRecord.js';
import { ToastContext } from '../../hooks/useToast.js';
import { t } from '../../i18n/index.js';
import { selectMedications } from '../../store/selectors/patientSelectors.js';
import { MedicationRow } from './MedicationRow.js';
import { useMarkGiven } from './useMarkGiven.js';

export function MedsTab({ patientId }) {
  const navigation = useNavigation();
  const { hideToast } = useContext(ToastContext);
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
    // The toast's Undo would change the medication after the form has read it.
    hideToast();
    navigation.navigate('MedicationEdit', { patientId, medicationId });
  }

  if (groups.length === 0) {
    return (
      <EmptyState
        isCompact
        icon="pill"
        title={t(isEditable ? 'medications.emptyTitle' : 'medications.noneRecorded')}
        message={isEditable && t('medications.emptyMessage')}
      >
        {addAction && <Button variant="tonal" {...addAction} />}
      </EmptyState>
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
