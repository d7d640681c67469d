import { shallowEqual, useSelector } from 'react-redux';

import { selectHandoffStatus } from '../store/selectors/handoffSelectors.js';

/** Returns `{ statuses, readyCount }`, with one status for each of `summaries`. */
export function useHandoffStatuses(summaries) {
  const statuses = useSelector(
    (state) => summaries.map(({ patient }) => selectHandoffStatus(state, patient.id)),
    shallowEqual,
  );
  return { statuses, readyCount: statuses.filter((status) => status === 'ready').length };
}
