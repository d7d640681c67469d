import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useToast } from '../../hooks/useToast.js';
import { t } from '../../i18n/index.js';
import { selectHasShiftDeletionFailure } from '../../store/selectors/storageSelectors.js';
import { shiftDeletionFailureChanged } from '../../store/slices/storageSlice.js';

/** Reports a failed `deleteShift`. Every screen that deletes a shift returns to home first. */
export function useDeletionFailureToast() {
  const dispatch = useDispatch();
  const showToast = useToast();
  const hasFailure = useSelector(selectHasShiftDeletionFailure);

  useEffect(() => {
    if (!hasFailure) return;
    showToast(t('shifts.deleteFailed'));
    dispatch(shiftDeletionFailureChanged(false));
  }, [dispatch, hasFailure, showToast]);
}
