import { Fragment } from 'react';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { useDispatch, useSelector } from 'react-redux';

import { ListCard } from '../../components/Card.js';
import { joinParts } from '../../components/displayText.js';
import { EmptyTab } from '../../components/EmptyTab.js';
import { useContentStyle } from '../../components/Screen.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { groupTasks } from '../../domain/tasks/groupTasks.js';
import { useHeaderCollapse } from '../../hooks/useHeaderCollapse.js';
import { useOpenOverlay } from '../../hooks/useOverlay.js';
import { useIsPatientEditable } from '../../hooks/usePatientRecord.js';
import { t } from '../../i18n/index.js';
import { selectTasks } from '../../store/selectors/patientSelectors.js';
import { tasksReordered } from '../../store/slices/tasksSlice.js';
import { SortableTaskList } from './SortableTaskList.js';
import { ReadOnlyTaskRow, TaskRow } from './TaskRow.js';
import { TaskSheet } from './TaskSheet.js';
import { useTaskToggle } from './useTaskToggle.js';

export function TasksTab({ patientId }) {
  const dispatch = useDispatch();
  const openOverlay = useOpenOverlay();
  const toggleTask = useTaskToggle();
  const scrollViewRef = useAnimatedRef();
  const scrollProps = useHeaderCollapse();
  const contentStyle = useContentStyle();
  const isEditable = useIsPatientEditable(patientId);
  const groups = groupTasks(useSelector((state) => selectTasks(state, patientId)));
  const addAction = isEditable && {
    icon: 'plus',
    label: t('tasks.add'),
    onPress: () => openForm(),
  };

  function openForm(task) {
    openOverlay(<TaskSheet patientId={patientId} task={task} />);
  }

  function saveOrder(orderedTasks) {
    dispatch(tasksReordered({ patientId, orderedIds: orderedTasks.map(({ id }) => id) }));
  }

  function renderRow(task, dragHandle) {
    if (!isEditable) return <ReadOnlyTaskRow key={task.id} task={task} />;
    return (
      <TaskRow
        key={task.id}
        task={task}
        dragHandle={dragHandle}
        onToggle={() => toggleTask(task)}
        onEdit={() => openForm(task)}
      />
    );
  }

  if (groups.length === 0) {
    return (
      <EmptyTab
        icon="checkbox-marked-circle-outline"
        title={t(isEditable ? 'tasks.emptyTitle' : 'tasks.noneRecorded')}
        message={t('tasks.emptyMessage')}
        action={addAction}
        isEditable={isEditable}
      />
    );
  }
  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      contentContainerStyle={contentStyle}
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
    >
      {groups.map(({ name, tasks }, groupIndex) => (
        <Fragment key={name}>
          <SectionHeader
            title={joinParts(t(`tasks.groups.${name}`), tasks.length)}
            tone={name === 'urgent' ? 'urgent' : 'neutral'}
            action={groupIndex === 0 && addAction}
          />
          {isEditable && name !== 'completed' && tasks.length > 1 ? (
            <SortableTaskList
              tasks={tasks}
              scrollViewRef={scrollViewRef}
              renderRow={renderRow}
              onReorder={saveOrder}
            />
          ) : (
            <ListCard>{tasks.map((task) => renderRow(task))}</ListCard>
          )}
        </Fragment>
      ))}
    </Animated.ScrollView>
  );
}
