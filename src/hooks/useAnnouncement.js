import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `message` to screen-reader users whenever it changes to a non-empty string. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
