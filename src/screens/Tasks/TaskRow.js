import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/tokens.js';
import { isUrgentTask } from '../../domain/tasks/listOpenTasks.js';
import { t } from '../../i18n/index.js';
import { TaskTime } from './TaskTime.js';

function TaskIcon({ task, openIconName }) {
  if (task.completed) return <Icon name="check-circle" size={26} tone="success" />;
  return <Icon name={openIconName} size={26} tone={isUrgentTask(task) ? 'urgent' : 'neutral'} />;
}

function TaskLabels({ task }) {
  return (
    <>
      <Text
        weight="semibold"
        tone={task.completed ? 'neutral' : undefined}
        style={task.completed && styles.completedTitle}
      >
        {task.title}
      </Text>
      <TaskTime task={task} />
    </>
  );
}

export function TaskRow({ task, dragHandle, onToggle, onEdit }) {
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={task.title}
        aria-checked={task.completed}
        onPress={onToggle}
        style={styles.icon}
      >
        <TaskIcon task={task} openIconName="circle-outline" />
      </Touchable>
      <Touchable accessibilityHint={t('tasks.edit')} onPress={onEdit} style={styles.labels}>
        <TaskLabels task={task} />
      </Touchable>
      {dragHandle}
    </View>
  );
}

/** Shows a bullet for an open task, because an empty circle looks like a control. */
export function ReadOnlyTaskRow({ task }) {
  return (
    <View accessible style={styles.row}>
      <View style={styles.icon}>
        <TaskIcon task={task} openIconName="circle-medium" />
      </View>
      <View style={styles.labels}>
        <TaskLabels task={task} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: SPACING.xs },
  icon: { width: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  labels: { flex: 1, paddingVertical: SPACING.md, paddingRight: SPACING.sm },
  completedTitle: { textDecorationLine: 'line-through' },
});
