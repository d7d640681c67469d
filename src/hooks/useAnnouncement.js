import { useEffect } from 'react';

import { useServices } from './useServices.js';

/** Speaks `message` to screen-reader users whenever it changes to a non-empty string. */
export function useAnnouncement(message) {
  const { screenReader } = useServices();
  useEffect(() => {
    if (message) screenReader.announceMessage(message);
  }, [screenReader, message]);
}
