import { useFocusEffect } from '@react-navigation/native';
import { createContext, useCallback, useContext, useState } from 'react';

export const ToastContext = createContext(null);

/** Returns `showToast(message, { onUndo })`. */
export function useToast() {
  return useContext(ToastContext).showToast;
}

/** Returns an `onLayout` handler that keeps toasts above that view while its screen has focus. */
export function useToastOffset() {
  const { registerBottomOffset } = useContext(ToastContext);
  const [height, setHeight] = useState(0);
  useFocusEffect(useCallback(() => registerBottomOffset(height), [registerBottomOffset, height]));
  return (event) => setHeight(event.nativeEvent.layout.height);
}

/** Withdraws Undo when the screen loses focus, so that it never shows under another patient. */
export function useUndoScope() {
  const { hideUndoToast } = useContext(ToastContext);
  useFocusEffect(useCallback(() => hideUndoToast, [hideUndoToast]));
}
