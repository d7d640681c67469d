import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { useToast } from '../../hooks/useToast.js';
import { t } from '../../i18n/index.js';
import { endShift } from '../../store/thunks/pastShiftThunks.js';
import { deleteShift } from '../../store/thunks/shiftThunks.js';
import { useConfirmation } from '../overlays/ConfirmationDialog.js';
import { UnfinishedWork } from './UnfinishedWork.js';

/**
 * Returns `{ endAction, deleteAction }` in ActionSheet's form; an ended shift has no `endAction`.
 * Each asks first, and then returns to home.
 */
export function useShiftActions(shift) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const confirmAction = useConfirmation();
  const showToast = useToast();

  async function performEnd() {
    const hasEnded = await dispatch(endShift());
    if (hasEnded) navigation.popTo('Shifts');
    showToast(t(hasEnded ? 'shifts.ended' : 'shifts.endFailed'));
    return hasEnded;
  }

  async function performDeletion() {
    navigation.popTo('Shifts');
    const isDeleted = await dispatch(deleteShift(shift));
    if (!isDeleted) showToast(t('shifts.deleteFailed'));
    return isDeleted;
  }

  function confirmEnd() {
    confirmAction({
      title: t('shifts.endTitle', { label: shift.label }),
      message: t('shifts.endMessage'),
      details: <UnfinishedWork />,
      confirmLabel: t('shifts.end'),
      onConfirm: performEnd,
    });
  }

  function confirmDelete() {
    confirmAction({
      title: t('shifts.deleteTitle', { label: shift.label }),
      message: t('shifts.deleteMessage'),
      confirmLabel: t('common.delete'),
      onConfirm: performDeletion,
    });
  }

  return {
    endAction: shift.status === 'active' && {
      icon: 'flag-checkered',
      title: t('shifts.end'),
      onPress: confirmEnd,
    },
    deleteAction: {
      icon: 'trash-can-outline',
      title: t('shifts.delete'),
      tone: 'urgent',
      onPress: confirmDelete,
    },
  };
}
