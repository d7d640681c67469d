import { screen, within } from '@testing-library/react-native';

import { createFakeTranscriber } from '../../../dev/fakes/createFakeTranscriber.js';
import { buildNote, buildPatient, buildTask, buildVitalEntry } from '../../../test/factories.js';
import { renderPatientDetail, restartApp } from '../../../test/renderApp.js';
import {
  advanceTime,
  fillField,
  openTab,
  pressButton,
  pressControl,
  sendQuickNote,
} from '../../../test/userActions.js';

const TWO_PATIENTS = [buildPatient(), buildPatient({ id: 'patient-2', bed: '9', alias: 'H.B.' })];

describe('quick note', () => {
  test('a chip marks a critical reading while it is typed', async () => {
    await renderPatientDetail();
    await fillField('Quick note', 'bp 88/52');
    expect(screen.getByRole('checkbox', { name: 'Save BP 88/52, critical' })).toBeChecked();
  });

  test('an implausible value shows its reason while typing and on the Timeline', async () => {
    const expectedLabel = 'HR 18 is out of range, not saved as a vital';
    await renderPatientDetail();
    await fillField('Quick note', 'HR 18');
    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
    await pressButton('Save note');
    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  test('tapping a chip leaves that reading out', async () => {
    const { getRecord } = await renderPatientDetail();
    await fillField('Quick note', 'BP 120/80 HR 72');
    await pressControl('checkbox', 'Save HR 72');
    await pressButton('Save note');
    expect(getRecord().vitals).toMatchObject([{ systolic: 120, heartRate: null }]);
  });

  test.each([
    ['Drain turned cloudy', 'Mark urgent', { isUrgent: true, urgentReason: 'Marked urgent' }],
    ['Had a fall', 'Urgent: Fall', { isUrgent: false, urgentReason: null }],
  ])('the urgency chip inverts the flag of %j', async (text, chipLabel, expectedFields) => {
    const { getRecord } = await renderPatientDetail();
    await fillField('Quick note', text);
    await pressControl('switch', chipLabel);
    await pressButton('Save note');
    expect(getRecord().notes).toMatchObject([expectedFields]);
  });

  test('the toast uses the chosen temperature unit', async () => {
    await renderPatientDetail({ activeShift: { settings: { tempUnit: 'F' } } });
    await sendQuickNote('temp 101');
    expect(screen.getByText('Saved note + Temp 101.0 °F')).toBeOnTheScreen();
  });

  test('Undo removes the note and its vitals, and returns the text to the field', async () => {
    const { getRecord } = await renderPatientDetail();
    await sendQuickNote('HR 72');
    await pressButton('Undo');
    expect(getRecord()).toMatchObject({ notes: [], vitals: [] });
    expect(screen.getByLabelText('Quick note')).toHaveDisplayValue('HR 72');
  });

  test('Undo is hidden when the screen loses focus', async () => {
    await renderPatientDetail({ activeShift: { patients: TWO_PATIENTS } });
    await sendQuickNote('HR 72');
    await pressButton('Back');
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('unsent text never appears under another patient', async () => {
    await renderPatientDetail({ activeShift: { patients: TWO_PATIENTS } });
    await fillField('Quick note', 'Half a thought');
    await pressButton('Back');
    await pressButton(/^Bed 9/);
    expect(screen.getByLabelText('Quick note')).toHaveDisplayValue('');
  });

  test('unsent text survives a restart', async () => {
    const app = await renderPatientDetail();
    await fillField('Quick note', 'Half a thought');
    await restartApp(app);
    await pressButton(/^Open shift/);
    await pressButton(/^Bed 2/);
    expect(screen.getByLabelText('Quick note')).toHaveDisplayValue('Half a thought');
  });

  test('text past 10,000 characters is refused and kept whole', async () => {
    const text = 'a'.repeat(10_005);
    const { getRecord } = await renderPatientDetail();
    await sendQuickNote(text);
    expect(screen.getByRole('alert')).toHaveTextContent(/Shorten this one by 5,/);
    expect(screen.getByLabelText('Quick note')).toHaveDisplayValue(text);
    expect(getRecord().notes).toEqual([]);
  });
});

describe('header', () => {
  test('shows the latest value of a measure with its time', async () => {
    const earlierEntry = buildVitalEntry({
      heartRate: 80,
      recordedAt: new Date('2027-01-09T02:00').toISOString(),
    });
    await renderPatientDetail({
      activeShift: { vitals: [buildVitalEntry({ heartRate: 130 }), earlierEntry] },
    });
    expect(screen.getByLabelText('HR 130 at 06:15, critical')).toBeOnTheScreen();
  });

  test('says when allergies are not recorded', async () => {
    await renderPatientDetail();
    expect(screen.getByText('Allergies not recorded')).toBeOnTheScreen();
  });

  test('the urgent banner opens the list of flags', async () => {
    const notes = [buildNote({ isUrgent: true, urgentReason: 'Fall' })];
    await renderPatientDetail({
      activeShift: { notes, tasks: [buildTask({ priority: 'urgent' })] },
    });
    await pressButton(/^2 urgent/);
    const sheet = within(screen.getByLabelText('Urgent findings'));
    expect(sheet.getByText('Fall')).toBeOnTheScreen();
    expect(sheet.getByText('Repeat lactate')).toBeOnTheScreen();
  });

  test('a flag leaves the count 12 hours after it was recorded', async () => {
    const activeShift = { vitals: [buildVitalEntry({ heartRate: 130 })] };
    await renderPatientDetail({ now: new Date('2027-01-09T18:15'), activeShift });
    expect(screen.getByText('1 urgent')).toBeOnTheScreen();
    await advanceTime(60_000);
    expect(screen.queryByText('1 urgent')).toBeNull();
  });
});

describe('urgent flag announcements', () => {
  function listFlagAnnouncements({ services }) {
    const messages = services.screenReader.announceMessage.mock.calls.flat();
    return messages.filter((message) => message.startsWith('New urgent'));
  }

  async function dictateText(text) {
    const transcriber = createFakeTranscriber();
    jest
      .spyOn(transcriber, 'start')
      .mockImplementation(async ({ onPartial }) => onPartial({ text }));
    jest.spyOn(transcriber, 'stop').mockResolvedValue({ text, status: 'done', durationMs: 1000 });
    const app = await renderPatientDetail({ services: { transcriber } });
    await pressButton('Dictate a note');
    return app;
  }

  test('a typed finding is announced', async () => {
    const app = await renderPatientDetail();
    await sendQuickNote('Had a fall');
    expect(listFlagAnnouncements(app)).toEqual(['New urgent finding: Fall']);
  });

  test('a critical value from the vitals form is announced', async () => {
    const app = await renderPatientDetail();
    await openTab('Vitals');
    await pressButton('Add vitals');
    await fillField('HR', '150');
    await pressButton('Save');
    expect(listFlagAnnouncements(app)).toEqual(['New urgent finding: HR 150']);
  });

  test('an urgent task is announced', async () => {
    const app = await renderPatientDetail();
    await openTab('Tasks');
    await pressButton('Add task');
    await fillField('Task', 'Repeat lactate');
    await pressControl('radio', 'Urgent');
    await pressButton('Save');
    expect(listFlagAnnouncements(app)).toEqual(['New urgent finding: Repeat lactate']);
  });

  test('a dictated finding is not announced while recording', async () => {
    const app = await dictateText('Had a fall');
    expect(listFlagAnnouncements(app)).toEqual([]);
  });

  test.each([
    ['Had a fall', 'New urgent finding: Fall'],
    ['Heart rate 150', 'New urgent finding: HR 150'],
  ])('dictating and saving %j is announced once', async (text, expectedMessage) => {
    const app = await dictateText(text);
    await pressButton('Stop');
    await pressButton('Save note');
    expect(listFlagAnnouncements(app)).toEqual([expectedMessage]);
  });

  test('editing a note does not repeat the announcement of its vitals', async () => {
    const app = await renderPatientDetail();
    await sendQuickNote('Resting, HR 150');
    await pressButton(/Resting/);
    await pressButton('Edit note');
    await fillField('Note text', 'Resting in bed, HR 150');
    await pressButton('Save note');
    expect(listFlagAnnouncements(app)).toEqual(['New urgent finding: HR 150']);
  });

  test('opening a patient announces no existing flag', async () => {
    const tasks = [buildTask({ priority: 'urgent' })];
    const app = await renderPatientDetail({ activeShift: { tasks } });
    expect(listFlagAnnouncements(app)).toEqual([]);
  });
});
