import { ReactNativeModal } from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { MOTION_DURATION_MS } from '../../constants/tokens.js';
import { useCurrentOverlay } from '../../hooks/useOverlay.js';

// react-native-animatable replaces a duration of 0 with its 1000 ms default.
const REDUCED_MOTION_DURATION_MS = 1;

/** The backdrop and animation of an overlay. A backdrop tap or Android back calls `onDismiss`. */
export function OverlayModal({ onDismiss, ...modalProps }) {
  const { isOpen, unmountOverlay } = useCurrentOverlay();
  const frame = useSafeAreaFrame();
  const durationMs = useReducedMotion() ? REDUCED_MOTION_DURATION_MS : MOTION_DURATION_MS;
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
      onBackdropPress={onDismiss}
      onModalHide={unmountOverlay}
      {...modalProps}
    />
  );
}
