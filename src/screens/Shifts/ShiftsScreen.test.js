import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildMedication,
  buildNote,
  buildReport,
  buildTask,
  buildVitalEntry,
} from '../../../test/factories.js';
import { renderApp, renderPatientList, restartApp } from '../../../test/renderApp.js';
import {
  fillField,
  openTab,
  pickClockTime,
  pickDate,
  pressButton,
  pressControl,
} from '../../../test/userActions.js';

async function openStartShiftSheet(now) {
  await renderApp({ now });
  await pressButton('Get started');
  await pressButton('Start shift');
}

describe('starting a shift', () => {
  test('a typed label names the shift', async () => {
    await openStartShiftSheet();
    await fillField('Label (optional)', ' 5 West ');
    await pressButton('Start shift');
    expect(screen.getByRole('heading', { name: '5 West' })).toBeOnTheScreen();
  });

  test('23:50 picked at 00:10 is yesterday', async () => {
    await openStartShiftSheet(new Date('2027-01-09T00:10'));
    await pickClockTime('Start time', '23:50');
    expect(screen.getByText('Yesterday 23:50')).toBeOnTheScreen();
  });

  test('a quick choice sets the time', async () => {
    await openStartShiftSheet(new Date('2027-01-09T00:10'));
    await pressButton('Set Start time to 15 min ago');
    expect(screen.getByText('Yesterday 23:55')).toBeOnTheScreen();
  });

  test('a picked day is kept when the clock time changes', async () => {
    await openStartShiftSheet();
    await pressButton('Choose the day for Start time');
    await pickDate('Start time', new Date('2027-01-08T00:00'));
    await pickClockTime('Start time', '06:00');
    expect(screen.getByText('Yesterday 06:00')).toBeOnTheScreen();
  });

  test('closing the sheet with a typed label asks first', async () => {
    await openStartShiftSheet();
    await fillField('Label (optional)', '5 West');
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Label (optional)')).toHaveDisplayValue('5 West');
  });
});

async function openEndConfirmation(activeShift) {
  const app = await renderPatientList({ activeShift });
  await pressButton('Shift options');
  await pressButton('End shift');
  return app;
}

async function reopenEndedShift(activeShift) {
  const app = await openEndConfirmation(activeShift);
  await pressButton('End shift');
  jest.setSystemTime(new Date('2027-01-12T12:00'));
  const restartedApp = await restartApp(app);
  await pressButton('Jan 8 Night');
  return restartedApp;
}

describe('ending a shift', () => {
  test.each([
    ['No current report:', {}],
    ['Open urgent tasks:', { tasks: [buildTask({ priority: 'urgent' })] }],
    ['Unfinished voice notes:', { notes: [buildNote({ source: 'voice', isDraft: true })] }],
  ])('the confirmation names the patient under "%s"', async (label, activeShift) => {
    await openEndConfirmation(activeShift);
    expect(screen.getByText(`${label} R.M. (bed 2)`)).toBeOnTheScreen();
  });

  test('the swipe action asks the same question', async () => {
    await renderApp({ activeShift: {} });
    fireEvent.press(screen.getByLabelText('End shift', { includeHiddenElements: true }));
    expect(await screen.findByText('End Jan 8 Night?')).toBeOnTheScreen();
  });

  test('home then offers Start shift above the past shift', async () => {
    await openEndConfirmation({});
    await pressButton('End shift');
    expect(screen.getByRole('button', { name: 'Start shift' })).toBeOnTheScreen();
    expect(screen.getByText('19:00 – 06:40 · 1 patient')).toBeOnTheScreen();
  });
});

describe('an ended shift', () => {
  test('counts urgent findings as of its end', async () => {
    await reopenEndedShift({ vitals: [buildVitalEntry({ heartRate: 130 })] });
    expect(screen.getByText('Ended · 1 patient · 1 urgent')).toBeOnTheScreen();
  });

  test.each(['Timeline', 'Vitals', 'Meds', 'Tasks'])(
    'has no control on the %s tab',
    async (tabName) => {
      await reopenEndedShift({
        notes: [buildNote()],
        vitals: [buildVitalEntry({ heartRate: 72 })],
        medications: [buildMedication()],
        tasks: [buildTask()],
      });
      await pressButton(/^Bed 2/);
      await openTab(tabName);
      const controls = screen.getAllByRole(/^(button|checkbox|tab)$/);
      expect(controls.map(({ props }) => props.accessibilityLabel)).toEqual([
        'Back',
        'Delete patient',
        'Timeline',
        'Vitals',
        'Meds',
        'Tasks',
        'Reports',
      ]);
    },
  );

  test('does not ask for a note on an empty Timeline', async () => {
    await reopenEndedShift({});
    await pressButton(/^Bed 2/);
    expect(screen.getByText('Nothing logged yet')).toBeOnTheScreen();
    expect(screen.queryByText(/^Type a note/)).toBeNull();
  });

  test('still shares its reports', async () => {
    const { services } = await reopenEndedShift({ reports: [buildReport()] });
    await pressButton(/^Bed 2/);
    await openTab('Reports');
    await pressButton('Open');
    await pressButton('Share');
    expect(services.shareText).toHaveBeenCalledWith(expect.stringContaining('Febrile overnight.'));
  });

  test('can have a patient deleted', async () => {
    await reopenEndedShift({});
    await pressButton(/^Bed 2/);
    await pressButton('Delete patient');
    await pressButton('Delete');
    expect(screen.getByText('This shift has no patients')).toBeOnTheScreen();
  });

  test('can be deleted', async () => {
    await reopenEndedShift({});
    await pressButton('Shift options');
    await pressButton('Delete shift');
    await pressButton('Delete');
    expect(screen.getByText('No shift yet')).toBeOnTheScreen();
  });
});

describe('carrying patients over', () => {
  async function carryPatientOver() {
    const app = await openEndConfirmation({
      notes: [buildNote()],
      medications: [buildMedication()],
    });
    await pressButton('End shift');
    await restartApp(app);
    await pressButton('Start shift');
    await pressControl('checkbox', 'Bed 2 · R.M.');
    await pressButton('Start shift with 1 patient');
    await pressButton(/^Bed 2.*Check against the chart$/);
  }

  test('notes are not copied', async () => {
    await carryPatientOver();
    expect(screen.getByText('Nothing logged yet')).toBeOnTheScreen();
  });

  test('the chart check leads to the medications', async () => {
    await carryPatientOver();
    await pressButton('Review');
    await pressButton('Lisinopril');
    expect(screen.getByRole('button', { name: 'Mark given: Lisinopril' })).toBeOnTheScreen();
  });

  test('confirming removes "Check against the chart"', async () => {
    await carryPatientOver();
    await pressButton('Review');
    await pressButton('They match the chart');
    expect(screen.queryByText('Check against the chart')).toBeNull();
  });
});
