import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { t } from '../i18n/index.js';
import { selectSettings } from '../store/selectors/settingsSelectors.js';
import { settingsChanged } from '../store/slices/settingsSlice.js';
import { useAppStateChange } from './useAppStateChange.js';
import { useServices } from './useServices.js';

/**
 * `isActive` needs both the setting and the phone's permission. `isBlocked` means that only the
 * permission is missing, so granting it in the phone's settings starts the reminders.
 */
export function useReminderSetting() {
  const dispatch = useDispatch();
  const { notifier } = useServices();
  const { areRemindersEnabled } = useSelector(selectSettings);
  const [isGranted, setIsGranted] = useState(null);

  const refreshPermission = useCallback(() => {
    if (areRemindersEnabled) notifier.hasPermission().then(setIsGranted, () => setIsGranted(false));
  }, [areRemindersEnabled, notifier]);

  useEffect(refreshPermission, [refreshPermission]);

  useAppStateChange((appState) => {
    if (appState === 'active') refreshPermission();
  });

  async function setRemindersEnabled(isEnabled) {
    if (isEnabled) {
      setIsGranted(await notifier.requestPermission(t('settings.reminders')).catch(() => false));
    }
    dispatch(settingsChanged({ areRemindersEnabled: isEnabled }));
  }

  return {
    isActive: areRemindersEnabled && isGranted === true,
    isBlocked: areRemindersEnabled && isGranted === false,
    setRemindersEnabled,
  };
}
