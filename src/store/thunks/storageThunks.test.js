import {
  createLoadedStore,
  createTestServices,
  seedActiveShift,
} from '../../../test/createTestStore.js';
import { selectActiveShift } from '../selectors/shiftSelectors.js';
import { selectLoadStatus } from '../selectors/storageSelectors.js';
import { flushStoredData, loadStoredData } from './storageThunks.js';

async function createServicesWithStoredShift() {
  const services = createTestServices();
  const store = await createLoadedStore(services);
  seedActiveShift(store);
  await store.dispatch(flushStoredData());
  return services;
}

test('a fresh install has no shift', async () => {
  const store = await createLoadedStore();
  expect(selectActiveShift(store.getState())).toBeNull();
});

test.each([
  ['a rejected read', () => Promise.reject(new Error('Row too big'))],
  ['corrupt JSON', async () => '{"shift":'],
])('nothing is written after %s', async (description, getItem) => {
  const services = await createServicesWithStoredShift();
  const setItem = jest.spyOn(services.storage, 'setItem');
  jest.spyOn(services.storage, 'getItem').mockImplementation(getItem);

  const store = await createLoadedStore(services);
  seedActiveShift(store);
  await store.dispatch(flushStoredData());

  expect(selectLoadStatus(store.getState())).toBe('failed');
  expect(setItem).not.toHaveBeenCalled();
});

test('loading again after a transient read failure restores the shift', async () => {
  const services = await createServicesWithStoredShift();
  jest.spyOn(services.storage, 'getItem').mockRejectedValueOnce(new Error('Database locked'));
  const store = await createLoadedStore(services);

  await store.dispatch(loadStoredData());

  expect(selectActiveShift(store.getState())).toMatchObject({ label: 'Jan 8 Night' });
});

test('a row that reads as absent after a failed read is not taken for a fresh install', async () => {
  const services = createTestServices();
  jest.spyOn(services.storage, 'getItem').mockRejectedValueOnce(new Error('Failed to read file'));
  const store = await createLoadedStore(services);

  await store.dispatch(loadStoredData());

  expect(selectLoadStatus(store.getState())).toBe('failed');
});
