import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useTheme } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  MAX_BAR_FONT_SCALE,
  MIN_TOUCH_SIZE,
  MOTION_DURATION_MS,
  RADIUS,
  SPACING,
} from '../../constants/tokens.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { t } from '../../i18n/index.js';
import { Text } from '../Text.js';
import { Touchable } from '../Touchable.js';

const DURATION_MS = 3500;
const DURATION_WITH_UNDO_MS = 7000;

export function Toast({ message, isAtTop, bottomOffset, onUndo, onHide }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const position = isAtTop
    ? { top: insets.top + SPACING.md }
    : { bottom: Math.max(bottomOffset, insets.bottom) + SPACING.md };
  useAnnouncement(message);

  useEffect(() => {
    const timeoutId = setTimeout(onHide, onUndo ? DURATION_WITH_UNDO_MS : DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [onHide, onUndo]);

  function undoAction() {
    onHide();
    onUndo();
  }

  return (
    <KeyboardStickyView
      enabled={!isAtTop}
      offset={{ opened: insets.bottom }}
      style={[styles.anchor, position, !onUndo && styles.passive]}
    >
      <Animated.View
        entering={FadeIn.duration(MOTION_DURATION_MS)}
        role="status"
        style={[styles.toast, { backgroundColor: colors.inverseSurface }]}
      >
        <Text
          numberOfLines={5}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          variant="labelLarge"
          weight="regular"
          color={colors.inverseOnSurface}
          style={styles.message}
        >
          {message}
        </Text>
        {onUndo && (
          <Touchable aria-label={t('common.undo')} onPress={undoAction} style={styles.undo}>
            <Text
              variant="labelLarge"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              color={colors.inverseOnSurface}
            >
              {t('common.undo')}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', left: SPACING.lg, right: SPACING.lg },
  passive: { pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.input,
  },
  message: { flex: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  undo: { paddingHorizontal: SPACING.lg },
});
