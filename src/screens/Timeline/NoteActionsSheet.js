import { useDispatch } from 'react-redux';

import { BedAvatar } from '../../components/BedAvatar.js';
import { formatPatientTitle, joinParts } from '../../components/displayText.js';
import { NoteEditSheet } from '../../components/notes/NoteEditSheet.js';
import { ActionSheet } from '../../components/overlays/ActionSheet.js';
import { formatEventTime } from '../../domain/time/formatTime.js';
import { useNow } from '../../hooks/useNow.js';
import { useOpenOverlay } from '../../hooks/useOverlay.js';
import { usePatient } from '../../hooks/usePatientRecord.js';
import { usePatientSummaries } from '../../hooks/usePatientSummaries.js';
import { useToast } from '../../hooks/useToast.js';
import { t } from '../../i18n/index.js';
import { noteDeleted } from '../../store/slices/notesSlice.js';
import { moveNote, saveNote, toggleNoteUrgency } from '../../store/thunks/noteThunks.js';

export function NoteActionsSheet({ note }) {
  const dispatch = useDispatch();
  const openOverlay = useOpenOverlay();
  const showToast = useToast();
  const subtitle = joinParts(
    formatPatientTitle(usePatient(note.patientId)),
    formatEventTime(note.createdAt, useNow()),
  );
  const otherPatients = usePatientSummaries()
    .map(({ patient }) => patient)
    .filter(({ id }) => id !== note.patientId);

  function moveToPatient(patient) {
    const movedNote = dispatch(moveNote(note, patient.id)).note;
    showToast(t('notes.moved', { patient: formatPatientTitle(patient) }), {
      onUndo: () => dispatch(moveNote(movedNote, note.patientId)),
    });
  }

  function openPatientChoice() {
    const actions = otherPatients.map((patient) => ({
      leading: <BedAvatar bed={patient.bed} />,
      title: patient.alias,
      subtitle: patient.diagnosis,
      'aria-label': formatPatientTitle(patient),
      onPress: () => moveToPatient(patient),
    }));
    openOverlay(<ActionSheet title={t('notes.move')} subtitle={subtitle} actions={actions} />);
  }

  function deleteNote() {
    dispatch(noteDeleted(note));
    showToast(t('notes.deleted'), { onUndo: () => dispatch(saveNote(note)) });
  }

  const actions = [
    {
      icon: 'pencil-outline',
      title: t('notes.edit'),
      onPress: () => openOverlay(<NoteEditSheet note={note} />),
    },
    {
      icon: note.isUrgent ? 'flag-off-outline' : 'flag-outline',
      title: t(note.isUrgent ? 'notes.unmarkUrgent' : 'notes.markUrgent'),
      onPress: () => dispatch(toggleNoteUrgency(note)),
    },
    otherPatients.length > 0 && {
      icon: 'account-arrow-right-outline',
      title: t('notes.move'),
      onPress: openPatientChoice,
    },
    { icon: 'trash-can-outline', title: t('notes.delete'), tone: 'urgent', onPress: deleteNote },
  ];
  return <ActionSheet title={t('notes.note')} subtitle={subtitle} actions={actions} />;
}
