import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../constants/tokens.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

/** An empty or failed state that fills its parent. `children` are its actions. */
export function EmptyState({ icon, tone = 'action', title, message, isCompact, children }) {
  const { container, onContainer } = useTheme().tones[tone];
  const circleSize = isCompact ? 64 : 112;
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <View
        style={[
          styles.circle,
          { backgroundColor: container, width: circleSize, height: circleSize },
        ]}
      >
        <Icon name={icon} size={isCompact ? 30 : 52} color={onContainer} />
      </View>
      <Text role="heading" variant={isCompact ? 'titleMedium' : 'titleLarge'} style={styles.text}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text tone="neutral" style={styles.text}>
          {message}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xxl,
    paddingVertical: SPACING.lg,
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.round,
  },
  text: { textAlign: 'center' },
  actions: { marginTop: SPACING.md, gap: SPACING.sm },
});
