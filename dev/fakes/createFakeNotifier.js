/**
 * Returns an in-memory notifier. `mode`, "granted" or "denied", is the answer to the permission
 * request. Its last three methods act as the phone and the user.
 */
export function createFakeNotifier({ mode = 'granted' } = {}) {
  const pendingNotifications = new Map();
  const deliveredIds = new Set();
  let isGranted = false;
  let tappedId = null;
  let tapListener = null;

  function emitTap() {
    if (!tappedId || !tapListener) return;
    tapListener(tappedId);
    tappedId = null;
  }

  return {
    hasPermission: async () => isGranted,
    openSettings: async () => {},
    listPendingNotifications: async () => [...pendingNotifications.values()],
    listDeliveredIds: async () => [...deliveredIds],
    cancelNotification: async (id) => pendingNotifications.delete(id),
    dismissNotification: async (id) => deliveredIds.delete(id),
    async requestPermission() {
      isGranted = mode === 'granted';
      return isGranted;
    },
    async scheduleNotification(notification) {
      pendingNotifications.set(notification.id, notification);
    },
    subscribeToTaps(onTap) {
      tapListener = onTap;
      emitTap();
      return () => {
        tapListener = null;
      };
    },

    setPermission(value) {
      isGranted = value;
    },
    deliverNotification(id) {
      if (!pendingNotifications.delete(id)) throw new Error(`id "${id}" is not pending`);
      deliveredIds.add(id);
    },
    tapNotification(id) {
      deliveredIds.delete(id);
      tappedId = id;
      emitTap();
    },
  };
}
