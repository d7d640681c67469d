import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/Button.js';
import { Text } from '../../components/Text.js';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../constants/tokens.js';
import { useNow } from '../../hooks/useNow.js';
import { t } from '../../i18n/index.js';

export function ShiftsHeader() {
  const navigation = useNavigation();
  const now = useNow();
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text variant="bodySmall" tone="neutral" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {format(now, 'EEEE, MMM d')}
        </Text>
        <Text role="heading" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} variant="headlineMedium">
          {t('shifts.title')}
        </Text>
      </View>
      <IconButton
        icon="cog-outline"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 20,
    paddingRight: SPACING.xs,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  titles: { flex: 1 },
});
