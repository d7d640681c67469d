import { createContext, useContext } from 'react';

export const OpenOverlayContext = createContext(null);
export const IsOverlayOpenContext = createContext(false);
export const CurrentOverlayContext = createContext(null);

/**
 * Returns `openOverlay(element)`, which shows a sheet or dialog above the screens and resolves to
 * the value that the overlay passes to `closeOverlay`.
 */
export function useOpenOverlay() {
  return useContext(OpenOverlayContext);
}

export function useIsOverlayOpen() {
  return useContext(IsOverlayOpenContext);
}

/** For use inside a sheet or dialog. Returns `{ isOpen, closeOverlay, unmountOverlay }`. */
export function useCurrentOverlay() {
  return useContext(CurrentOverlayContext);
}
