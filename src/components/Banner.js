import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { MAX_BAR_FONT_SCALE, RADIUS, SPACING } from '../constants/tokens.js';
import { useIsLargeText } from '../hooks/useIsLargeText.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/**
 * A tinted message. With `onPress` the whole banner is the control for `actionLabel`.
 * `isPinned` limits the text size of a banner that does not scroll away.
 */
export function Banner({
  tone,
  icon,
  actionLabel,
  trailingIcon,
  numberOfLines,
  isPinned,
  style,
  children,
  ...containerProps
}) {
  const { container, onContainer } = useTheme().tones[tone];
  const isLargeText = useIsLargeText();
  const textProps = {
    variant: 'bodySmall',
    color: onContainer,
    maxFontSizeMultiplier: isPinned ? MAX_BAR_FONT_SCALE : undefined,
  };
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container
      style={[
        styles.banner,
        containerProps.onPress && styles.control,
        { backgroundColor: container },
        style,
      ]}
      {...containerProps}
    >
      <Icon name={icon} size={18} color={onContainer} />
      <View style={[styles.texts, !isLargeText && styles.textRow]}>
        <Text {...textProps} numberOfLines={numberOfLines} style={!isLargeText && styles.message}>
          {children}
        </Text>
        {Boolean(actionLabel) && (
          <Text {...textProps} weight="semibold">
            {actionLabel}
          </Text>
        )}
      </View>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={onContainer} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.input,
  },
  control: { alignItems: 'center' },
  texts: { flex: 1, columnGap: SPACING.sm },
  textRow: { flexDirection: 'row', alignItems: 'center' },
  message: { flex: 1 },
});
