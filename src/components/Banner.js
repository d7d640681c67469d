import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../constants/tokens.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A tinted message. With `onPress` the whole banner is the control for `actionLabel`. */
export function Banner({
  tone,
  icon,
  actionLabel,
  trailingIcon,
  numberOfLines,
  children,
  ...containerProps
}) {
  const { container, onContainer } = useTheme().tones[tone];
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container style={[styles.banner, { backgroundColor: container }]} {...containerProps}>
      <Icon name={icon} size={18} color={onContainer} />
      <Text
        variant="bodySmall"
        color={onContainer}
        numberOfLines={numberOfLines}
        style={styles.message}
      >
        {children}
      </Text>
      {Boolean(actionLabel) && (
        <Text variant="bodySmall" weight="semibold" color={onContainer}>
          {actionLabel}
        </Text>
      )}
      {trailingIcon && <Icon name={trailingIcon} size={18} color={onContainer} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.input,
  },
  message: { flex: 1 },
});
