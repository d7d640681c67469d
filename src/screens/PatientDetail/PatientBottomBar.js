import { Platform, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useTheme } from 'react-native-paper';

import { BottomBar } from '../../components/BottomBar.js';
import { Chip } from '../../components/Chip.js';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { MAX_BAR_FONT_SCALE, RADIUS, SPACING } from '../../constants/tokens.js';
import { useIsPatientEditable } from '../../hooks/usePatientRecord.js';
import { t } from '../../i18n/index.js';
import { QuickNoteBar } from './QuickNoteBar.js';

const TAB_ICONS = {
  Timeline: { selected: 'timeline-text', unselected: 'timeline-text-outline' },
  Vitals: { selected: 'heart', unselected: 'heart-outline' },
  Meds: { selected: 'medication', unselected: 'medication-outline' },
  Tasks: { selected: 'checkbox-marked-circle', unselected: 'checkbox-marked-circle-outline' },
  Reports: { selected: 'file-document', unselected: 'file-document-outline' },
};

// iOS has no accessibility trait for the tab role.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

function TabButton({ name, isSelected, onPress }) {
  const { colors } = useTheme();
  const label = t(`patients.tabs.${name}`);
  return (
    <Touchable
      role={TAB_ROLE}
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View
        style={[
          styles.indicator,
          { backgroundColor: isSelected ? colors.primaryContainer : colors.surface },
        ]}
      >
        <Icon
          name={TAB_ICONS[name][isSelected ? 'selected' : 'unselected']}
          color={isSelected ? colors.onPrimaryContainer : colors.onSurfaceVariant}
        />
      </View>
      <Text
        variant="labelMedium"
        tone={isSelected ? 'action' : 'neutral'}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** The quick-note row, and under it the tabs, which are hidden while the keyboard is visible. */
export function PatientBottomBar({ patientId, tabState, onSelectTab }) {
  const isEditable = useIsPatientEditable(patientId);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  return (
    <BottomBar bottomPadding={SPACING.sm} style={styles.bar}>
      {isEditable ? (
        <QuickNoteBar patientId={patientId} />
      ) : (
        <Chip icon="lock-outline" label={t('shifts.readOnlyNotice')} style={styles.readOnlyChip} />
      )}
      {!isKeyboardVisible && (
        <View role="tablist" style={styles.tabs}>
          {tabState.routes.map(({ name }, tabIndex) => (
            <TabButton
              key={name}
              name={name}
              isSelected={tabIndex === tabState.index}
              onPress={() => onSelectTab(name)}
            />
          ))}
        </View>
      )}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACING.sm, paddingHorizontal: 0, paddingTop: SPACING.sm },
  readOnlyChip: { alignSelf: 'center' },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  indicator: { paddingHorizontal: 17, paddingVertical: SPACING.xs, borderRadius: RADIUS.card },
});
