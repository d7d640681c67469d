import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/tokens.js';

/** Buttons that share a row, and wrap when text is large. */
export function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
