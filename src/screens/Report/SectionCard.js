import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { IconButton } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Text } from '../../components/Text.js';
import { MAX_BAR_FONT_SCALE, RADIUS, SPACING } from '../../constants/tokens.js';
import { t } from '../../i18n/index.js';

export function SectionCard({ sectionKey, onEdit, children, ...cardProps }) {
  const { colors } = useTheme();
  const title = t(`reports.sections.${sectionKey}`);
  return (
    <Card {...cardProps}>
      <View style={styles.header}>
        <View aria-hidden style={[styles.letter, { backgroundColor: colors.primary }]}>
          <Text
            variant="labelLarge"
            weight="bold"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            color={colors.onPrimary}
          >
            {title[0]}
          </Text>
        </View>
        <Text role="heading" variant="titleMedium" style={styles.title}>
          {title}
        </Text>
        {onEdit && (
          <IconButton
            icon="pencil-outline"
            tone="neutral"
            label={t('reports.editSection', { section: title })}
            onPress={onEdit}
            style={styles.edit}
          />
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  letter: { minWidth: 26, alignItems: 'center', padding: 3, borderRadius: RADIUS.chip },
  edit: { margin: -SPACING.md },
  title: { flex: 1 },
});
