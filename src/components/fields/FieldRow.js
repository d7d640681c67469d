import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens.js';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';

/** Fields side by side in the ratio of `flexWeights`, or stacked when text is large. */
export function FieldRow({ flexWeights = [], children }) {
  if (useIsLargeText()) return children;
  return (
    <View style={styles.row}>
      {Children.map(children, (field, fieldIndex) => (
        <View style={{ flex: flexWeights[fieldIndex] ?? 1 }}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
});
