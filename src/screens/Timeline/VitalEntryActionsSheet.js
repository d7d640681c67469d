import { useDispatch } from 'react-redux';

import { formatPatientTitle, joinParts } from '../../components/displayText.js';
import { ActionSheet } from '../../components/overlays/ActionSheet.js';
import { formatEventTime } from '../../domain/time/formatTime.js';
import { useNow } from '../../hooks/useNow.js';
import { usePatient } from '../../hooks/usePatientRecord.js';
import { useToast } from '../../hooks/useToast.js';
import { t } from '../../i18n/index.js';
import { vitalEntryDeleted, vitalEntrySaved } from '../../store/slices/vitalsSlice.js';

export function VitalEntryActionsSheet({ entry }) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const subtitle = joinParts(
    formatPatientTitle(usePatient(entry.patientId)),
    formatEventTime(entry.recordedAt, useNow()),
  );

  function deleteEntry() {
    dispatch(vitalEntryDeleted(entry));
    showToast(t('notes.vitalsDeleted'), { onUndo: () => dispatch(vitalEntrySaved(entry)) });
  }

  const actions = [
    {
      icon: 'trash-can-outline',
      title: t('notes.deleteVitals'),
      tone: 'urgent',
      onPress: deleteEntry,
    },
  ];
  return <ActionSheet title={t('notes.vitals')} subtitle={subtitle} actions={actions} />;
}
