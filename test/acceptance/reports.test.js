import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import {
  createFakeReportService,
  FIXED_SECTIONS,
} from '../../dev/fakes/createFakeReportService.js';
import { buildNote, buildVitalEntry } from '../factories.js';
import { renderPatientDetail } from '../renderApp.js';
import { pressButton } from '../userActions.js';

const activeShift = { notes: [buildNote()], vitals: [buildVitalEntry({ heartRate: 130 })] };

test('acceptance 9: Generate shows four filled sections with urgent items highlighted', async () => {
  await renderPatientDetail({ activeShift });

  await pressButton('Generate SBAR');

  for (const sectionText of Object.values(FIXED_SECTIONS)) {
    expect(screen.getByText(sectionText)).toBeOnTheScreen();
  }
  expect(screen.getByLabelText('Urgent: 06:15 HR 130')).toBeOnTheScreen();
});

test('acceptance 10: with no connection, Build offline draft saves a report with origin "offline"', async () => {
  const services = { reportService: createFakeReportService({ mode: 'unreachable' }) };
  const { getRecord } = await renderPatientDetail({ activeShift, services });
  await pressButton('Generate SBAR');
  expect(screen.getByText("Can't reach report service")).toBeOnTheScreen();

  await pressButton('Build offline draft');

  expect(getRecord().reports).toMatchObject([
    { origin: 'offline', assessment: expect.stringContaining('HR 130') },
  ]);
});

test('acceptance 11: Copy gives the bed and alias line, then the S, B, A and R headings', async () => {
  await renderPatientDetail({ activeShift });
  await pressButton('Generate SBAR');

  await pressButton('Copy');

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith(
    expect.stringMatching(/^Bed 2 - R\.M\..*\nS:.*\nB:.*\nA:.*\nR:/s),
  );
  expect(screen.getByText('Copied')).toBeOnTheScreen();
});
