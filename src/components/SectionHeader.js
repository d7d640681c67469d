import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/tokens.js';
import { Button } from './Button.js';
import { Text } from './Text.js';

/** `action` holds the props of an optional trailing text button. */
export function SectionHeader({ title, tone = 'neutral', action }) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="labelLarge" tone={tone} style={styles.title}>
        {title}
      </Text>
      {action && <Button variant="text" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    // The row is as tall as its action's touch target, and overlaps the gaps around it.
    minHeight: 48,
    marginTop: -SPACING.md,
    marginBottom: -SPACING.lg,
    paddingHorizontal: SPACING.xs,
  },
  title: { flex: 1 },
  action: { gap: SPACING.xs, paddingHorizontal: 0 },
});
