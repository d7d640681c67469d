import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

const CHANNEL_ID = 'reminders';

// Without a handler, a notification that arrives in the foreground is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function isChannelBlocked() {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function hasPermission() {
  // On Android 13 and later, only `status` reflects areNotificationsEnabled(); `granted` does not.
  const { status } = await Notifications.getPermissionsAsync();
  return status === 'granted' && !(await isChannelBlocked());
}

/** The phone's local notifications. It never requests a push token. */
export const notifier = {
  hasPermission,
  openSettings: () => Linking.openSettings(),
  cancelNotification: Notifications.cancelScheduledNotificationAsync,
  dismissNotification: Notifications.dismissNotificationAsync,

  /** Android's settings list the notifications under `channelName`. */
  async requestPermission(channelName) {
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: channelName,
        importance: Notifications.AndroidImportance.HIGH,
        enableVibrate: true,
      });
    }
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    return hasPermission();
  },

  async listPendingNotifications() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier, content }) => ({ id: identifier, title: content.title }));
  },

  async listDeliveredIds() {
    const notifications = await Notifications.getPresentedNotificationsAsync();
    return notifications.map(({ request }) => request.identifier);
  },

  /** Replaces a pending notification with the same `id`. iOS rejects a past `date`. */
  scheduleNotification({ id, title, date }) {
    return Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: CHANNEL_ID,
      },
    });
  },

  /** Calls `onTap(id)` once for each tap, including the one that launched the app. */
  subscribeToTaps(onTap) {
    function consumeLastResponse() {
      const response = Notifications.getLastNotificationResponse();
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      onTap(response.notification.request.identifier);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(consumeLastResponse);
    consumeLastResponse();
    return () => subscription.remove();
  },
};
