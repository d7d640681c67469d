import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../../constants/tokens.js';
import { Icon } from '../Icon.js';
import { Text } from '../Text.js';
import { Touchable } from '../Touchable.js';

/** One choice among `options`, each `{ value, label, tone }`. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const { colors, tones } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.group,
        { borderColor: colors.outline, backgroundColor: colors.outline },
        style,
      ]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const { container, onContainer } = tones[option.tone ?? 'action'];
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, { backgroundColor: isSelected ? container : colors.surface }]}
          >
            {isSelected && <Icon name="check" size={14} color={onContainer} />}
            <Text variant="labelLarge" color={isSelected ? onContainer : colors.onSurface}>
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
  // The background shows through the gaps as dividers, also when large text wraps the segments.
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS.button,
  },
  // Aligns with the outline of a neighbouring field, whose label rises above it.
  formGroup: { marginTop: 9 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACING.xs,
  },
});
