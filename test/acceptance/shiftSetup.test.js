import { screen } from '@testing-library/react-native';

import { selectActiveShift } from '../../src/store/selectors/shiftSelectors.js';
import { renderApp, renderPatientList } from '../renderApp.js';
import { fillField, pressButton } from '../userActions.js';

test('acceptance 1: a fresh install shows "No shift yet", and Start shift creates an active shift', async () => {
  const { store } = await renderApp();
  await pressButton('Get started');
  expect(screen.getByText('No shift yet')).toBeOnTheScreen();

  await pressButton('Start shift');
  await pressButton('Start shift');

  expect(selectActiveShift(store.getState())).toMatchObject({
    label: 'Jan 9 Day',
    status: 'active',
  });
});

test('acceptance 2: an empty bed shows an inline error, and a filled bed saves the patient', async () => {
  await renderPatientList({ activeShift: { patients: [] } });
  await pressButton('Add patient');
  await fillField('Initials or alias', 'R.M.');
  await pressButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a bed or room');

  await fillField('Bed', '4A');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: /^Bed 4A · R\.M\./ })).toBeOnTheScreen();
});
