import { useDispatch } from 'react-redux';

import { useToast } from '../hooks/useToast.js';
import { t } from '../i18n/index.js';
import { deleteAllData } from '../store/thunks/storageThunks.js';
import { useConfirmation } from './overlays/ConfirmationDialog.js';

/** Returns a function that asks, and then deletes all data, which returns to first run. */
export function useDataDeletion() {
  const dispatch = useDispatch();
  const confirmAction = useConfirmation();
  const showToast = useToast();
  return async () => {
    const isConfirmed = await confirmAction({
      title: t('settings.deleteAllTitle'),
      message: t('settings.deleteAllMessage'),
      confirmLabel: t('settings.deleteAllConfirm'),
    });
    if (isConfirmed && !(await dispatch(deleteAllData()))) showToast(t('settings.deleteAllFailed'));
  };
}
