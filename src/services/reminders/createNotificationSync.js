import difference from 'lodash/difference.js';

import { createSerialQueue } from '../../utils/createSerialQueue.js';

// iOS keeps at most this many pending notifications for an app.
const MAX_PENDING_COUNT = 64;

function listIds(notifications) {
  return notifications.map(({ id }) => id);
}

function includesNotification(notifications, { id, title }) {
  return notifications.some((other) => other.id === id && other.title === title);
}

async function applySchedule(notifier, notifications) {
  const pendingNotifications = await notifier.listPendingNotifications();
  const deliveredIds = await notifier.listDeliveredIds();
  const futureNotifications = notifications.filter(({ date }) => date > Date.now());
  const overflowNotifications = futureNotifications.slice(MAX_PENDING_COUNT);
  const retainedIds = listIds(difference(notifications, overflowNotifications));
  const stalePendingIds = difference(listIds(pendingNotifications), retainedIds);
  const staleDeliveredIds = difference(deliveredIds, retainedIds);
  const missingNotifications = futureNotifications
    .slice(0, MAX_PENDING_COUNT)
    .filter((notification) => !includesNotification(pendingNotifications, notification));

  const removals = await Promise.allSettled([
    ...stalePendingIds.map((id) => notifier.cancelNotification(id)),
    ...staleDeliveredIds.map((id) => notifier.dismissNotification(id)),
  ]);
  const additions = await Promise.allSettled(
    missingNotifications.map((notification) => notifier.scheduleNotification(notification)),
  );
  const failure = [...removals, ...additions].find(({ status }) => status === 'rejected');
  if (failure) throw failure.reason;
}

/**
 * Returns `syncNotifications(notifications)`, which makes the phone's notifications match the
 * `{ id, title, date }` list, sorted by date. Calls run one at a time. A listed notification with a
 * past date is left as it is, because Android's inexact alarm may have yet to deliver it.
 */
export function createNotificationSync(notifier) {
  const enqueueTask = createSerialQueue();
  return (notifications) =>
    enqueueTask(async () => {
      const isGranted = await notifier.hasPermission();
      await applySchedule(notifier, isGranted ? notifications : []);
    });
}
