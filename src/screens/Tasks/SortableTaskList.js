import { StyleSheet, View } from 'react-native';
import { Divider, useTheme } from 'react-native-paper';
import Sortable from 'react-native-sortables';

import { ListCard } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { playHaptic } from '../../components/playHaptic.js';
import { MIN_TOUCH_SIZE, MOTION_DURATION_MS, SPACING } from '../../constants/tokens.js';
import { useServices } from '../../hooks/useServices.js';
import { t } from '../../i18n/index.js';

const INDEX_OFFSETS_BY_ACTION = { moveUp: -1, moveDown: 1 };

function DragHandle({ tasks, index, onReorder }) {
  const { screenReader } = useServices();
  const task = tasks[index];
  const actions = Object.entries(INDEX_OFFSETS_BY_ACTION)
    .filter(([, indexOffset]) => tasks[index + indexOffset])
    .map(([name]) => ({ name, label: t(`tasks.${name}`) }));

  function moveTask({ nativeEvent: { actionName } }) {
    const targetIndex = index + INDEX_OFFSETS_BY_ACTION[actionName];
    const orderedTasks = tasks.filter(({ id }) => id !== task.id);
    orderedTasks.splice(targetIndex, 0, task);
    onReorder(orderedTasks);
    screenReader.announceMessage(
      t('tasks.moved', { position: targetIndex + 1, total: tasks.length }),
    );
  }

  return (
    <Sortable.Handle>
      <View
        accessible
        role="button"
        aria-label={t('tasks.reorder', { title: task.title })}
        accessibilityHint={t('tasks.reorderHint')}
        accessibilityActions={actions}
        onAccessibilityAction={moveTask}
        style={styles.handle}
      >
        <Icon name="drag-horizontal-variant" />
      </View>
    </Sortable.Handle>
  );
}

/**
 * A card of rows from `renderRow(task, dragHandle)`. `onReorder` receives `tasks` in the new order.
 * `scrollViewRef` is the animated ref of the view that scrolls when a drag nears its edge.
 */
export function SortableTaskList({ tasks, scrollViewRef, renderRow, onReorder }) {
  const { colors } = useTheme();

  function renderItem({ item: task, index }) {
    return (
      <View style={{ backgroundColor: colors.surface }}>
        {index > 0 && <Divider bold style={styles.divider} />}
        {renderRow(task, <DragHandle tasks={tasks} index={index} onReorder={onReorder} />)}
      </View>
    );
  }

  return (
    <ListCard>
      <Sortable.Grid
        data={tasks}
        renderItem={renderItem}
        scrollableRef={scrollViewRef}
        customHandle
        dragActivationDelay={0}
        enableActiveItemSnap={false}
        overDrag="vertical"
        activeItemScale={1.02}
        activationAnimationDuration={MOTION_DURATION_MS}
        dropAnimationDuration={MOTION_DURATION_MS}
        itemEntering={null}
        itemExiting={null}
        itemsLayoutTransitionMode="reorder"
        onDragStart={playHaptic}
        onDragEnd={({ data }) => onReorder(data)}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  handle: { flexGrow: 1, width: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  // Absolute, so that a row's height does not depend on its index.
  divider: { position: 'absolute', top: 0, left: SPACING.lg, right: SPACING.lg },
});
