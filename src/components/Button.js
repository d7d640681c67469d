import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../constants/tokens.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** `variant` is `filled`, `tonal`, `outlined` or `text`. Returns undefined without one. */
function useButtonColors(variant, isDestructive) {
  const { colors, tones } = useTheme();
  const tone = isDestructive ? tones.urgent : tones.action;
  const onAccent = isDestructive ? colors.onError : colors.onPrimary;
  return {
    filled: { color: onAccent, containerStyle: { backgroundColor: tone.accent } },
    tonal: { color: tone.onContainer, containerStyle: { backgroundColor: tone.container } },
    outlined: {
      color: tone.accent,
      containerStyle: { borderWidth: 1, borderColor: colors.outline },
    },
    text: { color: tone.accent },
  }[variant];
}

export function Button({
  label,
  icon,
  variant = 'filled',
  isDestructive,
  style,
  ...touchableProps
}) {
  const { color, containerStyle } = useButtonColors(variant, isDestructive);
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, containerStyle, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={20} color={color} />}
      <Text variant="labelLarge" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** `label` is for screen readers. Without a `variant` the icon has no container. */
export function IconButton({ label, icon, variant, tone, style, ...touchableProps }) {
  const { colors, tones } = useTheme();
  const buttonColors = useButtonColors(variant);
  const color = buttonColors?.color ?? tones[tone]?.accent ?? colors.onSurface;
  return (
    <Touchable
      aria-label={label}
      style={[styles.iconButton, buttonColors?.containerStyle, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  iconButton: { alignItems: 'center', borderRadius: RADIUS.round },
});
