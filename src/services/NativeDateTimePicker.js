import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

// iOS has no 24-hour option; its wheel follows the locale's clock.
const TWENTY_FOUR_HOUR_LOCALE = 'en-GB';

function AndroidDialog({ mode, value, maximumDate, onChange, onClose }) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      is24Hour: true,
      onDismiss: onClose,
      onValueChange: (event, date) => {
        onChange(date);
        onClose();
      },
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

function IosWheel({ mode, value, maximumDate, isDark, accessibilityLabel, onChange }) {
  return (
    <DateTimePicker
      accessibilityLabel={accessibilityLabel}
      display="spinner"
      locale={TWENTY_FOUR_HOUR_LOCALE}
      maximumDate={maximumDate}
      mode={mode}
      onValueChange={(event, date) => onChange(date)}
      style={styles.wheel}
      themeVariant={isDark ? 'dark' : 'light'}
      value={value}
    />
  );
}

/** The platform's picker, open while it is mounted: a dialog on Android, a wheel on iOS. */
export const NativeDateTimePicker = Platform.OS === 'android' ? AndroidDialog : IosWheel;

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center' },
});
