import { screen } from '@testing-library/react-native';

import { renderPatientDetail } from '../renderApp.js';
import { fillField, openTab, pressButton, pressControl } from '../userActions.js';

test('acceptance 8: checking an urgent task moves it to Completed and lowers the urgent count', async () => {
  await renderPatientDetail();
  await openTab('Tasks');
  await pressButton('Add task');
  await fillField('Task', 'Repeat lactate');
  await pressControl('radio', 'Urgent');
  await pressButton('Save');
  expect(screen.getByRole('button', { name: /^1 urgent/ })).toBeOnTheScreen();

  await pressControl('checkbox', 'Repeat lactate');

  expect(screen.getByRole('heading', { name: 'Completed · 1' })).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Repeat lactate' })).toBeChecked();
  expect(screen.queryByRole('button', { name: /^\d+ urgent/ })).toBeNull();
});
