import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useTheme } from 'react-native-paper';

import { MAX_BAR_FONT_SCALE } from '../constants/tokens.js';

/** A decorative icon, hidden from screen readers. */
export function Icon({ name, size = 22, tone = 'neutral', color }) {
  const { tones } = useTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      allowFontScaling
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      color={color ?? tones[tone].accent}
      name={name}
      size={size}
    />
  );
}
