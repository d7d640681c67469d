import { AccessibilityInfo } from 'react-native';

export const screenReader = {
  announceMessage: (message) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
  focusView: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};
