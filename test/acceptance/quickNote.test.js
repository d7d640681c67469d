import { screen } from '@testing-library/react-native';

import { renderPatientDetail } from '../renderApp.js';
import { pressButton, sendQuickNote } from '../userActions.js';

test('acceptance 3: "temp is 39" saves a note and an urgent 39.0 °C, and the badge shows 1', async () => {
  const { getRecord } = await renderPatientDetail();

  await sendQuickNote('temp is 39');

  expect(screen.getByText('Saved note + Temp 39.0 °C')).toBeOnTheScreen();
  expect(getRecord()).toMatchObject({
    notes: [{ text: 'temp is 39' }],
    vitals: [{ tempC: 39, isUrgent: true }],
  });
  await pressButton('Back');
  expect(screen.getByLabelText('1 urgent')).toBeOnTheScreen();
});

test('acceptance 4: "BP 120/80" saves 120/80 with no flag', async () => {
  const { getRecord } = await renderPatientDetail();

  await sendQuickNote('BP 120/80');

  expect(getRecord().vitals).toMatchObject([{ systolic: 120, diastolic: 80, isUrgent: false }]);
});

test('acceptance 5: "temp 101.3F" stores 38.5 °C', async () => {
  const { getRecord } = await renderPatientDetail();

  await sendQuickNote('temp 101.3F');

  expect(getRecord().vitals).toMatchObject([{ tempC: 38.5 }]);
});
