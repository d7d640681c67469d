import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../constants/tokens.js';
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
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    // The row is as tall as its action's touch target, and overlaps the gaps around it.
    minHeight: MIN_TOUCH_SIZE,
    zIndex: 1,
    marginTop: -SPACING.md,
    marginBottom: -SPACING.lg,
    paddingHorizontal: SPACING.xs,
  },
  title: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.md },
  action: { gap: SPACING.xs, paddingHorizontal: 0 },
});
