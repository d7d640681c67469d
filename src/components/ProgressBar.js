import { StyleSheet, View } from 'react-native';
import { ProgressBar as PaperProgressBar, useTheme } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

// Paper ignores Reduce Motion. An `animatedValue` holds its looping bar at that frame.
const STATIC_INDETERMINATE_PROPS = { animatedValue: 0.5 };
const STATIC_DETERMINATE_PROPS = { theme: { animation: { scale: 0 } } };

/** `progress` is from 0 to 1. Without it the bar is indeterminate. */
export function ProgressBar({ label, progress }) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const isIndeterminate = progress === undefined;
  const staticProps = isIndeterminate ? STATIC_INDETERMINATE_PROPS : STATIC_DETERMINATE_PROPS;
  return (
    <View style={styles.track}>
      <PaperProgressBar
        aria-label={label}
        indeterminate={isIndeterminate}
        progress={progress}
        style={[styles.track, { backgroundColor: colors.primaryContainer }]}
        {...(isMotionReduced && staticProps)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: 3 },
});
