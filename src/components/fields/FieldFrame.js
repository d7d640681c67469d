import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../../constants/tokens.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { Text } from '../Text.js';

export const FIELD_PADDING = 14;

function getTone({ error, warning, isActive }) {
  if (error) return 'urgent';
  if (warning) return 'warning';
  return isActive ? 'action' : 'neutral';
}

/** The outline, label and message that every field shares. It sits on the `surface` colour. */
export function FieldFrame({ label, error, warning, hint, isActive, children }) {
  const { colors, tones } = useTheme();
  const tone = getTone({ error, warning, isActive });
  const message = error || warning || hint;
  useAnnouncement(error || warning);
  const outlineStyle =
    tone === 'neutral'
      ? { borderColor: colors.outline, borderWidth: 1, padding: 1 }
      : { borderColor: tones[tone].accent, borderWidth: 2 };
  return (
    <View>
      <Text
        aria-hidden
        variant="labelMedium"
        weight="regular"
        tone={tone}
        style={[styles.label, { backgroundColor: colors.surface }]}
      >
        {label}
      </Text>
      <View style={[styles.outline, outlineStyle]}>{children}</View>
      {Boolean(message) && (
        <Text
          role={error ? 'alert' : undefined}
          variant="bodySmall"
          tone={getTone({ error, warning })}
          style={styles.message}
        >
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    zIndex: 1,
    alignSelf: 'flex-start',
    marginHorizontal: SPACING.md,
    marginBottom: -SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  outline: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.input },
  message: { marginTop: SPACING.xs, marginLeft: SPACING.lg },
});
