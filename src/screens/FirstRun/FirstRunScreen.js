import { getLocales } from 'expo-localization';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';

import { Button } from '../../components/Button.js';
import { Logo } from '../../components/Logo.js';
import { PrivacyPoints } from '../../components/PrivacyPoints.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { SPACING } from '../../constants/tokens.js';
import { t } from '../../i18n/index.js';
import { settingsChanged } from '../../store/slices/settingsSlice.js';

const POINT_ICONS = { onPhone: 'cellphone-lock', ai: 'creation', initials: 'incognito' };

function getLocaleTempUnit() {
  return getLocales()[0].temperatureUnit === 'fahrenheit' ? 'F' : 'C';
}

export function FirstRunScreen() {
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <Logo size={64} />
        <View style={styles.introduction}>
          <Text role="heading" variant="headlineMedium">
            {t('privacy.welcomeTitle')}
          </Text>
          <Text variant="bodyLarge" tone="neutral">
            {t('privacy.welcomeMessage')}
          </Text>
        </View>
        <PrivacyPoints iconsByPointKey={POINT_ICONS} />
      </ScrollView>
      <Button
        label={t('privacy.getStarted')}
        onPress={() =>
          dispatch(settingsChanged({ onboardingSeen: true, tempUnit: getLocaleTempUnit() }))
        }
        style={[styles.button, { marginBottom: insets.bottom + SPACING.lg }]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 20, padding: SPACING.xl },
  introduction: { gap: SPACING.sm },
  button: { marginHorizontal: SPACING.xl, marginTop: SPACING.sm },
});
