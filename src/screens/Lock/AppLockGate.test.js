import { screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createFakeAuthenticator } from '../../../dev/fakes/createFakeAuthenticator.js';
import { FAKE_TRANSCRIPT } from '../../../dev/fakes/createFakeTranscriber.js';
import { changeAppState } from '../../../test/fakeAppState.js';
import { renderApp, renderPatientDetail } from '../../../test/renderApp.js';
import { fillField, pressButton } from '../../../test/userActions.js';

const activeShift = { settings: { isAppLockEnabled: true } };

async function simulateBackgroundPeriod({ services }, durationMs) {
  jest.spyOn(services.authenticator, 'authenticateUser').mockResolvedValueOnce(false);
  await changeAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  await changeAppState('active');
}

function setAppState(appState) {
  AppState.currentState = appState;
  return changeAppState(appState);
}

beforeEach(() => {
  AppState.currentState = 'active';
});

test('the app is locked at start, with its screens hidden', async () => {
  await renderApp({
    activeShift,
    services: { authenticator: createFakeAuthenticator({ mode: 'rejecting' }) },
  });
  expect(screen.getByText('Wardbrief is locked')).toBeOnTheScreen();
  expect(screen.queryByText('Jan 8 Night')).toBeNull();
});

test('a phone with no passcode is never locked out', async () => {
  await renderApp({
    activeShift,
    services: { authenticator: createFakeAuthenticator({ mode: 'no passcode' }) },
  });
  expect(screen.getByText('Jan 8 Night')).toBeOnTheScreen();
});

test.each([
  [59_000, 'Bed 2 · R.M.'],
  [60_000, 'Wardbrief is locked'],
  [-3_600_000, 'Wardbrief is locked'],
])('after %i ms in the background the app shows %j', async (durationMs, expectedHeading) => {
  await simulateBackgroundPeriod(await renderPatientDetail({ activeShift }), durationMs);
  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

describe('the prompt', () => {
  async function renderLockedApp() {
    const authenticator = createFakeAuthenticator({ mode: 'rejecting' });
    const authenticateUser = jest.spyOn(authenticator, 'authenticateUser');
    await renderApp({ activeShift, services: { authenticator } });
    return authenticateUser;
  }

  test('waits until the app is active', async () => {
    AppState.currentState = 'background';
    const authenticateUser = await renderLockedApp();
    expect(authenticateUser).not.toHaveBeenCalled();
    await setAppState('active');
    expect(authenticateUser).toHaveBeenCalledTimes(1);
  });

  test('is not reopened by its own AppState changes', async () => {
    const authenticateUser = await renderLockedApp();
    await setAppState('inactive');
    await setAppState('active');
    expect(authenticateUser).toHaveBeenCalledTimes(1);
  });

  test('starts the lock timeout when it succeeds in the background', async () => {
    const authenticateUser = await renderLockedApp();
    authenticateUser.mockImplementationOnce(async () => {
      AppState.currentState = 'background';
      return true;
    });
    await pressButton('Unlock');
    jest.setSystemTime(Date.now() + 60_000);
    await setAppState('active');
    expect(screen.getByText('Wardbrief is locked')).toBeOnTheScreen();
  });
});

test('locking keeps a half-filled form', async () => {
  const app = await renderPatientDetail({ activeShift });
  await pressButton('Edit patient');
  await fillField('Allergies', 'Latex');
  await simulateBackgroundPeriod(app, 60_000);
  await pressButton('Unlock');
  expect(screen.getByLabelText('Allergies')).toHaveDisplayValue('Latex');
});

test('locking keeps a recording', async () => {
  const app = await renderPatientDetail({ activeShift });
  await pressButton('Dictate a note');
  await simulateBackgroundPeriod(app, 60_000);
  await pressButton('Unlock');
  expect(screen.getByLabelText('Transcript')).toHaveDisplayValue(FAKE_TRANSCRIPT);
});

test('the app is hidden from the app switcher without app lock too', async () => {
  const { services } = await renderApp();
  expect(services.hideFromAppSwitcher).toHaveBeenCalledTimes(1);
});
