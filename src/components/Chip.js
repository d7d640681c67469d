import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../constants/tokens.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const CHIP_GAP = 6;

export function Chip({
  label,
  icon,
  tone = 'neutral',
  isStruckThrough,
  maxFontSizeMultiplier,
  style,
}) {
  const { container, onContainer } = useTheme().tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: container }, style]}>
      {icon && <Icon name={icon} size={14} color={onContainer} />}
      <Text
        variant="labelMedium"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        color={onContainer}
        style={[styles.label, isStruckThrough && styles.struckThrough]}
      >
        {label}
      </Text>
    </View>
  );
}

export function ChipButton({ label, icon, tone, isStruckThrough, ...touchableProps }) {
  return (
    <Touchable aria-label={label} style={styles.target} {...touchableProps}>
      <Chip
        label={label}
        icon={icon}
        tone={tone}
        isStruckThrough={isStruckThrough}
        style={styles.buttonChip}
      />
    </Touchable>
  );
}

export function ChipRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 5,
    borderRadius: RADIUS.chip,
  },
  buttonChip: { justifyContent: 'center', paddingHorizontal: 10, paddingVertical: 10 },
  // The 48-point target takes half of the gap between rows, so no two targets overlap.
  target: { maxWidth: '100%', marginVertical: -CHIP_GAP / 2, paddingVertical: CHIP_GAP / 2 },
  label: { flexShrink: 1 },
  struckThrough: { textDecorationLine: 'line-through' },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: CHIP_GAP },
});
