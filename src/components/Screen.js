import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../constants/tokens.js';
import { WriteFailureBanner } from './WriteFailureBanner.js';

/** A screen's frame: clear of the status bar, and shortened while the keyboard is open. */
export function Screen({ background = 'background', avoidsKeyboard = true, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={avoidsKeyboard}
      // The keyboard covers the bottom inset, which the bottom bar has already added.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.screen, { backgroundColor: colors[background], paddingTop: insets.top }]}
    >
      <WriteFailureBanner />
      {children}
    </KeyboardAvoidingView>
  );
}

/** The content container style that every scrolling screen and list shares. */
export function useContentStyle() {
  const insets = useSafeAreaInsets();
  return [styles.content, { paddingBottom: SPACING.lg + insets.bottom }];
}

export function ScreenContent(scrollViewProps) {
  return (
    <ScrollView
      contentContainerStyle={useContentStyle()}
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, gap: SPACING.md },
});
