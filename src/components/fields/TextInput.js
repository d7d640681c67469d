import { TextInput as NativeTextInput, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { FONT_FAMILIES, MIN_TOUCH_SIZE } from '../../constants/tokens.js';

/** The themed, borderless input inside every text field. */
export function TextInput({ style, ...inputProps }) {
  const { colors, dark } = useTheme();
  return (
    <NativeTextInput
      // Autocorrect rewrites drug names and abbreviations ("sats" to "says").
      autoCorrect={false}
      autoComplete="off"
      cursorColor={colors.primary}
      keyboardAppearance={dark ? 'dark' : 'light'}
      placeholderTextColor={colors.onSurfaceVariant}
      textAlignVertical={inputProps.multiline ? 'top' : 'center'}
      style={[styles.input, { color: colors.onSurface }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingTop: 13,
    paddingBottom: 13,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
  },
});
