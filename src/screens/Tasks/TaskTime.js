import { joinParts, preventLineBreaks } from '../../components/displayText.js';
import { Text } from '../../components/Text.js';
import { formatDuration, formatEventTime } from '../../domain/time/formatTime.js';
import { truncateToMinute } from '../../domain/time/truncateToMinute.js';
import { useNow } from '../../hooks/useNow.js';
import { useRecordTime } from '../../hooks/useRecordTime.js';
import { t } from '../../i18n/index.js';

function formatRemainingTime(remainingMs) {
  if (remainingMs === 0) return t('tasks.dueNow');
  const duration = preventLineBreaks(formatDuration(Math.abs(remainingMs)));
  return t(remainingMs < 0 ? 'tasks.overdue' : 'tasks.dueIn', { duration });
}

/** When `task` was done or is due. */
export function TaskTime({ task }) {
  const now = useNow();
  const recordTime = useRecordTime(task.patientId);
  if (task.completedAt) {
    return (
      <Text variant="bodySmall" tone="neutral">
        {t('tasks.done', { time: formatEventTime(task.completedAt, now) })}
      </Text>
    );
  }
  if (!task.dueAt) return null;

  const remainingMs = truncateToMinute(task.dueAt) - truncateToMinute(recordTime);
  const isOverdue = remainingMs < 0;
  return (
    <Text
      variant="bodySmall"
      tone={isOverdue ? 'warning' : 'neutral'}
      weight={isOverdue ? 'semibold' : 'regular'}
    >
      {joinParts(
        t('tasks.due', { time: formatEventTime(task.dueAt, now) }),
        formatRemainingTime(remainingMs),
      )}
    </Text>
  );
}
