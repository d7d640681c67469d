import { StyleSheet, Switch, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Icon } from '../../components/Icon.js';
import { ListRow } from '../../components/ListRow.js';

/** The whole row is the control, so the switch itself only shows the state. */
export function SwitchRow({ icon, title, subtitle, value, onChange }) {
  const { colors } = useTheme();
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      leading={<Icon name={icon} />}
      title={title}
      subtitle={subtitle}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            trackColor={{ false: colors.outline, true: colors.primary }}
            thumbColor={colors.onGradient}
            activeThumbColor={colors.onGradient}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
