import { useStore } from 'react-redux';

import { t } from '../i18n/index.js';
import { selectIsShiftFull } from '../store/selectors/storageSelectors.js';
import { useToast } from './useToast.js';

/** Returns `checkCapacity()`: true when the shift can take an entry, else false with a toast. */
export function useCapacityCheck() {
  const store = useStore();
  const showToast = useToast();
  return () => {
    const isFull = selectIsShiftFull(store.getState());
    if (isFull) showToast(t('storage.shiftFull'));
    return !isFull;
  };
}
