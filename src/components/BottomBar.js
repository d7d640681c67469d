import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../constants/tokens.js';
import { useToastOffset } from '../hooks/useToast.js';

/** A screen's main actions, fixed above the home indicator. Toasts appear above it. */
export function BottomBar({ bottomPadding = SPACING.md, style, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const handleLayout = useToastOffset();
  const barStyle = {
    backgroundColor: colors.surface,
    borderTopColor: colors.outlineVariant,
    paddingBottom: insets.bottom + bottomPadding,
  };
  return (
    <View onLayout={handleLayout} style={[styles.bar, barStyle, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
