import mapValues from 'lodash/mapValues.js';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../src/components/Icon.js';
import { Text } from '../../src/components/Text.js';
import { Touchable } from '../../src/components/Touchable.js';
import { SPACING } from '../../src/constants/tokens.js';
import { useStartup } from '../../src/hooks/useStartup.js';
import { DemoWardButton } from './DemoWardButton.js';
import { ServiceModeSelector } from './ServiceModeSelector.js';
import { DEFAULT_MODE, SWITCHABLE_SERVICES } from './switchableServices.js';

const INITIAL_MODES = mapValues(SWITCHABLE_SERVICES, () => DEFAULT_MODE);

function formatFakeModes(modes) {
  return Object.entries(modes)
    .filter(([, mode]) => mode !== DEFAULT_MODE)
    .map(([serviceName, mode]) => `${SWITCHABLE_SERVICES[serviceName].label}: ${mode}`)
    .join(' · ');
}

export function DevMenu({ onServiceModeChange }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const startupStatus = useStartup();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const [isExpanded, setIsExpanded] = useState(false);
  const [modes, setModes] = useState(INITIAL_MODES);

  function selectMode(serviceName, mode) {
    setModes({ ...modes, [serviceName]: mode });
    onServiceModeChange(serviceName, mode);
  }

  // Views that follow the keyboard assume that the app reaches the bottom of the screen.
  if (startupStatus !== 'loaded' || isKeyboardVisible) return null;

  return (
    <View
      testID="dev-menu"
      style={[
        styles.menu,
        {
          backgroundColor: colors.surface,
          borderColor: colors.outlineVariant,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <Touchable
        aria-label="Dev menu"
        aria-expanded={isExpanded}
        hitSlop={{ bottom: SPACING.lg }}
        style={styles.strip}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Icon name="wrench-outline" size={14} />
        <Text variant="labelMedium" tone="neutral">
          Dev menu
        </Text>
        <Text variant="labelMedium" tone="warning" numberOfLines={1} style={styles.summary}>
          {formatFakeModes(modes)}
        </Text>
        <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} size={18} />
      </Touchable>
      {isExpanded && (
        <ScrollView contentContainerStyle={styles.panel}>
          {Object.entries(SWITCHABLE_SERVICES).map(([serviceName, { label, fakeModes }]) => (
            <ServiceModeSelector
              key={serviceName}
              label={label}
              modes={[DEFAULT_MODE, ...fakeModes]}
              selectedMode={modes[serviceName]}
              onSelect={(mode) => selectMode(serviceName, mode)}
            />
          ))}
          <DemoWardButton onLoad={() => setIsExpanded(false)} />
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { maxHeight: '50%', borderTopWidth: 1 },
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 32,
    paddingHorizontal: SPACING.lg,
  },
  summary: { flex: 1, textAlign: 'right' },
  panel: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.sm },
});
