import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useTheme } from 'react-native-paper';

import { useCurrentOverlay, useOpenOverlay } from '../../hooks/useOverlay.js';
import { useServices } from '../../hooks/useServices.js';
import { t } from '../../i18n/index.js';
import { Button } from '../Button.js';
import { Sheet } from '../overlays/Sheet.js';

function PickerSheet({ label, value, ...pickerProps }) {
  const { DateTimePicker } = useServices();
  const { closeOverlay } = useCurrentOverlay();
  const { dark } = useTheme();
  const [date, setDate] = useState(value);
  return (
    <Sheet
      title={label}
      footer={<Button label={t('common.done')} onPress={() => closeOverlay(date)} />}
    >
      <DateTimePicker
        accessibilityLabel={t('time.picker', { label })}
        isDark={dark}
        value={date}
        onChange={setDate}
        {...pickerProps}
      />
    </Sheet>
  );
}

function openAndroidDialog({ mode, value, maximumDate }) {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      is24Hour: true,
      onDismiss: () => resolve(undefined),
      onValueChange: (event, date) => resolve(date),
    });
  });
}

/**
 * Returns `pickDateTime({ label, mode, value, maximumDate })`, which opens the platform's picker
 * and resolves to a Date, or to undefined when dismissed. `mode` is `time` or `date`.
 */
export function useDateTimePicker() {
  const openOverlay = useOpenOverlay();
  return (options) =>
    Platform.OS === 'android'
      ? openAndroidDialog(options)
      : openOverlay(<PickerSheet {...options} />);
}
