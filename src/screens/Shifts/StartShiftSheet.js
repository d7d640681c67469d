import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';

import { Button } from '../../components/Button.js';
import { createTextRules } from '../../components/fields/fieldRules.js';
import { FormTextField } from '../../components/fields/TextField.js';
import { TimeField } from '../../components/fields/TimeField.js';
import { Sheet } from '../../components/overlays/Sheet.js';
import { playHaptic } from '../../components/playHaptic.js';
import { buildDefaultShiftLabel } from '../../domain/shifts/shiftLabel.js';
import { useNow } from '../../hooks/useNow.js';
import { useCurrentOverlay } from '../../hooks/useOverlay.js';
import { t } from '../../i18n/index.js';
import { startShift } from '../../store/thunks/shiftThunks.js';
import { CarryOverList } from './CarryOverList.js';
import { useLastShiftRecords } from './useLastShiftRecords.js';

const LABEL_RULES = createTextRules({ maxLength: 40 });

export function StartShiftSheet() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { closeOverlay } = useCurrentOverlay();
  const form = useForm({ defaultValues: { label: '', startedAt: useNow().toISOString() } });
  const startedAt = useWatch({ control: form.control, name: 'startedAt' });
  const lastRecords = useLastShiftRecords();
  const [selectedIds, setSelectedIds] = useState([]);

  function submitShift(values) {
    const carriedRecords = lastRecords.filter(({ patient }) => selectedIds.includes(patient.id));
    const shift = dispatch(startShift({ ...values, carriedRecords }));
    playHaptic();
    closeOverlay();
    navigation.navigate('PatientList', { shiftId: shift.id });
  }

  return (
    <Sheet
      title={t('shifts.start')}
      hasUnsavedChanges={form.formState.isDirty}
      footer={
        <Button
          label={t('shifts.startWith', { count: selectedIds.length })}
          onPress={form.handleSubmit(submitShift)}
        />
      }
    >
      <FormProvider {...form}>
        <FormTextField
          name="label"
          rules={LABEL_RULES}
          label={t('shifts.label')}
          placeholder={buildDefaultShiftLabel(startedAt)}
        />
        <TimeField name="startedAt" label={t('shifts.startTime')} direction="nearest" />
      </FormProvider>
      {lastRecords.length > 0 && (
        <CarryOverList records={lastRecords} selectedIds={selectedIds} onChange={setSelectedIds} />
      )}
    </Sheet>
  );
}
