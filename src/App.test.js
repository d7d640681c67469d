import { screen } from '@testing-library/react-native';

import { renderApp, renderPatientDetail, restartApp } from '../test/renderApp.js';
import { pressButton, sendQuickNote } from '../test/userActions.js';

test('a saved note is there after a restart', async () => {
  const app = await renderPatientDetail();
  await sendQuickNote('Slept well');

  const { getRecord } = await restartApp(app);

  expect(getRecord().notes).toMatchObject([{ text: 'Slept well' }]);
});

test('after a render error, Try again returns to the app', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  function FailingPicker() {
    throw new Error('Render failed');
  }
  await renderApp({ services: { DateTimePicker: FailingPicker } });
  await pressButton('Get started');
  await pressButton('Start shift');
  await pressButton(/^Start time: /);

  await pressButton('Try again');

  expect(screen.getByText('No shift yet')).toBeOnTheScreen();
  consoleError.mockRestore();
});
