import { screen } from '@testing-library/react-native';

import { buildNote } from '../test/factories.js';
import { renderPatientDetail, restartApp } from '../test/renderApp.js';
import { pressButton, sendQuickNote } from '../test/userActions.js';

test('a saved note is there after a restart', async () => {
  const app = await renderPatientDetail();
  await sendQuickNote('Slept well');

  const { getRecord } = await restartApp(app);

  expect(getRecord().notes).toMatchObject([{ text: 'Slept well' }]);
});

test('after a render error, Try again returns to the app', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await renderPatientDetail({ activeShift: { notes: [buildNote({ createdAt: 'not a date' })] } });

  await pressButton('Try again');

  expect(screen.getByRole('heading', { name: 'Shifts' })).toBeOnTheScreen();
  consoleError.mockRestore();
});
