import { useDispatch } from 'react-redux';

import { t } from '../i18n/index.js';
import { deleteVitalEntry } from '../store/thunks/vitalsThunks.js';
import { useToast } from './useToast.js';

/** Returns a function that deletes `entry` and offers Undo. */
export function useVitalEntryDeletion(entry) {
  const dispatch = useDispatch();
  const showToast = useToast();
  return () => {
    const undoAction = dispatch(deleteVitalEntry(entry));
    showToast(t('notes.vitalsDeleted'), { onUndo: () => dispatch(undoAction) });
  };
}
