import { StyleSheet, View } from 'react-native';

import appConfig from '../../../app.json';
import { Logo } from '../../components/Logo.js';
import { Screen, ScreenContent } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { Text } from '../../components/Text.js';
import { SPACING } from '../../constants/tokens.js';
import { t } from '../../i18n/index.js';
import { GeneralSettings } from './GeneralSettings.js';
import { PrivacySettings } from './PrivacySettings.js';

export function SettingsScreen() {
  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} />
      <ScreenContent>
        <GeneralSettings />
        <PrivacySettings />
        <View style={styles.version}>
          <Logo size={20} />
          <Text variant="bodySmall" tone="neutral">
            {t('settings.version', { version: appConfig.expo.version })}
          </Text>
        </View>
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
  },
});
