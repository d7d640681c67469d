import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/tokens.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A row of a ListCard. It is a control when it has `onPress`. `tone` colours the title. */
export function ListRow({
  leading,
  title,
  subtitle,
  trailing,
  tone,
  hasChevron,
  style,
  ...containerProps
}) {
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container style={[styles.row, style]} {...containerProps}>
      {leading}
      <View style={styles.labels}>
        <Text weight="semibold" tone={tone}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="bodySmall" tone="neutral">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  labels: { flex: 1 },
});
