import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp.js';
import { fillField, pickClockTime, pickDate, pressButton } from '../../../test/userActions.js';

async function openStartShiftSheet(now) {
  await renderApp({ now });
  await pressButton('Get started');
  await pressButton('Start shift');
}

test('a typed label names the shift', async () => {
  await openStartShiftSheet();
  await fillField('Label (optional)', ' 5 West ');
  await pressButton('Start shift');
  expect(screen.getByRole('heading', { name: '5 West' })).toBeOnTheScreen();
});

test('23:50 picked at 00:10 is yesterday', async () => {
  await openStartShiftSheet(new Date('2027-01-09T00:10'));
  await pickClockTime('Start time', '23:50');
  expect(screen.getByText('Yesterday 23:50')).toBeOnTheScreen();
});

test('a quick choice sets the time', async () => {
  await openStartShiftSheet(new Date('2027-01-09T00:10'));
  await pressButton('Set Start time to 15 min ago');
  expect(screen.getByText('Yesterday 23:55')).toBeOnTheScreen();
});

test('a picked day is kept when the clock time changes', async () => {
  await openStartShiftSheet();
  await pressButton('Choose the day for Start time');
  await pickDate('Start time', new Date('2027-01-08T00:00'));
  await pickClockTime('Start time', '06:00');
  expect(screen.getByText('Yesterday 06:00')).toBeOnTheScreen();
});

test('closing the sheet with a typed label asks first', async () => {
  await openStartShiftSheet();
  await fillField('Label (optional)', '5 West');
  await pressButton('Close');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Label (optional)')).toHaveDisplayValue('5 West');
});
