import { selectLoadStatus } from '../selectors/storageSelectors.js';
import { loadStatusChanged } from '../slices/storageSlice.js';

export function loadStoredData() {
  return async (dispatch, getState, { loadPersistedState }) => {
    if (['loading', 'loaded'].includes(selectLoadStatus(getState()))) return;
    dispatch(loadStatusChanged('loading'));
    try {
      await loadPersistedState();
      dispatch(loadStatusChanged('loaded'));
    } catch {
      dispatch(loadStatusChanged('failed'));
    }
  };
}

export function flushStoredData() {
  return (dispatch, getState, { flushPersistedState }) => flushPersistedState();
}
