import { FormProvider, useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';

import { Button } from '../../components/Button.js';
import { ButtonRow } from '../../components/ButtonRow.js';
import { formatPatientTitle } from '../../components/displayText.js';
import { createTextRules } from '../../components/fields/fieldRules.js';
import { FormSegmentedControl } from '../../components/fields/SegmentedControl.js';
import { FormTextField } from '../../components/fields/TextField.js';
import { TimeField } from '../../components/fields/TimeField.js';
import { Sheet } from '../../components/overlays/Sheet.js';
import { playHaptic } from '../../components/playHaptic.js';
import { useCapacityCheck } from '../../hooks/useCapacityCheck.js';
import { useCurrentOverlay } from '../../hooks/useOverlay.js';
import { usePatient } from '../../hooks/usePatientRecord.js';
import { useToast } from '../../hooks/useToast.js';
import { t } from '../../i18n/index.js';
import { taskDeleted, taskSaved } from '../../store/slices/tasksSlice.js';
import { addTask, updateTask } from '../../store/thunks/taskThunks.js';

const TITLE_RULES = createTextRules({
  maxLength: 200,
  requiredMessage: t('tasks.form.titleRequired'),
});
const PRIORITY_OPTIONS = [
  { value: 'pending', label: t('tasks.groups.pending') },
  { value: 'urgent', label: t('tasks.groups.urgent'), tone: 'urgent' },
];

function buildFormValues({ title = '', priority = 'pending', dueAt = null } = {}) {
  return { title, priority, dueAt };
}

/** Edits `task`, or adds a task when it is undefined. */
export function TaskSheet({ patientId, task }) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const { closeOverlay } = useCurrentOverlay();
  const checkCapacity = useCapacityCheck();
  const patient = usePatient(patientId);
  const form = useForm({ defaultValues: buildFormValues(task) });

  function saveTask(values) {
    if (!checkCapacity()) return;
    const details = { ...values, title: values.title.trim() };
    dispatch(task ? updateTask(task, details) : addTask(patientId, details));
    playHaptic();
    closeOverlay();
  }

  function deleteTask() {
    dispatch(taskDeleted(task));
    closeOverlay();
    showToast(t('tasks.deleted', { title: task.title }), {
      onUndo: () => dispatch(taskSaved(task)),
    });
  }

  return (
    <Sheet
      title={t(task ? 'tasks.edit' : 'tasks.add')}
      subtitle={formatPatientTitle(patient)}
      hasUnsavedChanges={form.formState.isDirty}
      footer={
        <ButtonRow>
          {task && (
            <Button
              variant="outlined"
              isDestructive
              label={t('tasks.delete')}
              onPress={deleteTask}
            />
          )}
          <Button label={t('common.save')} onPress={form.handleSubmit(saveTask)} />
        </ButtonRow>
      }
    >
      <FormProvider {...form}>
        <FormTextField
          name="title"
          rules={TITLE_RULES}
          label={t('tasks.form.title')}
          isRequired
          wrapsText
          autoFocus={!task}
        />
        <FormSegmentedControl
          name="priority"
          label={t('tasks.form.priority')}
          options={PRIORITY_OPTIONS}
        />
        <TimeField name="dueAt" label={t('tasks.form.dueAt')} direction="future" isOptional />
      </FormProvider>
    </Sheet>
  );
}
