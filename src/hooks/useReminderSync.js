import { useCallback, useEffect } from 'react';
import { useSelector } from 'react-redux';

import { listReminders } from '../domain/due/listReminders.js';
import { formatClockTime } from '../domain/time/formatTime.js';
import { t } from '../i18n/index.js';
import { selectDueItems } from '../store/selectors/dueSelectors.js';
import { selectSettings } from '../store/selectors/settingsSelectors.js';
import { useAppStateChange } from './useAppStateChange.js';
import { useServices } from './useServices.js';
import { useToast } from './useToast.js';

function buildNotification({ dueAt, kind, count }) {
  const title = t(`due.notifications.${kind}`, { count, time: formatClockTime(dueAt) });
  return { id: dueAt, title, date: new Date(dueAt) };
}

/** Keeps the phone's notifications equal to the store's due items. Nothing else schedules any. */
export function useReminderSync() {
  const { syncNotifications } = useServices();
  const showToast = useToast();
  const dueItems = useSelector(selectDueItems);
  const { areRemindersEnabled } = useSelector(selectSettings);

  const syncReminders = useCallback(() => {
    const reminders = areRemindersEnabled ? listReminders(dueItems) : [];
    syncNotifications(reminders.map(buildNotification)).catch(() => showToast(t('due.syncFailed')));
  }, [areRemindersEnabled, dueItems, showToast, syncNotifications]);

  useEffect(syncReminders, [syncReminders]);

  // The permission, the time zone and the pending count can all change in the background.
  useAppStateChange((appState) => {
    if (appState === 'active') syncReminders();
  });
}
