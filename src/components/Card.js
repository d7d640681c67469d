import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../constants/tokens.js';

/** `tone` colours the border. An open edge has no border, so adjacent cards look like one. */
export function Card({ tone, hasOpenTop, hasOpenBottom, style, ...viewProps }) {
  const { colors, tones } = useTheme();
  const borderColor = tones[tone]?.accent ?? colors.outlineVariant;
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor },
        hasOpenTop && styles.openTop,
        hasOpenBottom && styles.openBottom,
        style,
      ]}
      {...viewProps}
    />
  );
}

/** A card of rows with a divider between each two. */
export function ListCard({ children }) {
  return (
    <Card style={styles.listCard}>
      {Children.toArray(children).map((row, rowIndex) => (
        <Fragment key={row.key}>
          {rowIndex > 0 && <Divider bold style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** One row of a card whose rows are the items of a virtualised list. */
export function ListCardItem({ isFirst, isLast, children }) {
  return (
    <Card hasOpenTop={!isFirst} hasOpenBottom={!isLast} style={styles.listCard}>
      {!isFirst && <Divider bold style={styles.divider} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.card, padding: SPACING.lg, gap: SPACING.sm },
  listCard: { padding: 0, gap: 0, overflow: 'hidden' },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  divider: { marginHorizontal: SPACING.lg },
});
