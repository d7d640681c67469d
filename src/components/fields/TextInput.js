import { TextInput as NativeTextInput, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { FONT_FAMILIES, MIN_TOUCH_SIZE } from '../../constants/tokens.js';
import { useToast } from '../../hooks/useToast.js';
import { t } from '../../i18n/index.js';

// Drafts are stored as they are typed, so one paste must not be able to fill the shift's row.
const MAX_PASTE_LENGTH = 50_000;

/** The themed, borderless input inside every text field. */
export function TextInput({ value, onChangeText, style, ...inputProps }) {
  const { colors, dark } = useTheme();
  const showToast = useToast();

  function handleChangeText(text) {
    if (text.length - value.length > MAX_PASTE_LENGTH) showToast(t('common.pasteTooLong'));
    else onChangeText(text);
  }

  return (
    <NativeTextInput
      // Autocorrect rewrites drug names and abbreviations ("sats" to "says").
      autoCorrect={false}
      autoComplete="off"
      value={value}
      onChangeText={handleChangeText}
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
