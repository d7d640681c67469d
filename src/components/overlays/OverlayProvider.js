import uniqueId from 'lodash/uniqueId.js';
import { useCallback, useContext, useLayoutEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import {
  CurrentOverlayContext,
  IsOverlayOpenContext,
  OpenOverlayContext,
} from '../../hooks/useOverlay.js';
import { ToastContext } from '../../hooks/useToast.js';

/**
 * Stacks sheets and dialogs above `children` in the same view tree. Native modals are avoided
 * because iOS drops one that opens while another closes, and because they would cover toasts.
 */
export function OverlayProvider({ children }) {
  const [overlays, setOverlays] = useState([]);
  const { hideToast, setIsOverlayOpen } = useContext(ToastContext);

  const openOverlay = useCallback((element) => {
    Keyboard.dismiss();
    const id = uniqueId();
    return new Promise((resolve) => {
      function closeOverlay(result) {
        Keyboard.dismiss();
        setOverlays((current) =>
          current.map((overlay) => (overlay.id === id ? { ...overlay, isOpen: false } : overlay)),
        );
        resolve(result);
      }
      function unmountOverlay() {
        setOverlays((current) => current.filter((overlay) => overlay.id !== id));
      }
      const overlay = { id, element, isOpen: true, closeOverlay, unmountOverlay };
      setOverlays((current) => [...current, overlay]);
    });
  }, []);

  const topOverlay = overlays.filter(({ isOpen }) => isOpen).at(-1);
  const isOverlayOpen = Boolean(topOverlay);

  useLayoutEffect(() => {
    setIsOverlayOpen(isOverlayOpen);
    // The overlay may change the record that the toast's Undo would restore.
    if (isOverlayOpen) hideToast();
  }, [isOverlayOpen, setIsOverlayOpen, hideToast]);

  return (
    <OpenOverlayContext value={openOverlay}>
      <View aria-hidden={isOverlayOpen} collapsable={false} style={styles.screens}>
        <IsOverlayOpenContext value={isOverlayOpen}>{children}</IsOverlayOpenContext>
      </View>
      {overlays.map((overlay) => (
        <View
          key={overlay.id}
          aria-hidden={overlay !== topOverlay}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          <CurrentOverlayContext value={overlay}>{overlay.element}</CurrentOverlayContext>
          {!overlay.isOpen && (
            <View collapsable={false} style={[StyleSheet.absoluteFill, styles.touchGuard]} />
          )}
        </View>
      ))}
    </OpenOverlayContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  // A closing overlay absorbs touches, so a double tap neither repeats nor falls through.
  touchGuard: { zIndex: 3 },
});
