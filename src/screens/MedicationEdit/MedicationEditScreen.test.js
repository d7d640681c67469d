import { screen } from '@testing-library/react-native';

import { buildMedication } from '../../../test/factories.js';
import { renderPatientDetail } from '../../../test/renderApp.js';
import {
  fillField,
  openTab,
  pickClockTime,
  pressButton,
  pressControl,
} from '../../../test/userActions.js';

const lisinopril = buildMedication({ nextDueAt: new Date('2027-01-09T06:00').toISOString() });

async function openForm(buttonName = /^Lisinopril/) {
  const app = await renderPatientDetail({ activeShift: { medications: [lisinopril] } });
  await openTab('Meds');
  await pressButton(buttonName);
  return app;
}

test('a new medication stores its typed and chosen values', async () => {
  const { getRecord } = await openForm('Add medication');
  await fillField('Name', ' Cefepime ');
  await fillField('Dose', '2 g');
  await pressButton('IV');
  await pressButton('q8h');
  await pickClockTime('Next due', '08:00');
  await pressButton('Save');
  expect(getRecord().medications[1]).toMatchObject({
    name: 'Cefepime',
    dose: '2 g',
    route: 'IV',
    frequency: 'q8h',
    lastGivenAt: null,
    nextDueAt: new Date('2027-01-09T08:00').toISOString(),
    status: 'active',
  });
});

test('a blank name is refused', async () => {
  await openForm('Add medication');
  await pressButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter the medication’s name');
});

test('a last-given time in the future is refused', async () => {
  await openForm();
  await pickClockTime('Last given', '07:00');
  await pressButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('That time hasn’t happened yet');
});

test('a last-given time after the due time shows a warning', async () => {
  await openForm();
  await pressButton('Set Last given to Now');
  expect(screen.getByText(/no dose will show as due/)).toBeOnTheScreen();
});

test('the frequency hint shows the parsed interval', async () => {
  await openForm();
  await fillField('Frequency', '6-hourly');
  expect(screen.getByText('Mark given moves next due on by 6 h')).toBeOnTheScreen();
});

test('holding a medication changes only its status', async () => {
  const { getRecord } = await openForm();
  await pressControl('radio', 'Held');
  await pressButton('Save');
  expect(getRecord().medications).toEqual([{ ...lisinopril, status: 'held' }]);
});

test('deleting the only medication returns to the empty tab', async () => {
  await openForm();
  await pressButton('Delete medication');
  expect(screen.getByText('No medications yet')).toBeOnTheScreen();
});

test('Undo restores a deleted medication', async () => {
  const { getRecord } = await openForm();
  await pressButton('Delete medication');
  await pressButton('Undo');
  expect(getRecord().medications).toEqual([lisinopril]);
});
