import { useDispatch } from 'react-redux';

import { joinParts, preventLineBreaks } from '../../components/displayText.js';
import { useConfirmation } from '../../components/overlays/ConfirmationDialog.js';
import { playHaptic } from '../../components/playHaptic.js';
import { isEarlyDose, isRecentlyGiven, recordDose } from '../../domain/medications/recordDose.js';
import { formatClockTime, formatEventTime } from '../../domain/time/formatTime.js';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard.js';
import { useToast } from '../../hooks/useToast.js';
import { t } from '../../i18n/index.js';
import { medicationSaved } from '../../store/slices/medicationsSlice.js';

function buildRepeatDialogProps(medication, now) {
  const { nextDueAt } = recordDose(medication, now);
  return {
    title: t('medications.repeat.title'),
    message: t(nextDueAt ? 'medications.repeat.messageWithNextDue' : 'medications.repeat.message', {
      name: medication.name,
      time: formatEventTime(medication.lastGivenAt, now),
      nextTime: nextDueAt && formatEventTime(nextDueAt, now),
    }),
    confirmLabel: t('medications.repeat.confirm'),
  };
}

function buildEarlyDialogProps(medication, now) {
  return {
    title: t('medications.early.title'),
    message: t('medications.early.message', {
      name: medication.name,
      time: formatEventTime(medication.nextDueAt, now),
      nextTime: formatEventTime(recordDose(medication, now).nextDueAt, now),
    }),
    confirmLabel: t('medications.repeat.confirm'),
  };
}

function getWarningDialogProps(medication, now) {
  if (isRecentlyGiven(medication, now)) return buildRepeatDialogProps(medication, now);
  return isEarlyDose(medication, now) ? buildEarlyDialogProps(medication, now) : null;
}

function formatGivenMessage({ name, nextDueAt }, previousDueAt, givenAt) {
  return joinParts(
    t('medications.given', { name, time: formatClockTime(givenAt) }),
    nextDueAt &&
      preventLineBreaks(t('medications.nextDue', { time: formatEventTime(nextDueAt, givenAt) })),
    !nextDueAt && previousDueAt && t('medications.nextDueCleared'),
  );
}

/** Returns `markGiven(medication)`. An early or repeated dose needs confirmation. */
export function useMarkGiven() {
  const dispatch = useDispatch();
  const showToast = useToast();
  const confirmAction = useConfirmation();
  const runGuarded = useDoubleTapGuard();

  async function markGiven(medication) {
    const givenAt = new Date();
    const dialogProps = getWarningDialogProps(medication, givenAt);
    if (dialogProps && !(await confirmAction(dialogProps))) return;
    const givenMedication = recordDose(medication, givenAt);
    dispatch(medicationSaved(givenMedication));
    playHaptic();
    showToast(formatGivenMessage(givenMedication, medication.nextDueAt, givenAt), {
      onUndo: () => dispatch(medicationSaved(medication)),
    });
  }

  return (medication) => runGuarded(() => markGiven(medication));
}
