import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildVitalEntry } from '../../../test/factories.js';
import { renderPatientDetail } from '../../../test/renderApp.js';
import { fillField, openTab, pickClockTime, pressButton } from '../../../test/userActions.js';
import { vitalEntrySaved } from '../../store/slices/vitalsSlice.js';

async function openAddForm(settings) {
  const app = await renderPatientDetail({
    activeShift: { settings: { tempUnit: 'C', ...settings } },
  });
  await openTab('Vitals');
  await pressButton('Add vitals');
  return app;
}

async function openEditForm(values, tempUnit = 'C') {
  const app = await renderPatientDetail({
    activeShift: { settings: { tempUnit } },
  });
  await openTab('Vitals');
  // Dispatched after `openTab`: on iOS a Timeline entry is also a button named "Vitals".
  await act(async () => app.store.dispatch(vitalEntrySaved(buildVitalEntry(values))));
  await pressButton(/^06:15\. /);
  await pressButton('Edit vitals');
  return app;
}

test('saving stores the typed values and their urgency', async () => {
  const { getRecord } = await openAddForm();
  await fillField('Temp', '39,2');
  await fillField('SpO₂', '95');
  await pressButton('Room air');
  await pressButton('Save');
  expect(getRecord().vitals).toMatchObject([
    { tempC: 39.2, spo2: 95, oxygenSupport: 'room air', heartRate: null, isUrgent: true },
  ]);
});

test.each([
  [{}, 'Enter at least one vital sign'],
  [{ Systolic: '12' }, 'Enter 50 to 260'],
  [{ Systolic: '80', Diastolic: '80' }, 'Must be below systolic'],
  [{ Temp: '101.3' }, 'That looks like °F. Enter °C, or change the unit in Settings.'],
  [{ HR: '72', 'Oxygen support': '2 L' }, 'Add the SpO₂ for this oxygen support'],
])('saving %j is refused with "%s"', async (textsByLabel, expectedMessage) => {
  const { getRecord } = await openAddForm();
  for (const [label, text] of Object.entries(textsByLabel)) await fillField(label, text);
  await pressButton('Save');
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(getRecord().vitals).toEqual([]);
});

test('filling any field clears the empty-form error', async () => {
  await openAddForm();
  await pressButton('Save');
  await fillField('Pain', '0');
  expect(screen.queryByText('Enter at least one vital sign')).toBeNull();
});

test('a future time is refused', async () => {
  await openAddForm();
  await fillField('HR', '72');
  await pickClockTime('Time', '07:00');
  await pressButton('Save');
  expect(screen.getByText('That time hasn’t happened yet')).toBeOnTheScreen();
});

test('a critical value is marked as it is typed', async () => {
  await openAddForm();
  await fillField('Systolic', '86');
  expect(screen.getByText('Critically low')).toBeOnTheScreen();
});

test.each([
  ['Systolic', '12', 'Enter 50 to 260'],
  ['RR', '2', 'Critically low'],
])('%s %j shows "%s" only after the field loses focus', async (label, text, expectedMessage) => {
  await openAddForm();
  await fillField(label, text);
  expect(screen.queryByText(expectedMessage)).toBeNull();
  await act(async () => fireEvent(screen.getByLabelText(label), 'blur'));
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('101.0 °F reads back as entered', async () => {
  await openAddForm({ tempUnit: 'F' });
  await fillField('Temp', '101.0');
  await pressButton('Save');
  expect(screen.getByRole('button', { name: '06:40. Temp 101.0 °F' })).toBeOnTheScreen();
});

test.each([
  ['C', { tempC: 38.3, enteredTempF: 101 }],
  ['F', { tempC: 38.3, enteredTempF: 101 }],
  ['F', { tempC: 38.3, enteredTempF: null }],
])('editing another field in °%s keeps %j', async (tempUnit, temperature) => {
  const { getRecord } = await openEditForm({ ...temperature, heartRate: 172 }, tempUnit);
  await fillField('HR', '72');
  await pressButton('Save');
  expect(getRecord().vitals).toMatchObject([{ ...temperature, heartRate: 72, isUrgent: false }]);
});

test('a temperature changed in °C drops the value entered in °F', async () => {
  const { getRecord } = await openEditForm({ tempC: 38.3, enteredTempF: 101 });
  await fillField('Temp', '37');
  await pressButton('Save');
  expect(getRecord().vitals).toMatchObject([{ tempC: 37, enteredTempF: null }]);
});

test('the form deletes its entry', async () => {
  const { getRecord } = await openEditForm({ heartRate: 72 });
  await pressButton('Delete vitals');
  expect(getRecord().vitals).toEqual([]);
});
