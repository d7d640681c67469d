import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { MAX_BAR_FONT_SCALE, SPACING } from '../constants/tokens.js';
import { t } from '../i18n/index.js';
import { IconButton } from './Button.js';
import { Text } from './Text.js';

const MAX_LARGE_TITLE_LENGTH = 22;

/** `children` are the trailing actions. A form (`isForm`) closes instead of going back. */
export function ScreenHeader({ title, subtitle, isForm, children }) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={isForm ? 'close' : 'arrow-left'}
        label={t(isForm ? 'common.close' : 'common.back')}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.titles}>
        <Text
          role="heading"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'titleMedium' : 'titleLarge'}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text
            variant="bodySmall"
            tone="neutral"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            numberOfLines={isForm ? undefined : 1}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 56, padding: SPACING.xs },
  titles: { flex: 1, paddingRight: SPACING.xs },
});
