import { useDispatch } from 'react-redux';

import { playHaptic } from '../../components/playHaptic.js';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard.js';
import { useToast } from '../../hooks/useToast.js';
import { t } from '../../i18n/index.js';
import { toggleTaskCompletion, updateTask } from '../../store/thunks/taskThunks.js';

/** Returns `toggleTask(task)`, which completes or reopens `task` and offers Undo. */
export function useTaskToggle() {
  const dispatch = useDispatch();
  const showToast = useToast();
  const runGuarded = useDoubleTapGuard();

  function toggleTask(task) {
    const { title, completed, completedAt } = task;
    dispatch(toggleTaskCompletion(task));
    playHaptic();
    showToast(t(completed ? 'tasks.reopened' : 'tasks.completed', { title }), {
      onUndo: () => dispatch(updateTask(task, { completed, completedAt })),
    });
  }

  return (task) => runGuarded(() => toggleTask(task));
}
