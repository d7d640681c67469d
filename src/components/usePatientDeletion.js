import { useDispatch } from 'react-redux';

import { useToast } from '../hooks/useToast.js';
import { t } from '../i18n/index.js';
import { deletePatient } from '../store/thunks/patientThunks.js';
import { formatPatientTitle } from './displayText.js';
import { useConfirmation } from './overlays/ConfirmationDialog.js';

/** Returns a function that asks, deletes the patient, and resolves to whether it did. */
export function usePatientDeletion(patient) {
  const dispatch = useDispatch();
  const confirmAction = useConfirmation();
  const showToast = useToast();

  async function performDeletion() {
    const isDeleted = await dispatch(deletePatient(patient));
    showToast(t(isDeleted ? 'patients.deleted' : 'patients.deleteFailed'));
    return isDeleted;
  }

  return () =>
    confirmAction({
      title: t('patients.deleteTitle', { patient: formatPatientTitle(patient) }),
      message: t('patients.deleteMessage'),
      confirmLabel: t('common.delete'),
      onConfirm: performDeletion,
    });
}
