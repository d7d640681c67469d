import { useCallback, useRef, useState } from 'react';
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
  onConfirm,
}) {
  const { colors } = useTheme();
  const { closeOverlay } = useCurrentOverlay();
  const titleRef = useRef(null);
  const [isPending, setIsPending] = useState(false);

  async function confirmDialog() {
    if (!onConfirm) return closeOverlay(true);
    setIsPending(true);
    let result = false;
    try {
      result = await onConfirm();
    } finally {
      closeOverlay(result);
    }
  }

  function cancelDialog() {
    if (!isPending) closeOverlay(false);
  }

  return (
    <OverlayModal
      titleRef={titleRef}
      animationIn="fadeIn"
      animationOut="fadeOut"
      onDismiss={cancelDialog}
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
          <Button
            variant="outlined"
            label={cancelLabel}
            disabled={isPending}
            onPress={cancelDialog}
          />
          <Button isDestructive label={confirmLabel} disabled={isPending} onPress={confirmDialog} />
        </ButtonRow>
      </View>
    </OverlayModal>
  );
}

/**
 * Returns `confirmAction(dialogProps)`, which asks about an irreversible action and resolves to a
 * boolean. With an async `onConfirm`, the dialog covers the screens until that resolves to the result.
 */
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
