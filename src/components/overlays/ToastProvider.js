import uniqueId from 'lodash/uniqueId.js';
import { useCallback, useMemo, useState } from 'react';

import { ToastContext } from '../../hooks/useToast.js';
import { Toast } from './Toast.js';

/** Shows one toast at a time: above the bottom bar, or at the top while an overlay is open. */
export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [bottomBar, setBottomBar] = useState(null);
  const [isOverlayOpen, setIsOverlayOpen] = useState(false);
  const hideToast = useCallback(() => setToast(null), []);

  const context = useMemo(
    () => ({
      hideToast,
      hideUndoToast: () => setToast((current) => (current?.onUndo ? null : current)),
      setIsOverlayOpen,
      showToast: (message, { onUndo } = {}) => setToast({ id: uniqueId(), message, onUndo }),
      registerBottomOffset(height) {
        const registration = { height };
        setBottomBar(registration);
        return () => setBottomBar((current) => (current === registration ? null : current));
      },
    }),
    [hideToast],
  );

  return (
    <ToastContext value={context}>
      {children}
      {toast && (
        <Toast
          key={toast.id}
          message={toast.message}
          isAtTop={isOverlayOpen}
          bottomOffset={bottomBar?.height ?? 0}
          onUndo={toast.onUndo}
          onHide={hideToast}
        />
      )}
    </ToastContext>
  );
}
