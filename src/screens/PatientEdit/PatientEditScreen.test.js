import { screen } from '@testing-library/react-native';

import { renderPatientDetail, renderPatientList } from '../../../test/renderApp.js';
import { fillField, pickDate, pressButton } from '../../../test/userActions.js';

async function openPatientEdit() {
  const app = await renderPatientDetail();
  await pressButton('Edit patient');
  return app;
}

test.each([
  ['Initials or alias', '  ', 'Enter initials or an alias'],
  ['Initials or alias', 'x'.repeat(21), 'Use 20 characters or fewer'],
  ['Age', '6.5', 'Whole years, 0–125'],
  ['Age', '200', 'Whole years, 0–125'],
])('%s %j is refused with %j', async (label, text, expectedMessage) => {
  await openPatientEdit();
  await fillField(label, text);
  await pressButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test.each([
  ['Bed', ' Bed 7 ', { bed: '7' }],
  ['Age', ' 0 ', { age: 0 }],
  ['Age', '', { age: null }],
  ['Allergies', 'Latex,\r\niodine', { allergies: 'Latex, iodine' }],
  ['Allergies', ' Latex ', { allergies: 'Latex' }],
])('%s %j is stored as %j', async (label, text, expectedFields) => {
  const { getRecord } = await openPatientEdit();
  await fillField(label, text);
  await pressButton('Save');
  expect(getRecord().patient).toMatchObject(expectedFields);
});

test('the admit date is stored as a local calendar date', async () => {
  const { getRecord } = await openPatientEdit();
  await pressButton('Admitted: Not set');
  await pickDate('Admitted', new Date('2027-01-05T23:30'));
  await pressButton('Save');
  expect(getRecord().patient.admitDate).toBe('2027-01-05');
});

test('"No known allergies" is not offered over a typed allergy', async () => {
  await openPatientEdit();
  await fillField('Allergies', 'Latex');
  expect(screen.queryByRole('button', { name: 'No known allergies' })).toBeNull();
});

test('discarding changes closes the form and keeps the stored patient', async () => {
  await openPatientEdit();
  await fillField('Bed', '9');
  await pressButton('Close');
  await pressButton('Discard');
  expect(screen.getByRole('heading', { name: 'Bed 2 · R.M.' })).toBeOnTheScreen();
});

test('a bed that is in use gets a warning', async () => {
  await renderPatientList();
  await pressButton('Add patient');
  await fillField('Bed', 'bed 2 ');
  expect(screen.getByText('R.M. is in this bed')).toBeOnTheScreen();
});

describe('"Save, add another"', () => {
  beforeEach(async () => {
    await renderPatientList();
    await pressButton('Add patient');
    await fillField('Bed', '9');
    await fillField('Initials or alias', 'H.B.');
    await pressButton('Save, add another');
  });

  test('opens an empty form', () => {
    expect(screen.getByLabelText('Bed')).toHaveDisplayValue('');
  });

  test('saves the patient', async () => {
    await pressButton('Close');
    expect(screen.getByRole('button', { name: /^Bed 9 · H\.B\./ })).toBeOnTheScreen();
  });
});
