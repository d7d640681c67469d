import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { MAX_BAR_FONT_SCALE, RADIUS, SPACING } from '../constants/tokens.js';
import { t } from '../i18n/index.js';
import { Text } from './Text.js';

const MAX_SHORT_BED_LENGTH = 4;
const MAX_SIZE_SCALE = 1.5;

export function BedAvatar({ bed, isUrgent, isLarge }) {
  const { container, onContainer } = useTheme().tones[isUrgent ? 'urgent' : 'action'];
  const { fontScale } = useWindowDimensions();
  const size = (isLarge ? 48 : 36) * Math.min(fontScale, MAX_SIZE_SCALE);
  const isLongBed = bed.length > MAX_SHORT_BED_LENGTH;
  return (
    <View
      style={[
        styles.avatar,
        isLarge && styles.large,
        { backgroundColor: container, minWidth: size, minHeight: size },
      ]}
    >
      {isLarge && (
        <Text variant="labelSmall" color={onContainer}>
          {t('patients.bed')}
        </Text>
      )}
      <Text
        maxFontSizeMultiplier={isLongBed ? MAX_BAR_FONT_SCALE : undefined}
        variant={isLongBed ? 'labelMedium' : 'titleMedium'}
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
    maxWidth: 88,
    padding: SPACING.xs,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { borderRadius: RADIUS.input },
  bed: { maxWidth: '100%', textAlign: 'center' },
});
