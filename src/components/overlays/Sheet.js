import { useRef } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_BAR_FONT_SCALE, RADIUS, SPACING } from '../../constants/tokens.js';
import { useCurrentOverlay } from '../../hooks/useOverlay.js';
import { t } from '../../i18n/index.js';
import { IconButton } from '../Button.js';
import { Text } from '../Text.js';
import { useDiscardConfirmation } from './ConfirmationDialog.js';
import { OverlayModal } from './OverlayModal.js';
import { OverlayTitle } from './OverlayTitle.js';

function SheetHeader({ titleRef, title, subtitle, onDismiss }) {
  const { colors } = useTheme();
  const swipeDown = Gesture.Fling().direction(Directions.DOWN).runOnJS(true).onStart(onDismiss);
  return (
    <GestureDetector gesture={swipeDown}>
      <View collapsable={false}>
        <View style={[styles.handle, { backgroundColor: colors.outline }]} />
        <View style={styles.header}>
          <View style={styles.titles}>
            <OverlayTitle ref={titleRef}>{title}</OverlayTitle>
            {Boolean(subtitle) && (
              <Text variant="bodySmall" tone="neutral" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                {subtitle}
              </Text>
            )}
          </View>
          <IconButton icon="close" tone="neutral" label={t('common.close')} onPress={onDismiss} />
        </View>
      </View>
    </GestureDetector>
  );
}

function SheetFrame({ title, subtitle, footer, hasUnsavedChanges, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { closeOverlay } = useCurrentOverlay();
  const titleRef = useRef(null);
  const confirmDiscard = useDiscardConfirmation();

  async function dismissSheet() {
    if (!hasUnsavedChanges || (await confirmDiscard())) closeOverlay();
  }

  return (
    <OverlayModal titleRef={titleRef} onDismiss={dismissSheet} style={styles.modal}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={[styles.frame, { paddingTop: insets.top + SPACING.md }]}
      >
        <View
          role="dialog"
          aria-label={title}
          style={[styles.sheet, { backgroundColor: colors.surface, paddingBottom: insets.bottom }]}
        >
          <SheetHeader
            titleRef={titleRef}
            title={title}
            subtitle={subtitle}
            onDismiss={dismissSheet}
          />
          {children}
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </OverlayModal>
  );
}

/**
 * A bottom sheet, shown with `openOverlay`. `children` scroll and `footer` stays in view.
 * Put a text field first, where the keyboard cannot hide it; longer forms use FormScreen.
 * Dismissing it asks first when `hasUnsavedChanges` is set.
 */
export function Sheet({ followsContentEnd, children, ...frameProps }) {
  const scrollViewRef = useRef(null);
  return (
    <SheetFrame {...frameProps}>
      <ScrollView
        ref={scrollViewRef}
        onContentSizeChange={
          followsContentEnd ? () => scrollViewRef.current.scrollToEnd() : undefined
        }
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </ScrollView>
    </SheetFrame>
  );
}

/** A bottom sheet whose content is a FlatList with `listProps`. */
export function ListSheet({ title, subtitle, ...listProps }) {
  return (
    <SheetFrame title={title} subtitle={subtitle}>
      <FlatList windowSize={7} contentContainerStyle={styles.content} {...listProps} />
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  frame: { flex: 1, justifyContent: 'flex-end' },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 10,
    borderRadius: 2,
    opacity: 0.5,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 20,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  titles: { flex: 1 },
  content: {
    gap: SPACING.md,
    paddingHorizontal: 20,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: 20,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
});
