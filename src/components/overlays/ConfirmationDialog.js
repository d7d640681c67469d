import { useCallback, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../../constants/tokens.js';
import { useCurrentOverlay, useOpenOverlay } from '../../hooks/useOverlay.js';
import { t } from '../../i18n/index.js';
import { Button } from '../Button.js';
import { ButtonRow } from '../ButtonRow.js';
import { Text } from '../Text.js';
import { OverlayModal } from './OverlayModal.js';
import { OverlayTitle } from './OverlayTitle.js';

function ConfirmationDialog({
  title,
  message,
  details,
  confirmLabel,
  cancelLabel = t('common.cancel'),
}) {
  const { colors } = useTheme();
  const { closeOverlay } = useCurrentOverlay();
  const titleRef = useRef(null);
  return (
    <OverlayModal
      titleRef={titleRef}
      animationIn="fadeIn"
      animationOut="fadeOut"
      onDismiss={() => closeOverlay(false)}
    >
      <View
        role="alertdialog"
        aria-label={title}
        style={[
          styles.dialog,
          { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        ]}
      >
        <ScrollView persistentScrollbar contentContainerStyle={styles.content}>
          <OverlayTitle ref={titleRef}>{title}</OverlayTitle>
          <Text tone="neutral">{message}</Text>
          {details}
        </ScrollView>
        <ButtonRow>
          <Button variant="outlined" label={cancelLabel} onPress={() => closeOverlay(false)} />
          <Button isDestructive label={confirmLabel} onPress={() => closeOverlay(true)} />
        </ButtonRow>
      </View>
    </OverlayModal>
  );
}

/** Returns `confirmAction(dialogProps)`, which asks about an irreversible action and resolves to a boolean. */
export function useConfirmation() {
  const openOverlay = useOpenOverlay();
  return useCallback(
    (dialogProps) => openOverlay(<ConfirmationDialog {...dialogProps} />),
    [openOverlay],
  );
}

export function useDiscardConfirmation() {
  const confirmAction = useConfirmation();
  return () =>
    confirmAction({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
    });
}

const styles = StyleSheet.create({
  dialog: {
    maxHeight: '85%',
    gap: SPACING.xl,
    padding: SPACING.xl,
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
  },
  content: { gap: SPACING.md },
});
