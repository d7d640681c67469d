import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useHasJustChanged } from '../hooks/useHasJustChanged.js';

/** Absorbs the second tap of a double tap, which would otherwise press a control of the next screen. */
export function ScreenTouchGuard({ children }) {
  const isFocused = useIsFocused();
  const hasFocusJustChanged = useHasJustChanged(isFocused);
  return (
    <>
      {children}
      {(!isFocused || hasFocusJustChanged) && (
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </>
  );
}
