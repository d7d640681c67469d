import { useFocusEffect } from '@react-navigation/native';
import { createContext, useCallback, useContext } from 'react';

// With less to scroll than the header's height, collapsing would undo the scroll that caused it.
const MIN_SCROLL_RANGE = 260;
const COLLAPSE_OFFSET = 24;

export const SetTabScrolledContext = createContext(null);

/** Returns the scroll props with which a patient tab's list collapses the patient header. */
export function useHeaderCollapse() {
  const setIsTabScrolled = useContext(SetTabScrolledContext);
  useFocusEffect(useCallback(() => setIsTabScrolled(false), [setIsTabScrolled]));

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const scrollRange = contentSize.height - layoutMeasurement.height;
    if (contentOffset.y <= 0) setIsTabScrolled(false);
    else if (contentOffset.y > COLLAPSE_OFFSET && scrollRange > MIN_SCROLL_RANGE)
      setIsTabScrolled(true);
  }

  return { onScroll: handleScroll, scrollEventThrottle: 50, keyboardDismissMode: 'on-drag' };
}
