import { createContext, useContext, useMemo, useState } from 'react';

import { ToastContext } from './useToast.js';

const IsOverlayOpenContext = createContext(false);

/** Goes between ToastProvider and OverlayProvider, and records what the latter reports. */
export function OverlayStateProvider({ children }) {
  const toastContext = useContext(ToastContext);
  const [isOpen, setIsOpen] = useState(false);
  const observedContext = useMemo(
    () => ({
      ...toastContext,
      setIsOverlayOpen(isOverlayOpen) {
        setIsOpen(isOverlayOpen);
        toastContext.setIsOverlayOpen(isOverlayOpen);
      },
    }),
    [toastContext],
  );
  return (
    <ToastContext value={observedContext}>
      <IsOverlayOpenContext value={isOpen}>{children}</IsOverlayOpenContext>
    </ToastContext>
  );
}

export function useIsOverlayOpen() {
  return useContext(IsOverlayOpenContext);
}
