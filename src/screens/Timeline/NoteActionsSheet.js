import { useDispatch } from 'react-redux';

import { BedAvatar } from '../../components/BedAvatar.js';
import { formatEntrySubtitle, formatPatientTitle } from '../../components/displayText.js';
import { useNoteEditor } from '../../components/notes/useNoteEditor.js';
import { ActionSheet } from '../../components/overlays/ActionSheet.js';
import { useConfirmation } from '../../components/overlays/ConfirmationDialog.js';
import { useVoiceNoteDiscard } from '../../components/voice/useVoiceNoteDiscard.js';
import { useNow } from '../../hooks/useNow.js';
import { useOpenOverlay } from '../../hooks/useOverlay.js';
import { usePatient } from '../../hooks/usePatientRecord.js';
import { usePatientSummaries } from '../../hooks/usePatientSummaries.js';
import { useToast } from '../../hooks/useToast.js';
import { t } from '../../i18n/index.js';
import { noteDeleted } from '../../store/slices/notesSlice.js';
import {
  moveNote,
  saveNote,
  toggleNoteUrgency,
  updateNote,
} from '../../store/thunks/noteThunks.js';

export function NoteActionsSheet({ note }) {
  const dispatch = useDispatch();
  const openOverlay = useOpenOverlay();
  const openNoteEditor = useNoteEditor();
  const showToast = useToast();
  const confirmAction = useConfirmation();
  const discardVoiceNote = useVoiceNoteDiscard(note);
  const subtitle = formatEntrySubtitle(usePatient(note.patientId), note.createdAt, useNow());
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
      accessibilityHint: patient.diagnosis,
      onPress: () => moveToPatient(patient),
    }));
    openOverlay(<ActionSheet title={t('notes.move')} subtitle={subtitle} actions={actions} />);
  }

  function deleteNote() {
    dispatch(noteDeleted(note));
    showToast(t('notes.deleted'), { onUndo: () => dispatch(saveNote(note)) });
  }

  async function deleteRecording() {
    const isConfirmed = await confirmAction({
      title: t('voice.deleteRecordingTitle'),
      message: t('voice.deleteRecordingMessage'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) dispatch(updateNote(note, { audioUri: null, transcriptStatus: 'done' }));
  }

  const actions = [
    note.transcriptStatus !== 'pending' && {
      icon: 'pencil-outline',
      title: t('notes.edit'),
      onPress: () => openNoteEditor(note),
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
    !note.isDraft &&
      note.transcriptStatus === 'failed' && {
        icon: 'microphone-off',
        title: t('voice.deleteRecording'),
        tone: 'urgent',
        onPress: deleteRecording,
      },
    {
      icon: 'trash-can-outline',
      title: t('notes.delete'),
      tone: 'urgent',
      onPress: note.audioUri || note.isDraft ? discardVoiceNote : deleteNote,
    },
  ];
  return <ActionSheet title={t('notes.note')} subtitle={subtitle} actions={actions} />;
}
