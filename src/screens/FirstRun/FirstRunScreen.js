import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';

import { Button } from '../../components/Button.js';
import { ListCard } from '../../components/Card.js';
import { IconTile } from '../../components/IconTile.js';
import { ListRow } from '../../components/ListRow.js';
import { Logo } from '../../components/Logo.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { SPACING } from '../../constants/tokens.js';
import { t } from '../../i18n/index.js';
import { settingsChanged } from '../../store/slices/settingsSlice.js';

const POINT_ICONS = { onPhone: 'cellphone-lock', ai: 'creation', initials: 'incognito' };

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
        <ListCard>
          {Object.entries(POINT_ICONS).map(([pointKey, icon]) => (
            <ListRow
              key={pointKey}
              leading={<IconTile icon={icon} tone="action" />}
              title={t(`privacy.points.${pointKey}.title`)}
              subtitle={t(`privacy.points.${pointKey}.message`)}
              style={styles.point}
            />
          ))}
        </ListCard>
      </ScrollView>
      <Button
        label={t('privacy.getStarted')}
        onPress={() => dispatch(settingsChanged({ onboardingSeen: true }))}
        style={[styles.button, { marginBottom: insets.bottom + SPACING.lg }]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 20, padding: SPACING.xl },
  introduction: { gap: SPACING.sm },
  point: { alignItems: 'flex-start' },
  button: { marginHorizontal: SPACING.xl, marginTop: SPACING.sm },
});
