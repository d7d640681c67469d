import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { useNow } from '../hooks/useNow.js';
import { usePatient } from '../hooks/usePatientRecord.js';
import { useVitalEntryDeletion } from '../hooks/useVitalEntryDeletion.js';
import { t } from '../i18n/index.js';
import { selectNotes } from '../store/selectors/patientSelectors.js';
import { formatEntrySubtitle } from './displayText.js';
import { useNoteEditor } from './notes/useNoteEditor.js';
import { ActionSheet } from './overlays/ActionSheet.js';

export function VitalEntryActionsSheet({ entry }) {
  const { patientId, noteId } = entry;
  const navigation = useNavigation();
  const openNoteEditor = useNoteEditor();
  const deleteEntry = useVitalEntryDeletion(entry);
  const note = useSelector((state) =>
    selectNotes(state, patientId).find(({ id }) => id === noteId),
  );
  const subtitle = formatEntrySubtitle(usePatient(patientId), entry.recordedAt, useNow());

  // A note's entries are derived from its text, so they are edited through the note.
  function editEntry() {
    if (note) openNoteEditor(note);
    else navigation.navigate('VitalsEdit', { patientId, entryId: entry.id });
  }

  const actions = [
    {
      icon: 'pencil-outline',
      title: t('vitals.edit'),
      subtitle: note && t('vitals.editInNote'),
      onPress: editEntry,
    },
    // The entries of a draft cannot change until it is confirmed.
    !note?.isDraft && {
      icon: 'trash-can-outline',
      title: t('notes.deleteVitals'),
      subtitle: note && t('vitals.deleteKeepsNote'),
      tone: 'urgent',
      onPress: deleteEntry,
    },
  ];
  return <ActionSheet title={t('notes.vitals')} subtitle={subtitle} actions={actions} />;
}
