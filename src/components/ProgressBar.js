import { StyleSheet, View } from 'react-native';
import { ProgressBar as PaperProgressBar, useTheme } from 'react-native-paper';

/** `progress` is from 0 to 1. Without it the bar is indeterminate. */
export function ProgressBar({ label, progress }) {
  const { colors } = useTheme();
  return (
    <View style={styles.track}>
      <PaperProgressBar
        aria-label={label}
        indeterminate={progress === undefined}
        progress={progress}
        style={[styles.track, { backgroundColor: colors.primaryContainer }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: 3 },
});
