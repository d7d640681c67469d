import { Text as NativeText } from 'react-native';
import { useTheme } from 'react-native-paper';

import { FONT_FAMILIES } from '../constants/tokens.js';

function useTextStyle({ tone, color, weight }) {
  const { tones } = useTheme();
  const textColor = color ?? tones[tone]?.accent;
  return [textColor && { color: textColor }, weight && { fontFamily: FONT_FAMILIES[weight] }];
}

/** `tone` names one of the theme's tones; `color` sets a colour value directly. */
export function Text({ variant = 'bodyMedium', tone, color, weight, style, ...textProps }) {
  const textStyle = useTextStyle({ tone, color, weight });
  const { colors, fonts } = useTheme();
  return (
    <NativeText
      style={[fonts[variant], { color: colors.onSurface }, textStyle, style]}
      {...textProps}
    />
  );
}

/** A run inside a Text. It inherits whatever it does not set. */
export function TextSpan({ tone, color, weight, style, ...textProps }) {
  const textStyle = useTextStyle({ tone, color, weight });
  return <NativeText style={[textStyle, style]} {...textProps} />;
}

/** A run inside a Text, on its tone's container colour. */
export function Highlight({ tone, children }) {
  const { container, onContainer } = useTheme().tones[tone];
  return (
    <TextSpan weight="semibold" color={onContainer} style={{ backgroundColor: container }}>
      {children}
    </TextSpan>
  );
}
