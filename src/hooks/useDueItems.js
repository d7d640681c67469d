import { useSelector } from 'react-redux';

import { selectDueItems } from '../store/selectors/dueSelectors.js';

/** The active shift's due items, as the same array until a medication or task changes. */
export function useDueItems() {
  return useSelector(selectDueItems);
}
