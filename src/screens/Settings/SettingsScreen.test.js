import { act, screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';

import { createFakeAuthenticator } from '../../../dev/fakes/createFakeAuthenticator.js';
import { renderApp, restartApp } from '../../../test/renderApp.js';
import { advanceTime, pressButton, pressControl } from '../../../test/userActions.js';
import { DARK_COLORS } from '../../constants/colors.js';
import { selectPastShifts } from '../../store/selectors/shiftSelectors.js';
import { endShift } from '../../store/thunks/pastShiftThunks.js';

async function openSettings(services) {
  const app = await renderApp({ activeShift: {}, services });
  await pressButton('Settings');
  return app;
}

test("the temperature unit starts as the phone's", async () => {
  getLocales.mockReturnValueOnce([{ temperatureUnit: 'fahrenheit' }]);
  await renderApp();
  await pressButton('Get started');
  await pressButton('Settings');
  expect(screen.getByRole('radio', { name: '°F' })).toBeChecked();
});

test.each([
  ['°C', 'Below 35.0, or 39.0 or above'],
  ['°F', 'Below 95.0, or 102.2 or above'],
])('the temperature threshold in %s reads %j', async (unitLabel, expectedText) => {
  await openSettings();
  await pressControl('radio', unitLabel);
  await pressButton('Critical thresholds');
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('choosing Dark applies the dark theme', async () => {
  await openSettings();
  await pressButton('Appearance');
  await pressControl('radio', 'Dark');
  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: DARK_COLORS.onSurface,
  });
});

test('the privacy notice says that audio is sent', async () => {
  await openSettings();
  await pressButton('Privacy notice');
  expect(screen.getByText(/^Your audio goes to a speech-to-text service/)).toBeOnTheScreen();
});

test('after Delete all data, the app is a fresh install', async () => {
  const app = await openSettings();
  await pressButton('Delete all data');
  await pressButton('Delete everything');
  await restartApp(app);
  await pressButton('Get started');
  expect(screen.getByText('No shift yet')).toBeOnTheScreen();
});

test.each([
  ['accepting', true],
  ['rejecting', false],
  ['no passcode', false],
])('with a check that is "%s", App lock turns on: %s', async (mode, isExpectedOn) => {
  await openSettings({ authenticator: createFakeAuthenticator({ mode }) });
  await pressControl('switch', 'App lock');
  expect(screen.getByRole('switch', { name: 'App lock', checked: isExpectedOn })).toBeOnTheScreen();
});

describe('Keep past shifts', () => {
  async function selectOneDayRetention(time) {
    const { store } = await openSettings();
    await act(() => store.dispatch(endShift()));
    jest.setSystemTime(new Date(time));
    await pressButton('Keep past shifts');
    await pressControl('radio', '1 day');
    return () => selectPastShifts(store.getState()).length;
  }

  test('shortening it says how many shifts will be deleted, before deleting them', async () => {
    const countPastShifts = await selectOneDayRetention('2027-01-12T12:00');
    expect(screen.getByText('Delete 1 past shift now?')).toBeOnTheScreen();
    expect(countPastShifts()).toBe(1);
    await pressButton('Delete');
    expect(countPastShifts()).toBe(0);
  });

  test('a shift is deleted when it passes the limit', async () => {
    const countPastShifts = await selectOneDayRetention('2027-01-10T06:39');
    expect(countPastShifts()).toBe(1);
    await advanceTime(180_000);
    expect(countPastShifts()).toBe(0);
  });
});
