import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useTheme } from 'react-native-paper';

import { Icon } from '../../components/Icon.js';
import { useShiftActions } from '../../components/shifts/useShiftActions.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { RADIUS, SPACING } from '../../constants/tokens.js';

function SwipeAction({ icon, title, tone = 'action', onPress }) {
  const { container, onContainer } = useTheme().tones[tone];
  return (
    <Touchable
      aria-label={title}
      onPress={onPress}
      style={[styles.action, { backgroundColor: container }]}
    >
      <Icon name={icon} color={onContainer} />
      <Text variant="labelMedium" color={onContainer}>
        {title}
      </Text>
    </Touchable>
  );
}

/**
 * Reveals End and Delete on a swipe; screen readers reach them through the shift's own menu.
 * `children(onPress)` renders the shift.
 */
export function SwipeableShift({ shift, children }) {
  const { endAction, deleteAction } = useShiftActions(shift);
  const navigation = useNavigation();
  const [isSwiped, setIsSwiped] = useState(false);

  function openShift() {
    // Releasing a swipe is not a press.
    if (!isSwiped) navigation.navigate('PatientList', { shiftId: shift.id });
  }

  function renderActions(progress, translation, { close }) {
    return (
      <View aria-hidden style={styles.actions}>
        {[endAction, deleteAction].filter(Boolean).map((action) => (
          <SwipeAction
            key={action.title}
            {...action}
            onPress={() => {
              close();
              action.onPress();
            }}
          />
        ))}
      </View>
    );
  }

  return (
    <Swipeable
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      overshootRight={false}
      renderRightActions={renderActions}
    >
      {children(openShift)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.xs, paddingLeft: SPACING.sm },
  action: {
    minWidth: 88,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.input,
  },
});
