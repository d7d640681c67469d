import isEqual from 'lodash/isEqual.js';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Card } from '../../components/Card.js';
import { formatCompactTime } from '../../components/displayText.js';
import { useNoteEditor } from '../../components/notes/useNoteEditor.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { VitalEntryActionsSheet } from '../../components/VitalEntryActionsSheet.js';
import { RecordingRow } from '../../components/voice/RecordingRow.js';
import { SPACING } from '../../constants/tokens.js';
import { formatEventTime } from '../../domain/time/formatTime.js';
import { useDisplayOptions } from '../../hooks/useDisplayOptions.js';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { useOpenOverlay } from '../../hooks/useOverlay.js';
import { useIsPatientEditable } from '../../hooks/usePatientRecord.js';
import { t } from '../../i18n/index.js';
import { NoteActionsSheet } from './NoteActionsSheet.js';
import { TimelineCaptions } from './TimelineCaptions.js';
import { TimelineReadings } from './TimelineReadings.js';

function TimelineItemCard({ item }) {
  const openOverlay = useOpenOverlay();
  const openNoteEditor = useNoteEditor();
  const options = useDisplayOptions();
  const isLargeText = useIsLargeText();
  const { note, vitals } = item;
  const isEditable = useIsPatientEditable((note ?? vitals[0]).patientId);
  const [isLongPressed, setIsLongPressed] = useState(false);
  const tone = note?.isUrgent || vitals.some((entry) => entry.isUrgent) ? 'urgent' : undefined;

  function openActions() {
    return openOverlay(
      note ? <NoteActionsSheet note={note} /> : <VitalEntryActionsSheet entry={vitals[0]} />,
    );
  }

  function handleLongPress() {
    setIsLongPressed(true);
    openActions().then(() => setIsLongPressed(false));
  }

  function handlePress() {
    if (isLongPressed) return;
    if (note?.isDraft) openNoteEditor(note);
    else openActions();
  }

  const formatTime = isLargeText ? formatEventTime : formatCompactTime;
  const Content = isEditable ? Touchable : View;
  const controlProps = {
    accessibilityHint: t('notes.itemHint'),
    onPress: handlePress,
  };
  return (
    <View style={[styles.item, !isLargeText && styles.row]}>
      <Text variant="labelMedium" tone={tone ?? 'neutral'} style={!isLargeText && styles.time}>
        {formatTime(item.time, options.now)}
      </Text>
      <GestureDetector
        gesture={Gesture.LongPress().enabled(isEditable).runOnJS(true).onStart(handleLongPress)}
        touchAction="pan-y"
      >
        <Card
          collapsable={false}
          tone={tone}
          style={[styles.card, !isLargeText && styles.cardInRow]}
        >
          <Content accessible style={styles.content} {...(isEditable && controlProps)}>
            <TimelineCaptions item={item} isEditable={isEditable} />
            {Boolean(note?.text) && <Text>{note.text}</Text>}
            <TimelineReadings item={item} options={options} />
          </Content>
          {note?.transcriptStatus === 'failed' && (
            <View style={styles.recording}>
              <RecordingRow note={note} />
            </View>
          )}
        </Card>
      </GestureDetector>
    </View>
  );
}

// Items are rebuilt on each save, but their notes and entries keep their identity.
export const TimelineItem = memo(TimelineItemCard, isEqual);

const styles = StyleSheet.create({
  item: { gap: SPACING.xs },
  row: { flexDirection: 'row' },
  time: { minWidth: 42, paddingTop: 14 },
  card: { gap: 0, padding: 0 },
  cardInRow: { flex: 1 },
  recording: { marginTop: -SPACING.sm, padding: SPACING.md, paddingTop: 0 },
  content: { gap: 6, padding: SPACING.md },
});
