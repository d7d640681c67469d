import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';

import { EMPTY_NOTE_DRAFT, isNoteTooLong } from '../../domain/notes/analyzeNote.js';
import { useCurrentOverlay } from '../../hooks/useOverlay.js';
import { usePatient } from '../../hooks/usePatientRecord.js';
import { useToast } from '../../hooks/useToast.js';
import { t } from '../../i18n/index.js';
import { selectTempUnit } from '../../store/selectors/settingsSelectors.js';
import { saveNote, updateNote } from '../../store/thunks/noteThunks.js';
import { Button } from '../Button.js';
import { formatPatientTitle } from '../displayText.js';
import { SheetTextArea } from '../fields/SheetTextArea.js';
import { TimeField } from '../fields/TimeField.js';
import { Sheet } from '../overlays/Sheet.js';
import { playHaptic } from '../playHaptic.js';
import { formatSavedMessage } from './noteDisplay.js';
import { NotePreview } from './NotePreview.js';

export function NoteEditSheet({ note }) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const { closeOverlay } = useCurrentOverlay();
  const patient = usePatient(note.patientId);
  const tempUnit = useSelector(selectTempUnit);
  const initialDraft = pick(note, Object.keys(EMPTY_NOTE_DRAFT));
  const [draft, setDraft] = useState(initialDraft);
  const form = useForm({ defaultValues: { createdAt: note.createdAt } });
  const isBlank = draft.text.trim() === '';

  function saveChanges({ createdAt }) {
    const { analysis } = dispatch(updateNote(note, { ...draft, createdAt }));
    playHaptic();
    closeOverlay();
    showToast(formatSavedMessage(analysis, tempUnit), { onUndo: () => dispatch(saveNote(note)) });
  }

  return (
    <Sheet
      title={t('notes.edit')}
      subtitle={formatPatientTitle(patient)}
      hasUnsavedChanges={form.formState.isDirty || !isEqual(draft, initialDraft)}
      footer={
        <Button
          label={t('notes.send')}
          disabled={isBlank || isNoteTooLong(draft.text)}
          onPress={form.handleSubmit(saveChanges)}
        />
      }
    >
      <SheetTextArea
        label={t('notes.text')}
        value={draft.text}
        error={isBlank ? t('notes.textRequired') : undefined}
        onChangeText={(text) => setDraft({ ...draft, text })}
      />
      <NotePreview draft={draft} onChange={setDraft} />
      <FormProvider {...form}>
        <TimeField name="createdAt" label={t('notes.time')} direction="past" />
      </FormProvider>
    </Sheet>
  );
}
