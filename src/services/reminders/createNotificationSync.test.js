import { addMinutes } from 'date-fns/addMinutes';
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';

import { createFakeNotifier } from '../../../dev/fakes/createFakeNotifier.js';
import { createNotificationSync } from './createNotificationSync.js';

const NOW = new Date('2027-01-09T06:40');

let notifier;
let syncNotifications;

function syncOffsets(minuteOffsets, title = 'Due') {
  return syncNotifications(
    minuteOffsets.map((offset) => ({ id: String(offset), title, date: addMinutes(NOW, offset) })),
  );
}

async function listPendingOffsets() {
  return sortBy((await notifier.listPendingNotifications()).map(({ id }) => Number(id)));
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  notifier = createFakeNotifier();
  notifier.setPermission(true);
  syncNotifications = createNotificationSync(notifier);
});

afterEach(() => jest.useRealTimers());

test('a past notification is not scheduled', async () => {
  await syncOffsets([-5, 0, 5]);
  expect(await listPendingOffsets()).toEqual([5]);
});

test('a late notification stays pending', async () => {
  await syncOffsets([5]);
  jest.setSystemTime(addMinutes(NOW, 10));
  await syncOffsets([5, 20]);
  expect(await listPendingOffsets()).toEqual([5, 20]);
});

test('only the soonest 64 are pending', async () => {
  await syncOffsets(range(10, 100));
  await syncOffsets(range(1, 100));
  expect(await listPendingOffsets()).toEqual(range(1, 65));
});

test('a changed title replaces the pending one', async () => {
  await syncOffsets([5]);
  await syncOffsets([5], 'Changed');
  expect(await notifier.listPendingNotifications()).toMatchObject([{ title: 'Changed' }]);
});

test('the last of two overlapping updates is applied', async () => {
  await Promise.all([syncOffsets([5]), syncOffsets([10])]);
  expect(await listPendingOffsets()).toEqual([10]);
});

test('one rejected notification does not block the others', async () => {
  jest.spyOn(notifier, 'scheduleNotification').mockRejectedValueOnce(new Error('Rejected'));
  await expect(syncOffsets([5, 10])).rejects.toThrow('Rejected');
  expect(await listPendingOffsets()).toEqual([10]);
});
