import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Icon } from './Icon.js';

export function IconTile({ icon, tone = 'neutral' }) {
  const { container, onContainer } = useTheme().tones[tone];
  return (
    <View style={[styles.tile, { backgroundColor: container }]}>
      <Icon name={icon} size={20} color={onContainer} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 36, height: 36, borderRadius: 10, alignItems: 'center', justifyContent: 'center' },
});
