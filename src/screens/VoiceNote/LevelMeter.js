import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

const METER_HEIGHT = 48;
const BAR_WIDTH = 4;

/** `levels` are from 0 to 1, oldest first. */
export function LevelMeter({ levels }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.meter}>
      {levels.map((level, levelIndex) => (
        <View
          key={levelIndex}
          style={[
            styles.bar,
            {
              height: Math.max(BAR_WIDTH, level * METER_HEIGHT),
              opacity: 0.3 + (0.7 * levelIndex) / levels.length,
              backgroundColor: colors.primary,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    height: METER_HEIGHT,
  },
  bar: { width: BAR_WIDTH, borderRadius: BAR_WIDTH / 2 },
});
