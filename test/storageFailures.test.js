import { act, screen } from '@testing-library/react-native';
import times from 'lodash/times.js';

import { endShift } from '../src/store/thunks/pastShiftThunks.js';
import { buildNote } from './factories.js';
import { renderApp, renderPatientDetail, renderPatientList, restartApp } from './renderApp.js';
import { advanceTime, fillField, pressButton, sendQuickNote } from './userActions.js';

function failReads({ services }) {
  return jest.spyOn(services.storage, 'getItem').mockRejectedValue(new Error('Database locked'));
}

async function startWithUnreadableStorage() {
  const app = await renderApp({ activeShift: {} });
  const getItem = failReads(app);
  await restartApp(app);
  getItem.mockRestore();
}

test('Try again on the recovery screen opens the stored shift', async () => {
  await startWithUnreadableStorage();
  await pressButton('Try again');
  expect(screen.getByText('Jan 8 Night')).toBeOnTheScreen();
});

test('erasing from the recovery screen asks first, then returns to first run', async () => {
  await startWithUnreadableStorage();
  await pressButton('Erase and start over');
  await pressButton('Delete everything');
  expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});

test('a past shift that cannot be read says so', async () => {
  const app = await renderApp({ activeShift: {} });
  await act(() => app.store.dispatch(endShift()));
  failReads(await restartApp(app));
  await pressButton('Jan 8 Night');
  expect(screen.getByText('Can’t open this shift')).toBeOnTheScreen();
});

test('a failed write shows that entries are not saved, until a retry succeeds', async () => {
  const { services } = await renderPatientDetail();
  const setItem = jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('Disk full'));
  await sendQuickNote('Awake');
  expect(screen.getByText('Your latest entries aren’t saved yet.')).toBeOnTheScreen();

  setItem.mockRestore();
  await advanceTime(10_000);

  expect(screen.queryByText('Your latest entries aren’t saved yet.')).toBeNull();
});

test('a shift that cannot be deleted stays on home with a message', async () => {
  const { services } = await renderPatientList();
  jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('Disk full'));
  await pressButton('Shift options');
  await pressButton('Delete shift');
  await pressButton('Delete');
  expect(screen.getByText(/^Couldn’t delete the shift/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Open shift Jan 8 Night/ })).toBeOnTheScreen();
});

test('the screens stay covered while a deletion is being stored', async () => {
  const { services } = await renderPatientList();
  jest.spyOn(services.storage, 'setItem').mockReturnValue(new Promise(() => {}));
  await pressButton('Shift options');
  await pressButton('Delete shift');
  await pressButton('Delete');
  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
  expect(screen.queryByRole('button', { name: /^Open shift/ })).toBeNull();
});

test('a full shift refuses a note and keeps its text', async () => {
  const notes = times(126, () => buildNote({ text: 'x'.repeat(10_000) }));
  await renderPatientDetail({ activeShift: { notes } });
  await sendQuickNote('Awake');
  expect(screen.getByText(/End this shift/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Quick note')).toHaveDisplayValue('Awake');
});

test('a paste that could fill the shift is refused, and the typed text stays', async () => {
  await renderPatientDetail();
  await fillField('Quick note', 'Awake');
  await fillField('Quick note', 'x'.repeat(2_000_000));
  expect(screen.getByText(/too much text to paste/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Quick note')).toHaveDisplayValue('Awake');
});

test('a shift open for over 24 hours suggests ending it', async () => {
  await renderApp({ activeShift: {}, now: new Date('2027-01-09T19:01') });
  expect(screen.getByText('This shift has been open for over 24 hours.')).toBeOnTheScreen();
});
