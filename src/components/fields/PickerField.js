import { StyleSheet } from 'react-native';

import { t } from '../../i18n/index.js';
import { IconButton } from '../Button.js';
import { Text } from '../Text.js';
import { Touchable } from '../Touchable.js';
import { FIELD_PADDING, FieldFrame } from './FieldFrame.js';
import { useDateTimePicker } from './useDateTimePicker.js';

/**
 * A field that opens the platform's picker: its text opens `mode`, and its calendar button opens
 * the date. `onPick(date, pickerMode)` receives the choice.
 */
export function PickerField({
  label,
  text,
  mode,
  pickerValue,
  maximumDate,
  error,
  onPick,
  onClear,
}) {
  const pickDateTime = useDateTimePicker();
  const displayText = text ?? t('time.notSet');

  async function openPicker(pickerMode) {
    const date = await pickDateTime({
      label,
      mode: pickerMode,
      value: pickerValue,
      maximumDate: pickerMode === 'date' ? maximumDate : undefined,
    });
    if (date) onPick(date, pickerMode);
  }

  return (
    <FieldFrame label={label} error={error}>
      <Touchable
        aria-label={`${label}: ${displayText}`}
        onPress={() => openPicker(mode)}
        style={styles.value}
      >
        <Text variant="titleMedium" weight="regular" tone={text ? undefined : 'neutral'}>
          {displayText}
        </Text>
      </Touchable>
      {onClear && Boolean(text) && (
        <IconButton
          icon="close"
          tone="neutral"
          label={t('time.clear', { label })}
          onPress={onClear}
        />
      )}
      <IconButton
        icon="calendar-blank-outline"
        tone="neutral"
        label={t('time.chooseDay', { label })}
        onPress={() => openPicker('date')}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingHorizontal: FIELD_PADDING },
});
