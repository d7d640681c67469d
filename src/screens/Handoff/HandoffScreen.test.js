import { act, screen } from '@testing-library/react-native';

import { FIXED_SECTIONS } from '../../../dev/fakes/createFakeReportService.js';
import { buildNote, buildPatient } from '../../../test/factories.js';
import { renderPatientList } from '../../../test/renderApp.js';
import { pressButton } from '../../../test/userActions.js';
import { ServiceError } from '../../services/ServiceError.js';
import { addNote } from '../../store/thunks/noteThunks.js';

const activeShift = {
  patients: [
    buildPatient(),
    buildPatient({ id: 'urgent', bed: '9', alias: 'H.B.' }),
    buildPatient({ id: 'empty', bed: '10', alias: 'K.L.' }),
  ],
  notes: [
    buildNote(),
    buildNote({ patientId: 'urgent', text: 'Fall', isUrgent: true, urgentReason: 'Fall' }),
  ],
};

const rejectRequest = () => Promise.reject(new ServiceError('UNREACHABLE'));

async function openHandoff(respond = async () => FIXED_SECTIONS) {
  const generate = jest.fn(respond);
  const app = await renderPatientList({ activeShift, services: { reportService: { generate } } });
  await pressButton('Hand off');
  return { ...app, generate };
}

async function generateAllReports(respond) {
  const app = await openHandoff(respond);
  await pressButton('Generate all');
  return app;
}

function listRowStatuses() {
  return screen
    .getAllByRole('button', { name: /^Bed / })
    .map(({ props }) => props.accessibilityLabel.split(' · ').slice(1, 3).join(' '));
}

test('lists urgent patients first, with their status', async () => {
  await openHandoff();
  expect(listRowStatuses()).toEqual([
    'H.B. Not generated',
    'R.M. Not generated',
    'K.L. Nothing logged',
  ]);
});

test('Generate all has every request in flight at once', async () => {
  const { generate } = await generateAllReports(() => new Promise(() => {}));
  expect(generate).toHaveBeenCalledTimes(2);
  expect(listRowStatuses()).toEqual(['H.B. Writing…', 'R.M. Writing…', 'K.L. Nothing logged']);
});

test('a report with a check mark needs review', async () => {
  await generateAllReports(async () => ({ ...FIXED_SECTIONS, assessment: 'Lactate 4.3.' }));
  expect(listRowStatuses()).toContain('R.M. Needs review');
});

test('one failure does not affect the others', async () => {
  await generateAllReports(async ({ bed }) => (bed === '9' ? rejectRequest() : FIXED_SECTIONS));
  expect(listRowStatuses()).toEqual(['H.B. Failed', 'R.M. Ready', 'K.L. Nothing logged']);
});

test.each(['Retry all', 'Offline drafts'])('"%s" completes every failed report', async (label) => {
  const { generate } = await generateAllReports(rejectRequest);
  generate.mockResolvedValue(FIXED_SECTIONS);
  await pressButton(label);
  expect(screen.getByText('2 of 3 reports ready')).toBeOnTheScreen();
});

test('a new note makes a report out of date', async () => {
  const { store } = await generateAllReports();
  await act(async () => store.dispatch(addNote({ patientId: 'urgent', text: 'Awake' })));
  expect(listRowStatuses()).toContain('H.B. Out of date');
});

test('Generate the rest requests only the report that is out of date', async () => {
  const { store, generate } = await generateAllReports();
  await act(async () => store.dispatch(addNote({ patientId: 'urgent', text: 'Awake' })));
  generate.mockClear();
  await pressButton('Generate the rest');
  expect(generate.mock.calls.map(([{ bed }]) => bed)).toEqual(['9']);
});

test('Share all joins the reports in order and names a patient who has none', async () => {
  const { services } = await generateAllReports();
  await pressButton('Share all');
  expect(services.shareText.mock.lastCall[0].match(/^Bed .*/gm)).toEqual([
    'Bed 9 - H.B. - Jan 9 06:40',
    'Bed 2 - R.M. - Jan 9 06:40',
    'Bed 10 - K.L. - NO REPORT',
  ]);
});

test.each([
  ['Previous patient', 'Bed 9 · H.B.'],
  ['Next patient', 'Bed 10 · K.L.'],
])('"%s" in a report steps to %s', async (label, expectedTitle) => {
  await generateAllReports();
  await pressButton(/^Bed 2/);
  await pressButton(label);
  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('End shift returns to home', async () => {
  await openHandoff();
  await pressButton('End shift');
  await pressButton('End shift');
  expect(screen.getByText('You’re off shift')).toBeOnTheScreen();
});

test('Copy all says how many patients have no report', async () => {
  await generateAllReports();
  await pressButton('Copy all');
  expect(screen.getByText('Copied · 1 patient has no report')).toBeOnTheScreen();
});

test('deleting the only patient returns to the patient list', async () => {
  await renderPatientList();
  await pressButton('Hand off');
  await pressButton(/^Bed 2/);
  await pressButton('Edit patient');
  await pressButton('Delete patient');
  await pressButton('Delete');
  expect(screen.getByText('No patients yet')).toBeOnTheScreen();
});
