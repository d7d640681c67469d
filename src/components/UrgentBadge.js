import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../constants/tokens.js';
import { t } from '../i18n/index.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

export function UrgentBadge({ count }) {
  const { colors } = useTheme();
  return (
    <View
      role="img"
      aria-label={t('patients.urgentCount', { count })}
      style={[styles.badge, { backgroundColor: colors.error }]}
    >
      <Icon name="alert" size={14} color={colors.onError} />
      <Text variant="labelMedium" weight="bold" color={colors.onError}>
        {count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADIUS.round,
  },
});
