import { Children } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { SPACING } from '../../constants/tokens.js';

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.3;

/** Fields side by side in the ratio of `flexWeights`, or stacked when text is large. */
export function FieldRow({ flexWeights = [], children }) {
  const { fontScale } = useWindowDimensions();
  if (fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE) return children;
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
