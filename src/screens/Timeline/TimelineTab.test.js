import { screen } from '@testing-library/react-native';

import { buildPatient, buildVitalEntry } from '../../../test/factories.js';
import { renderPatientDetail } from '../../../test/renderApp.js';
import { fillField, pickClockTime, pressButton, sendQuickNote } from '../../../test/userActions.js';

const TWO_PATIENTS = [buildPatient(), buildPatient({ id: 'patient-2', bed: '9', alias: 'H.B.' })];

async function openNoteActions(text) {
  const app = await renderPatientDetail({ activeShift: { patients: TWO_PATIENTS } });
  await sendQuickNote(text);
  await pressButton(text);
  return app;
}

async function editNoteText(text) {
  await pressButton('Edit note');
  await fillField('Note text', text);
  await pressButton('Save note');
}

test('an urgent note shows its reason', async () => {
  await renderPatientDetail();
  await sendQuickNote('Had a seizure');
  expect(screen.getByText('Urgent: Seizure')).toBeOnTheScreen();
});

test('a reading with its own time shows that time', async () => {
  await renderPatientDetail();
  await sendQuickNote('temp 38.4 at 2200');
  expect(screen.getByText('Temp 38.4 °C at yesterday 22:00')).toBeOnTheScreen();
});

test('editing the text replaces the vitals of the note', async () => {
  const { getRecord } = await openNoteActions('pulse 172');
  await editNoteText('pulse 72');
  expect(getRecord().vitals).toMatchObject([{ heartRate: 72, isUrgent: false }]);
});

test('editing the time to 23:50 moves the vitals to yesterday', async () => {
  const { getRecord } = await openNoteActions('pulse 72');
  await pressButton('Edit note');
  await pickClockTime('Time', '23:50');
  await pressButton('Save note');
  expect(getRecord().vitals).toMatchObject([
    { recordedAt: new Date('2027-01-08T23:50').toISOString() },
  ]);
});

test.each([
  ['Had a fall', 'Unmark urgent', false],
  ['Drain cloudy', 'Mark urgent', true],
])('for %j, "%s" survives an edit', async (text, actionLabel, expectedIsUrgent) => {
  const { getRecord } = await openNoteActions(text);
  await pressButton(actionLabel);
  await pressButton(text);
  await editNoteText(`${text}, Dr K aware`);
  expect(getRecord().notes).toMatchObject([{ isUrgent: expectedIsUrgent }]);
});

test('moving a note moves its vitals', async () => {
  const { getRecord } = await openNoteActions('pulse 72');
  await pressButton('Move to another patient');
  await pressButton('Bed 9 · H.B.');
  expect(getRecord()).toMatchObject({ notes: [], vitals: [] });
  expect(getRecord('patient-2')).toMatchObject({
    notes: [{ text: 'pulse 72' }],
    vitals: [{ heartRate: 72 }],
  });
});

test('deleting a note deletes its vitals', async () => {
  const { getRecord } = await openNoteActions('pulse 72');
  await pressButton('Delete note');
  expect(getRecord()).toMatchObject({ notes: [], vitals: [] });
});

test('Undo restores a deleted note with its vitals', async () => {
  const { getRecord } = await openNoteActions('pulse 72');
  await pressButton('Delete note');
  await pressButton('Undo');
  expect(getRecord()).toMatchObject({ notes: [{ text: 'pulse 72' }], vitals: [{ heartRate: 72 }] });
});

test('an entry from the vitals form can be deleted', async () => {
  const { getRecord } = await renderPatientDetail({
    activeShift: { vitals: [buildVitalEntry({ heartRate: 72 })] },
  });
  await pressButton('HR 72');
  await pressButton('Delete vitals');
  expect(getRecord().vitals).toEqual([]);
});
