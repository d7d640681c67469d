import { fireEvent, screen, within } from '@testing-library/react-native';

import {
  createFakeReportService,
  FIXED_SECTIONS,
  SLOW_DELAY_MS,
} from '../../../dev/fakes/createFakeReportService.js';
import { buildNote } from '../../../test/factories.js';
import { renderPatientDetail } from '../../../test/renderApp.js';
import {
  advanceTime,
  fillField,
  openTab,
  pressButton,
  sendQuickNote,
} from '../../../test/userActions.js';
import { ServiceError } from '../../services/ServiceError.js';

async function generateReport(reportService = createFakeReportService()) {
  const activeShift = { notes: [buildNote({ text: 'Lab called, lactate 3.4' })] };
  const app = await renderPatientDetail({ activeShift, services: { reportService } });
  await pressButton('Generate SBAR');
  return app;
}

function generateReportWithAssessment(assessment) {
  return generateReport({ generate: async () => ({ ...FIXED_SECTIONS, assessment }) });
}

async function editSituation(text) {
  await pressButton('Edit Situation');
  await fillField('Situation', text);
}

async function reopenAfterNewNote(noteText = 'Awake') {
  await pressButton('Back');
  await sendQuickNote(noteText);
  await openTab('Reports');
  await pressButton('Open');
}

test('Generate with nothing logged says what to add', async () => {
  await renderPatientDetail();
  await pressButton('Generate SBAR');
  expect(screen.getByText('Add a note or vitals first')).toBeOnTheScreen();
});

test('a pending request shows what it is written from', async () => {
  await generateReport(createFakeReportService({ mode: 'slow' }));
  expect(screen.getByText(/^From 1 note/)).toBeOnTheScreen();
});

test('Cancel saves no report', async () => {
  const { getRecord } = await generateReport(createFakeReportService({ mode: 'slow' }));
  await pressButton('Cancel');
  await advanceTime(SLOW_DELAY_MS);
  expect(getRecord().reports).toEqual([]);
});

test('a report that arrives after leaving the screen is on the Reports tab', async () => {
  await generateReport(createFakeReportService({ mode: 'slow' }));
  await pressButton('Back');
  await openTab('Reports');
  expect(screen.getByText('Writing your report…')).toBeOnTheScreen();
  await advanceTime(SLOW_DELAY_MS);
  expect(screen.getByText('AI draft')).toBeOnTheScreen();
});

test('the Reports tab builds an offline draft without any request', async () => {
  const reportService = { generate: jest.fn() };
  await renderPatientDetail({ activeShift: { notes: [buildNote()] }, services: { reportService } });
  await openTab('Reports');
  await pressButton('Build offline draft');
  expect(screen.getByText('Offline draft · Today 06:40')).toBeOnTheScreen();
  expect(reportService.generate).not.toHaveBeenCalled();
});

test('Retry after a failure shows the report', async () => {
  const generate = jest
    .fn()
    .mockRejectedValueOnce(new ServiceError('UNREACHABLE'))
    .mockResolvedValue(FIXED_SECTIONS);
  await generateReport({ generate });
  await pressButton('Retry');
  expect(screen.getByText(FIXED_SECTIONS.situation)).toBeOnTheScreen();
});

test('malformed output names its cause', async () => {
  await generateReport(createFakeReportService({ mode: 'malformed' }));
  expect(screen.getByText('The report came back incomplete')).toBeOnTheScreen();
});

test('a record too long for the model offers only the offline draft', async () => {
  await generateReport({ generate: () => Promise.reject(new ServiceError('RECORD_TOO_LONG')) });
  expect(screen.getByRole('button', { name: 'Build offline draft' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('a section is saved as it is typed', async () => {
  const { getRecord } = await generateReport();
  await editSituation('Settled.');
  expect(getRecord().reports).toMatchObject([{ situation: 'Settled.', edited: true }]);
});

test('a cleared section keeps its Edit button', async () => {
  await generateReport();
  await editSituation('');
  await pressButton('Done');
  expect(screen.getByRole('button', { name: 'Edit Situation' })).toBeOnTheScreen();
});

test('Regenerate keeps the edited report', async () => {
  const { getRecord } = await generateReport();
  await editSituation('Settled.');
  await pressButton('Done');
  await pressButton('Regenerate');
  expect(getRecord().reports).toMatchObject([{ situation: 'Settled.' }, { edited: false }]);
});

test('a report says on screen that its record has changed', async () => {
  await generateReport();
  await reopenAfterNewNote();
  expect(screen.getByText('1 new note since this report')).toBeOnTheScreen();
});

test('the shared text says that the record has changed', async () => {
  const { services } = await generateReport();
  await reopenAfterNewNote();
  await pressButton('Share');
  expect(services.shareText).toHaveBeenCalledWith(expect.stringMatching(/^Bed 2.*\n.*changed/));
});

test('an unsupported number is still marked in the shared text', async () => {
  const { services } = await generateReportWithAssessment('Lactate 4.3.');
  await pressButton('Share');
  expect(services.shareText).toHaveBeenCalledWith(expect.stringContaining('Lactate 4.3 [check].'));
});

test('Review corrects an unsupported number', async () => {
  const { getRecord } = await generateReportWithAssessment('Lactate 4.3.');
  await pressButton('Review');
  await fillField('Correct it to', '3.4');
  await pressButton('Save correction');
  expect(getRecord().reports[0].assessment).toMatch(/^Lactate 3\.4\.$/m);
});

test('an accepted number loses its mark but is not claimed to be in the entries', async () => {
  await generateReportWithAssessment('Lactate 4.3.');
  await pressButton('Review');
  await pressButton('It’s right');
  expect(screen.getByText('Lactate 4.3.')).toBeOnTheScreen();
  expect(screen.getByText('Read it through before you share.')).toBeOnTheScreen();
});

test('a reopened report is checked against a note added since', async () => {
  await generateReportWithAssessment('Lactate 4.3.');
  await pressButton('Review');
  await pressButton('It’s right');
  await reopenAfterNewNote('Repeat lactate 4.3');
  expect(screen.getByText(/^Each number is in your entries/)).toBeOnTheScreen();
});

test('a double tap accepts only one unsupported number', async () => {
  const { getRecord } = await generateReportWithAssessment('Lactate 4.3. Potassium 5.9.');
  await pressButton('Review');
  fireEvent.press(screen.getByRole('button', { name: 'It’s right' }));
  await advanceTime(200);
  await pressButton('It’s right');
  expect(getRecord().reports[0].assessment).toContain('Lactate 4.3. Potassium 5.9 [check].');
});

test('Sources shows a number beside its entry', async () => {
  await generateReportWithAssessment('Lactate 3.4.');
  await pressButton('Sources');
  const sheet = within(screen.getByLabelText('Sources'));
  expect(sheet.getByText('3.4')).toBeOnTheScreen();
  expect(sheet.getByText('Lab called, lactate 3.4')).toBeOnTheScreen();
});
