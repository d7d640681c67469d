import upperFirst from 'lodash/upperFirst.js';
import { StyleSheet, View } from 'react-native';

import { ChipButton, ChipRow } from '../../src/components/Chip.js';
import { Text } from '../../src/components/Text.js';
import { SPACING } from '../../src/constants/tokens.js';

export function ServiceModeSelector({ label, modes, selectedMode, onSelect }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.selector}>
      <Text variant="labelLarge">{label}</Text>
      <ChipRow>
        {modes.map((mode) => (
          <ChipButton
            key={mode}
            role="radio"
            aria-checked={mode === selectedMode}
            label={upperFirst(mode)}
            icon={mode === selectedMode ? 'check' : undefined}
            tone={mode === selectedMode ? 'action' : 'neutral'}
            onPress={() => onSelect(mode)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  selector: { gap: SPACING.sm },
});
