import { screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';

import { renderApp, restartApp } from '../../../test/renderApp.js';
import { pressButton, pressControl } from '../../../test/userActions.js';
import { DARK_COLORS } from '../../constants/colors.js';

async function openSettings() {
  const app = await renderApp({ activeShift: {} });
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
