import isEqual from 'lodash/isEqual.js';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';

import { canSaveNote, getNoteDraft } from '../../domain/notes/noteDraft.js';
import { useCurrentOverlay } from '../../hooks/useOverlay.js';
import { usePatient } from '../../hooks/usePatientRecord.js';
import { t } from '../../i18n/index.js';
import { revertNoteEdit, updateNote } from '../../store/thunks/noteThunks.js';
import { Button } from '../Button.js';
import { formatPatientTitle } from '../displayText.js';
import { SheetTextArea } from '../fields/SheetTextArea.js';
import { TimeField } from '../fields/TimeField.js';
import { Sheet } from '../overlays/Sheet.js';
import { NotePreview } from './NotePreview.js';
import { useSavedNoteToast } from './useSavedNoteToast.js';

export function NoteEditSheet({ note }) {
  const dispatch = useDispatch();
  const showSavedToast = useSavedNoteToast();
  const { closeOverlay } = useCurrentOverlay();
  const patient = usePatient(note.patientId);
  const initialDraft = getNoteDraft(note);
  const [draft, setDraft] = useState(initialDraft);
  const form = useForm({ defaultValues: { createdAt: note.createdAt } });
  const isBlank = draft.text.trim() === '';

  function saveChanges({ createdAt }) {
    const { note: editedNote, analysis } = dispatch(updateNote(note, { ...draft, createdAt }));
    closeOverlay();
    showSavedToast(analysis, { onUndo: () => dispatch(revertNoteEdit(editedNote, note)) });
  }

  return (
    <Sheet
      title={t('notes.edit')}
      subtitle={formatPatientTitle(patient)}
      hasUnsavedChanges={form.formState.isDirty || !isEqual(draft, initialDraft)}
      footer={
        <Button
          label={t('notes.send')}
          disabled={!canSaveNote(draft.text)}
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
