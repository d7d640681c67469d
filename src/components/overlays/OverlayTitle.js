import { MAX_BAR_FONT_SCALE } from '../../constants/tokens.js';
import { Text } from '../Text.js';

/** The heading of a sheet or dialog. `ref` is the `titleRef` of its OverlayModal. */
export function OverlayTitle({ ref, children }) {
  return (
    <Text ref={ref} role="heading" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} variant="titleLarge">
      {children}
    </Text>
  );
}
