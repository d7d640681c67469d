import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../../constants/tokens.js';
import { Text } from '../Text.js';
import { Touchable } from '../Touchable.js';

/** One choice among `options`, each `{ value, label, tone }`. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const { colors, tones } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { borderColor: colors.outline }, style]}
    >
      {options.map((option, optionIndex) => {
        const isSelected = option.value === value;
        const { container, onContainer } = tones[option.tone ?? 'action'];
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              optionIndex > 0 && { borderLeftWidth: 1, borderColor: colors.outline },
              isSelected && { backgroundColor: container },
            ]}
          >
            <Text
              variant="labelLarge"
              weight={isSelected ? 'bold' : 'regular'}
              color={isSelected ? onContainer : colors.onSurface}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function FormSegmentedControl({ name, ...controlProps }) {
  const { value, onChange } = useController({ name }).field;
  return (
    <SegmentedControl
      value={value}
      onChange={onChange}
      style={styles.formGroup}
      {...controlProps}
    />
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', overflow: 'hidden', borderWidth: 1, borderRadius: RADIUS.button },
  // Aligns with the outline of a neighbouring field, whose label rises above it.
  formGroup: { marginTop: 9 },
  segment: { flexGrow: 1, flexShrink: 1, alignItems: 'center', paddingHorizontal: SPACING.sm },
});
