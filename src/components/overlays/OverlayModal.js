import { useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { ReactNativeModal } from 'react-native-modal';
import { useTheme } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { MOTION_DURATION_MS } from '../../constants/tokens.js';
import { useCurrentOverlay } from '../../hooks/useOverlay.js';
import { useServices } from '../../hooks/useServices.js';

// react-native-animatable replaces a duration of 0 with its 1000 ms default.
const REDUCED_MOTION_DURATION_MS = 1;

/**
 * The backdrop and animation of an overlay. A backdrop tap or Android back calls `onDismiss`.
 * Screen-reader focus moves to `titleRef`.
 */
export function OverlayModal({ titleRef, onDismiss, ...modalProps }) {
  const { isOpen, unmountOverlay } = useCurrentOverlay();
  const { screenReader } = useServices();
  const { colors } = useTheme();
  const frame = useSafeAreaFrame();
  const durationMs = useReducedMotion() ? REDUCED_MOTION_DURATION_MS : MOTION_DURATION_MS;
  // The backdrop is disabled until `isShown`, so a double tap on the opener does not dismiss.
  const [isShown, setIsShown] = useState(false);

  function handleShow() {
    setIsShown(true);
    screenReader.focusView(titleRef.current);
  }

  return (
    <ReactNativeModal
      isVisible={isOpen}
      coverScreen={false}
      deviceWidth={frame.width}
      deviceHeight={frame.height}
      backdropOpacity={0.55}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      useNativeDriver
      onAccessibilityEscape={onDismiss}
      onBackButtonPress={onDismiss}
      customBackdrop={
        <Pressable
          aria-hidden
          accessible={false}
          disabled={!isShown || !isOpen}
          onPressIn={onDismiss}
          style={[styles.backdrop, { backgroundColor: colors.scrim }]}
        />
      }
      onModalShow={handleShow}
      onModalHide={unmountOverlay}
      {...modalProps}
    />
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
});
