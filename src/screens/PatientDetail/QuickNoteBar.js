import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';

import { Button, IconButton } from '../../components/Button.js';
import { applySubscripts } from '../../components/displayText.js';
import { TextInput } from '../../components/fields/TextInput.js';
import { playHaptic } from '../../components/playHaptic.js';
import { RADIUS, SPACING } from '../../constants/tokens.js';
import { formatReadings } from '../../domain/vitals/formatReading.js';
import { useGenerateReport } from '../../hooks/useGenerateReport.js';
import { useToast } from '../../hooks/useToast.js';
import { t } from '../../i18n/index.js';
import { selectNoteDraft } from '../../store/selectors/patientSelectors.js';
import { selectTempUnit } from '../../store/selectors/settingsSelectors.js';
import { noteDraftChanged } from '../../store/slices/noteDraftsSlice.js';
import { sendNoteDraft } from '../../store/thunks/noteThunks.js';

export function QuickNoteBar({ patientId }) {
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const showToast = useToast();
  const generateReport = useGenerateReport(patientId);
  const tempUnit = useSelector(selectTempUnit);
  const draft = useSelector((state) => selectNoteDraft(state, patientId));
  const hasText = draft.text.trim() !== '';

  function sendNote() {
    const { readings } = dispatch(sendNoteDraft(patientId)).analysis;
    const vitals = applySubscripts(formatReadings(readings, tempUnit));
    playHaptic();
    showToast(vitals ? t('notes.savedWithVitals', { vitals }) : t('notes.saved'));
  }

  return (
    <View style={styles.row}>
      <TextInput
        multiline
        rows={hasText ? undefined : 1}
        aria-label={t('notes.quickNote')}
        placeholder={t('notes.quickNote')}
        value={draft.text}
        onChangeText={(text) =>
          dispatch(noteDraftChanged({ patientId, draft: { ...draft, text } }))
        }
        style={[styles.input, { backgroundColor: colors.surfaceVariant }]}
      />
      {hasText ? (
        <IconButton variant="filled" icon="arrow-up" label={t('notes.send')} onPress={sendNote} />
      ) : (
        <Button label={t('reports.generate')} onPress={generateReport} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  input: { flex: 1, maxHeight: 140, paddingHorizontal: SPACING.lg, borderRadius: RADIUS.button },
});
