import uniqueId from 'lodash/uniqueId.js';
import { useCallback, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ToastContext } from '../../hooks/useToast.js';
import { Toast } from './Toast.js';

/** Shows one toast at a time, above screens and overlays. */
export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [bottomBar, setBottomBar] = useState(null);
  const hideToast = useCallback(() => setToast(null), []);

  const context = useMemo(
    () => ({
      showToast(message, { onUndo } = {}) {
        setToast({ id: uniqueId(), message, onUndo });
        AccessibilityInfo.announceForAccessibility(message);
      },
      registerBottomOffset(height) {
        const registration = { height };
        setBottomBar(registration);
        return () => setBottomBar((current) => (current === registration ? null : current));
      },
    }),
    [],
  );

  return (
    <ToastContext value={context}>
      {children}
      {toast && (
        <Toast
          key={toast.id}
          message={toast.message}
          bottomOffset={bottomBar?.height ?? 0}
          onUndo={toast.onUndo}
          onHide={hideToast}
        />
      )}
    </ToastContext>
  );
}
