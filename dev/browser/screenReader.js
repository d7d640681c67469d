/** Stands in for the AccessibilityInfo calls that react-native-web lacks. */
export const screenReader = {
  announceMessage: (message) => document.ariaNotify?.(message),
  focusView: (element) => element.focus(),
};
