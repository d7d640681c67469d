import DateTimePicker from '@react-native-community/datetimepicker';
import { StyleSheet } from 'react-native';

// iOS has no 24-hour option; its wheel follows the locale's clock.
const TWENTY_FOUR_HOUR_LOCALE = 'en-GB';

/** The inline picker of iOS. */
export function DateTimeWheel({ isDark, onChange, ...pickerProps }) {
  return (
    <DateTimePicker
      display="spinner"
      locale={TWENTY_FOUR_HOUR_LOCALE}
      onValueChange={(event, date) => onChange(date)}
      style={styles.wheel}
      themeVariant={isDark ? 'dark' : 'light'}
      {...pickerProps}
    />
  );
}

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center' },
});
