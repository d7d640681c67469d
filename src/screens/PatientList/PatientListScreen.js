import sumBy from 'lodash/sumBy.js';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';

import { Button, IconButton } from '../../components/Button.js';
import { DeletedRecordScreen } from '../../components/DeletedRecordScreen.js';
import { formatShiftCounts, joinParts } from '../../components/displayText.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ActionSheet } from '../../components/overlays/ActionSheet.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { useShiftActions } from '../../components/shifts/useShiftActions.js';
import { useOpenOverlay } from '../../hooks/useOverlay.js';
import { usePatientSummaries } from '../../hooks/usePatientSummaries.js';
import { t } from '../../i18n/index.js';
import {
  selectHasShiftOpenFailed,
  selectShift,
  selectShiftRecords,
} from '../../store/selectors/shiftSelectors.js';
import { openShift } from '../../store/thunks/pastShiftThunks.js';
import { PatientList } from './PatientList.js';

function ShiftMenuButton({ shift }) {
  const openOverlay = useOpenOverlay();
  const { endAction, deleteAction } = useShiftActions(shift);
  return (
    <IconButton
      icon="dots-vertical"
      label={t('shifts.menu')}
      onPress={() =>
        openOverlay(<ActionSheet title={shift.label} actions={[endAction, deleteAction]} />)
      }
    />
  );
}

function UnopenedShift({ shiftId }) {
  const dispatch = useDispatch();
  const hasFailed = useSelector((state) => selectHasShiftOpenFailed(state, shiftId));
  if (!hasFailed)
    return <ActivityIndicator aria-label={t('shifts.opening')} style={styles.indicator} />;
  return (
    <EmptyState
      icon="database-alert-outline"
      tone="warning"
      title={t('shifts.damagedTitle')}
      message={t('shifts.damagedMessage')}
    >
      <Button
        icon="refresh"
        label={t('common.tryAgain')}
        onPress={() => dispatch(openShift(shiftId))}
      />
    </EmptyState>
  );
}

export function PatientListScreen({ route }) {
  const { shiftId } = route.params;
  const dispatch = useDispatch();
  const shift = useSelector((state) => selectShift(state, shiftId));
  const isOpen = useSelector((state) => Boolean(selectShiftRecords(state, shiftId)));
  const summaries = usePatientSummaries(shiftId);

  useEffect(() => {
    dispatch(openShift(shiftId));
  }, [dispatch, shiftId]);

  if (!shift) return <DeletedRecordScreen />;
  const counts = { patientCount: summaries.length, urgentCount: sumBy(summaries, 'urgentCount') };
  const subtitle = joinParts(
    shift.status === 'ended' && t('shifts.readOnly'),
    isOpen && formatShiftCounts(counts),
  );
  return (
    <Screen>
      <ScreenHeader title={shift.label} subtitle={subtitle}>
        <ShiftMenuButton shift={shift} />
      </ScreenHeader>
      {isOpen ? (
        <PatientList shift={shift} summaries={summaries} />
      ) : (
        <UnopenedShift shiftId={shiftId} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  indicator: { flex: 1 },
});
