import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon } from '../../components/Icon.js';
import { ListRow } from '../../components/ListRow.js';
import { MOTION_DURATION_MS, RADIUS } from '../../constants/tokens.js';

const THUMB_SIZE = 20;
const THUMB_TRAVEL = 20;

function SwitchIndicator({ isOn }) {
  const { colors } = useTheme();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) },
    ],
  }));
  const trackStyle = isOn
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surfaceVariant, borderColor: colors.outline };
  const thumbStyle = { backgroundColor: isOn ? colors.onPrimary : colors.outline };
  return (
    <View style={[styles.track, trackStyle]}>
      <Animated.View style={[styles.thumb, thumbStyle, positionStyle]}>
        {isOn && <Icon name="check" size={14} tone="action" />}
      </Animated.View>
    </View>
  );
}

/** The whole row is the control, so the switch itself only shows the state. */
export function SwitchRow({ icon, title, subtitle, value, onChange }) {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      leading={<Icon name={icon} />}
      title={title}
      subtitle={subtitle}
      onPress={() => onChange(!value)}
      trailing={<SwitchIndicator isOn={value} />}
    />
  );
}

const styles = StyleSheet.create({
  track: { padding: 2, borderWidth: 2, borderRadius: RADIUS.round },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginRight: THUMB_TRAVEL,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
