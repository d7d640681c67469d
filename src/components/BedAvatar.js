import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../constants/tokens.js';
import { t } from '../i18n/index.js';
import { Text } from './Text.js';

const MAX_SHORT_BED_LENGTH = 4;

export function BedAvatar({ bed, isUrgent, isLarge }) {
  const { container, onContainer } = useTheme().tones[isUrgent ? 'urgent' : 'action'];
  return (
    <View style={[styles.avatar, isLarge && styles.large, { backgroundColor: container }]}>
      {isLarge && (
        <Text variant="labelSmall" color={onContainer}>
          {t('patients.bed')}
        </Text>
      )}
      <Text
        variant={bed.length > MAX_SHORT_BED_LENGTH ? 'labelMedium' : 'titleMedium'}
        weight="bold"
        color={onContainer}
        style={styles.bed}
      >
        {bed}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    minWidth: 36,
    minHeight: 36,
    maxWidth: 88,
    padding: SPACING.xs,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { minWidth: 48, minHeight: 48, borderRadius: RADIUS.input },
  bed: { maxWidth: '100%', textAlign: 'center' },
});
