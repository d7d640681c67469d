import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { createFakeAuthenticator } from '../dev/fakes/createFakeAuthenticator.js';
import { createFakeNotifier } from '../dev/fakes/createFakeNotifier.js';
import { createApp } from '../src/App.js';
import { DateTimeWheel } from '../src/services/DateTimeWheel.js';
import { createNotificationSync } from '../src/services/reminders/createNotificationSync.js';
import { selectPatientRecord, selectReports } from '../src/store/selectors/patientSelectors.js';
import { flushStoredData } from '../src/store/thunks/storageThunks.js';
import { createLoadedStore, createTestServices, seedActiveShift } from './createTestStore.js';
import { buildPatient } from './factories.js';
import { installFakeAppState } from './fakeAppState.js';
import { advanceTime, pressButton } from './userActions.js';

const DEFAULT_NOW = new Date('2027-01-09T06:40');
const FRAME_INTERVAL_MS = 50;

function installFakeClock(now) {
  jest.useFakeTimers({ now, doNotFake: ['nextTick', 'queueMicrotask'] });
  // The preset's frames take 0 ms, so on a fake clock an animation would never end.
  globalThis.requestAnimationFrame = (callback) =>
    setTimeout(() => callback(performance.now()), FRAME_INTERVAL_MS);
}

/**
 * Renders the whole app over fakes, on a fake clock. With `activeShift` (see `seedActiveShift`) it
 * opens on home; without it, the app is a fresh install.
 */
export async function renderApp({ now = DEFAULT_NOW, activeShift, services: overrides } = {}) {
  installFakeClock(now);
  installFakeAppState();
  // The preset's ScrollView has no native tag, and Reanimated's useScrollOffset warns without one.
  jest.spyOn(ScrollView.prototype, 'getScrollableNode').mockReturnValue(1);
  jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
  const notifier = overrides?.notifier ?? createFakeNotifier();
  const services = createTestServices({
    screenReader: { announceMessage: jest.fn(), focusView: jest.fn() },
    authenticator: createFakeAuthenticator(),
    notifier,
    syncNotifications: createNotificationSync(notifier),
    hideFromAppSwitcher: jest.fn(),
    keepScreenAwake: () => jest.fn(),
    setNativeColorScheme: jest.fn(),
    shareText: jest.fn(),
    DateTimePicker: DateTimeWheel,
    ...overrides,
  });
  const store = await createLoadedStore(services);
  if (activeShift) seedActiveShift(store, activeShift);

  const App = createApp(services, store);
  render(<App />);
  await advanceTime(0);

  function getRecord(patientId = buildPatient().id) {
    const state = store.getState();
    return { ...selectPatientRecord(state, patientId), reports: selectReports(state, patientId) };
  }

  return { store, services, getRecord };
}

export async function renderPatientList(options) {
  const app = await renderApp({ activeShift: {}, ...options });
  await pressButton(/^Open shift/);
  return app;
}

/** Opens the default patient, "Bed 2 · R.M.". */
export async function renderPatientDetail(options) {
  const app = await renderPatientList(options);
  await pressButton(/^Bed 2 · R\.M\./);
  return app;
}

/** Closes the app and opens it again over the same services. */
export async function restartApp({ store, services }) {
  await act(() => store.dispatch(flushStoredData()));
  screen.unmount();
  return renderApp({ now: new Date(), services });
}
