import { useRef, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';

import { Button, IconButton } from '../../components/Button.js';
import { TextInput } from '../../components/fields/TextInput.js';
import { NotePreview } from '../../components/notes/NotePreview.js';
import { useSavedNoteToast } from '../../components/notes/useSavedNoteToast.js';
import { RADIUS, SPACING } from '../../constants/tokens.js';
import { canSaveNote } from '../../domain/notes/noteDraft.js';
import { useCapacityCheck } from '../../hooks/useCapacityCheck.js';
import { useGenerateReport } from '../../hooks/useGenerateReport.js';
import { useHasJustChanged } from '../../hooks/useHasJustChanged.js';
import { useOpenOverlay } from '../../hooks/useOverlay.js';
import { t } from '../../i18n/index.js';
import { selectNoteDraft } from '../../store/selectors/patientSelectors.js';
import { noteDraftChanged } from '../../store/slices/noteDraftsSlice.js';
import { revertNoteToDraft, sendNoteDraft } from '../../store/thunks/noteThunks.js';
import { VoiceNoteSheet } from '../VoiceNote/VoiceNoteSheet.js';

// The row's padding and microphone, and its two texts at the default text size.
const ROW_FIXED_WIDTH = 165;
const ROW_TEXT_WIDTH = 185;

/** An icon when its label does not fit, so that the bar stays one row tall. */
function GenerateButton(buttonProps) {
  const { width, fontScale } = useWindowDimensions();
  if (width >= ROW_FIXED_WIDTH + ROW_TEXT_WIDTH * fontScale) return <Button {...buttonProps} />;
  return <IconButton variant="filled" icon="creation" {...buttonProps} />;
}

export function QuickNoteBar({ patientId }) {
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const showSavedToast = useSavedNoteToast();
  const generateReport = useGenerateReport(patientId);
  const openOverlay = useOpenOverlay();
  const checkCapacity = useCapacityCheck();
  const inputRef = useRef(null);
  const draft = useSelector((state) => selectNoteDraft(state, patientId));
  const [sentNoteId, setSentNoteId] = useState(null);
  // Generate takes Send's position, so it waits until a double tap on Send is over.
  const isJustSent = useHasJustChanged(sentNoteId) && sentNoteId !== null;
  const hasText = draft.text.trim() !== '';

  function changeDraft(changedDraft) {
    dispatch(noteDraftChanged({ patientId, draft: changedDraft }));
  }

  async function dictateNote() {
    if (!checkCapacity()) return;
    const shouldTypeInstead = await openOverlay(<VoiceNoteSheet patientId={patientId} />);
    if (shouldTypeInstead) inputRef.current.focus();
  }

  function sendNote() {
    if (!checkCapacity()) return;
    const { note, analysis } = dispatch(sendNoteDraft(patientId));
    setSentNoteId(note.id);
    Keyboard.dismiss();
    showSavedToast(analysis, {
      onUndo: () => dispatch(revertNoteToDraft(note)),
    });
  }

  return (
    <View>
      {hasText && (
        <ScrollView
          keyboardShouldPersistTaps="always"
          style={styles.preview}
          contentContainerStyle={styles.previewContent}
        >
          <NotePreview draft={draft} onChange={changeDraft} />
        </ScrollView>
      )}
      <View style={styles.row}>
        <TextInput
          ref={inputRef}
          multiline
          aria-label={t('notes.quickNote')}
          placeholder={t('notes.quickNote')}
          value={draft.text}
          onChangeText={(text) => changeDraft({ ...draft, text })}
          style={[styles.input, { backgroundColor: colors.surfaceVariant }]}
        />
        {hasText || isJustSent ? (
          <IconButton
            variant="filled"
            icon="arrow-up"
            label={t('notes.send')}
            disabled={!canSaveNote(draft.text)}
            onPress={sendNote}
          />
        ) : (
          <>
            <IconButton
              variant="tonal"
              icon="microphone"
              label={t('voice.dictate')}
              onPress={dictateNote}
            />
            <GenerateButton label={t('reports.generate')} onPress={generateReport} />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { maxHeight: 144, marginBottom: SPACING.xs },
  previewContent: { paddingHorizontal: SPACING.md, paddingVertical: 3 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  input: {
    flexGrow: 1,
    flexBasis: 120,
    maxHeight: 110,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.button,
  },
});
