import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { useServices } from '../../hooks/useServices.js';
import { t } from '../../i18n/index.js';
import { Button, IconButton } from '../Button.js';
import { Text } from '../Text.js';
import { Touchable } from '../Touchable.js';
import { FIELD_PADDING, FieldFrame } from './FieldFrame.js';

/**
 * A field that opens the platform's picker: its text opens `mode`, and its calendar button opens
 * the date. `onPick(date, pickerMode)` receives each choice.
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
  const { DateTimePicker } = useServices();
  const { dark } = useTheme();
  const [openMode, setOpenMode] = useState(null);
  const displayText = text ?? t('time.notSet');

  function togglePicker(pickerMode) {
    Keyboard.dismiss();
    const isClosing = openMode === pickerMode;
    // A wheel reports only changes, so closing it untouched accepts the value that it shows.
    if (isClosing && !text) onPick(pickerValue, pickerMode);
    setOpenMode(isClosing ? null : pickerMode);
  }

  return (
    <View>
      <FieldFrame label={label} error={error} isActive={Boolean(openMode)}>
        <Touchable
          aria-label={`${label}: ${displayText}`}
          onPress={() => togglePicker(mode)}
          style={styles.value}
        >
          <Text variant="titleMedium" weight="regular" tone={text ? undefined : 'neutral'}>
            {displayText}
          </Text>
        </Touchable>
        {openMode && (
          <Button variant="text" label={t('common.done')} onPress={() => togglePicker(openMode)} />
        )}
        {onClear && Boolean(text) && !openMode && (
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
          onPress={() => togglePicker('date')}
        />
      </FieldFrame>
      {openMode && (
        <DateTimePicker
          key={openMode}
          accessibilityLabel={t('time.picker', { label })}
          isDark={dark}
          maximumDate={openMode === 'date' ? maximumDate : undefined}
          mode={openMode}
          value={pickerValue}
          onChange={(date) => onPick(date, openMode)}
          onClose={() => setOpenMode(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingHorizontal: FIELD_PADDING },
});
