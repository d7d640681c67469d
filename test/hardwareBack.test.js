import { act, screen } from '@testing-library/react-native';
import pull from 'lodash/pull.js';
import { BackHandler } from 'react-native';

import { renderPatientDetail } from './renderApp.js';
import { advanceTime, fillField, openTab, pressButton } from './userActions.js';

const backListeners = [];

// As on Android, the newest listener runs first and can consume the event.
beforeAll(() => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((eventName, listener) => {
    backListeners.unshift(listener);
    return { remove: () => pull(backListeners, listener) };
  });
});

async function pressHardwareBack() {
  await act(async () => backListeners.some((listener) => listener()));
  await advanceTime(600);
}

async function openTaskSheet() {
  await renderPatientDetail();
  await openTab('Tasks');
  await pressButton('Add task');
}

test('back closes a sheet and stays on its screen', async () => {
  await openTaskSheet();
  await pressHardwareBack();
  expect(screen.getByRole('heading', { name: 'Bed 2 · R.M.' })).toBeOnTheScreen();
});

test('back asks before closing a changed sheet', async () => {
  await openTaskSheet();
  await fillField('Task', 'Bloods');
  await pressHardwareBack();
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('back closes only the top overlay', async () => {
  await openTaskSheet();
  await fillField('Task', 'Bloods');
  await pressButton('Close');
  await pressHardwareBack();
  expect(screen.getByLabelText('Task')).toHaveDisplayValue('Bloods');
});

test('back asks before leaving a changed form', async () => {
  await renderPatientDetail();
  await pressButton('Edit patient');
  await fillField('Allergies', 'Latex');
  await pressHardwareBack();
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
