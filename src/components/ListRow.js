import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../constants/tokens.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const MIN_LABELS_WIDTH = 120;

/**
 * A row of a ListCard. It is a control when it has `onPress`. `tone` colours the title.
 * `status` is a trailing element with text of its own, which wraps below cramped labels.
 */
export function ListRow({
  leading,
  title,
  subtitle,
  status,
  trailing,
  tone,
  hasChevron,
  style,
  ...containerProps
}) {
  const { fontScale } = useWindowDimensions();
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container style={[styles.row, style]} {...containerProps}>
      {leading}
      <View style={styles.texts}>
        <View style={[styles.labels, { flexBasis: MIN_LABELS_WIDTH * fontScale }]}>
          <Text weight="semibold" tone={tone}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="bodySmall" tone="neutral">
              {subtitle}
            </Text>
          )}
        </View>
        {status}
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
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  labels: { flexGrow: 1, flexShrink: 1 },
});
