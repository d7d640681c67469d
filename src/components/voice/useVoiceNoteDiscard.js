import { useDispatch } from 'react-redux';

import { t } from '../../i18n/index.js';
import { noteDeleted } from '../../store/slices/notesSlice.js';
import { useConfirmation } from '../overlays/ConfirmationDialog.js';

/** Returns a function that asks, deletes the note with its audio, and resolves to whether it did. */
export function useVoiceNoteDiscard(note) {
  const dispatch = useDispatch();
  const confirmAction = useConfirmation();
  return async () => {
    const isConfirmed = await confirmAction({
      title: t('voice.discardTitle'),
      message: t('voice.discardMessage'),
      confirmLabel: t('common.discard'),
    });
    if (isConfirmed) dispatch(noteDeleted(note));
    return isConfirmed;
  };
}
