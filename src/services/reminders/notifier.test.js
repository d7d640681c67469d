import * as Notifications from 'expo-notifications';

import { notifier } from './notifier.js';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-notifications', () => {
  let lastResponse = { notification: { request: { identifier: 'launch-id' } } };
  return {
    AndroidImportance: { NONE: 2, HIGH: 6 },
    setNotificationHandler: jest.fn(),
    getPermissionsAsync: jest.fn(),
    getNotificationChannelAsync: jest.fn(),
    addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse() {
      lastResponse = null;
    },
  };
});

test.each([
  ['granted', 'HIGH', true],
  ['granted', 'NONE', false],
  ['denied', 'HIGH', false],
])('status %s with channel importance %s is permission: %s', async (status, level, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status, granted: true });
  Notifications.getNotificationChannelAsync.mockResolvedValue({
    importance: Notifications.AndroidImportance[level],
  });
  expect(await notifier.hasPermission()).toBe(expected);
});

test('the tap that launched the app is reported once', () => {
  const onTap = jest.fn();
  const unsubscribe = notifier.subscribeToTaps(onTap);
  unsubscribe();
  notifier.subscribeToTaps(onTap);
  expect(onTap.mock.calls).toEqual([['launch-id']]);
});
