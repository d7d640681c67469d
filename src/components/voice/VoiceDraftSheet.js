import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { canSaveNote, getNoteDraft } from '../../domain/notes/noteDraft.js';
import { isUntranscribedVoiceNote } from '../../domain/notes/voiceNotes.js';
import { useHasJustChanged } from '../../hooks/useHasJustChanged.js';
import { useCurrentOverlay } from '../../hooks/useOverlay.js';
import { usePatient } from '../../hooks/usePatientRecord.js';
import { t } from '../../i18n/index.js';
import { selectActiveNote, selectDictation } from '../../store/selectors/dictationSelectors.js';
import { confirmVoiceNote, revertVoiceConfirmation } from '../../store/thunks/dictationThunks.js';
import { updateNote } from '../../store/thunks/noteThunks.js';
import { Banner } from '../Banner.js';
import { Button } from '../Button.js';
import { ButtonRow } from '../ButtonRow.js';
import { Card } from '../Card.js';
import { formatPatientTitle, joinParts } from '../displayText.js';
import { SheetTextArea } from '../fields/SheetTextArea.js';
import { NotePreview } from '../notes/NotePreview.js';
import { useSavedNoteToast } from '../notes/useSavedNoteToast.js';
import { Sheet } from '../overlays/Sheet.js';
import { ProgressBar } from '../ProgressBar.js';
import { Text } from '../Text.js';
import { RecordingRow } from './RecordingRow.js';
import { useVoiceNoteDiscard } from './useVoiceNoteDiscard.js';
import { formatRecordingTime, formatVoiceStatus } from './voiceDisplay.js';

function TranscriptionStatus({ note }) {
  const isPending = note.transcriptStatus === 'pending';
  const status = formatVoiceStatus(note);
  return (
    <Card>
      <Text variant="labelLarge" tone={isPending ? undefined : 'warning'}>
        {status}
      </Text>
      {isPending ? <ProgressBar label={status} /> : <RecordingRow note={note} />}
    </Card>
  );
}

/** Each change is saved at once, so closing the sheet loses nothing. */
function DraftEditor({ note }) {
  const dispatch = useDispatch();
  const { noteId, stopReason } = useSelector(selectDictation);
  const draft = useMemo(() => getNoteDraft(note), [note]);
  return (
    <>
      <SheetTextArea
        label={t('voice.transcript')}
        readOnly={note.transcriptStatus === 'pending'}
        value={note.text}
        onChangeText={(text) => dispatch(updateNote(note, { text }))}
      />
      {noteId === note.id && stopReason && (
        <Banner tone="warning" icon="microphone-off">
          {t(`voice.stopReasons.${stopReason}`)}
        </Banner>
      )}
      {isUntranscribedVoiceNote(note) && <TranscriptionStatus note={note} />}
      <NotePreview draft={draft} onChange={(changes) => dispatch(updateNote(note, changes))} />
    </>
  );
}

function DraftActions({ note }) {
  const dispatch = useDispatch();
  const { closeOverlay } = useCurrentOverlay();
  const showSavedToast = useSavedNoteToast();
  const discardVoiceNote = useVoiceNoteDiscard(note);
  // These buttons replace Stop, so they ignore the second tap of a double tap on it.
  const isGuarded = useHasJustChanged();

  function confirmDraft() {
    closeOverlay();
    const { analysis } = dispatch(confirmVoiceNote(note.id));
    showSavedToast(analysis, { onUndo: () => dispatch(revertVoiceConfirmation(note.id)) });
  }

  async function discardDraft() {
    if (await discardVoiceNote()) closeOverlay();
  }

  return (
    <ButtonRow>
      <Button
        variant="outlined"
        label={t('common.discard')}
        disabled={isGuarded}
        onPress={discardDraft}
      />
      <Button
        icon="check"
        label={t('notes.send')}
        disabled={isGuarded || note.transcriptStatus === 'pending' || !canSaveNote(note.text)}
        onPress={confirmDraft}
      />
    </ButtonRow>
  );
}

export function getDraftSheetProps(note, patient) {
  return {
    title: t('voice.draftTitle'),
    subtitle: joinParts(
      formatPatientTitle(patient),
      note?.durationMs && formatRecordingTime(note.durationMs),
    ),
    // A discarded note is gone while its sheet is still closing.
    children: note && <DraftEditor note={note} />,
    footer: note && <DraftActions note={note} />,
  };
}

export function VoiceDraftSheet({ patientId, noteId }) {
  const note = useSelector((state) => selectActiveNote(state, noteId));
  return <Sheet {...getDraftSheetProps(note, usePatient(patientId))} />;
}
