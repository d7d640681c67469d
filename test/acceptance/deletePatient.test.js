import { screen } from '@testing-library/react-native';

import {
  buildMedication,
  buildNote,
  buildReport,
  buildTask,
  buildVitalEntry,
} from '../factories.js';
import { renderPatientDetail } from '../renderApp.js';
import { pressButton } from '../userActions.js';

test('acceptance 12: deleting a patient removes them and every linked record', async () => {
  const { store } = await renderPatientDetail({
    activeShift: {
      notes: [buildNote()],
      vitals: [buildVitalEntry({ heartRate: 72 })],
      medications: [buildMedication()],
      tasks: [buildTask()],
      reports: [buildReport()],
    },
  });

  await pressButton('Edit patient');
  await pressButton('Delete patient');
  await pressButton('Delete');

  expect(screen.getByText('No patients yet')).toBeOnTheScreen();
  expect(JSON.stringify(store.getState())).not.toContain('patient-1');
});
