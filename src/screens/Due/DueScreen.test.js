import { act, screen } from '@testing-library/react-native';
import times from 'lodash/times.js';

import { createFakeNotifier } from '../../../dev/fakes/createFakeNotifier.js';
import { buildMedication, buildPatient, buildTask } from '../../../test/factories.js';
import { changeAppState } from '../../../test/fakeAppState.js';
import { renderApp, restartApp } from '../../../test/renderApp.js';
import {
  advanceTime,
  fillField,
  openTab,
  pressButton,
  pressControl,
} from '../../../test/userActions.js';
import { patientDeleted } from '../../store/slices/patientsSlice.js';
import { settingsChanged } from '../../store/slices/settingsSlice.js';
import { endShift } from '../../store/thunks/pastShiftThunks.js';
import { deleteAllData } from '../../store/thunks/storageThunks.js';

const DOSE_TIME = new Date('2027-01-09T07:00').toISOString();
const OVERDUE_TIME = new Date('2027-01-09T06:00').toISOString();
const MARK_GIVEN = 'Mark given: Lisinopril';

function renderDueItems({ taskCount = 1, taskDueAt = OVERDUE_TIME, services } = {}) {
  const activeShift = {
    patients: [buildPatient(), buildPatient({ id: 'patient-2', bed: '9', alias: 'H.B.' })],
    medications: [buildMedication({ nextDueAt: DOSE_TIME })],
    tasks: times(taskCount, () => buildTask({ patientId: 'patient-2', dueAt: taskDueAt })),
  };
  return renderApp({ activeShift, services });
}

async function renderWithReminders(options) {
  const app = await renderDueItems(options);
  await pressButton('Settings');
  await pressControl('switch', 'Reminders');
  await pressButton('Back');
  return { ...app, notifier: app.services.notifier };
}

async function tapReminder({ services }) {
  await act(async () => services.notifier.tapNotification(DOSE_TIME));
  await advanceTime(1000);
}

async function expectMedsTab() {
  await advanceTime(1000);
  expect(screen.getByRole('button', { name: MARK_GIVEN })).toBeOnTheScreen();
}

describe('Due next', () => {
  test('home counts the overdue items that it omits', async () => {
    await renderDueItems({ taskCount: 5 });
    expect(screen.getByText('2 more overdue')).toBeOnTheScreen();
  });

  test('See all lists every item', async () => {
    await renderDueItems({ taskCount: 4 });
    await pressButton('See all');
    expect(screen.getAllByRole('button', { name: /since 06:00$|due 07:00$/ })).toHaveLength(5);
  });

  test('the list is empty after its patient is deleted', async () => {
    const { store } = await renderDueItems({ taskCount: 0 });
    await pressButton('See all');
    await act(async () => store.dispatch(patientDeleted('patient-1')));
    expect(screen.getByRole('heading', { name: 'Nothing due' })).toBeOnTheScreen();
  });

  test("a row opens its patient's tab", async () => {
    await renderDueItems();
    await pressButton(/^Lisinopril/);
    await expectMedsTab();
  });
});

describe('the schedule', () => {
  test('a notification holds no patient detail', async () => {
    const { notifier } = await renderWithReminders();
    expect(await notifier.listPendingNotifications()).toEqual([
      { id: DOSE_TIME, title: 'A medication is due at 07:00', date: new Date(DOSE_TIME) },
    ]);
  });

  test('giving the dose cancels its reminder', async () => {
    const { notifier } = await renderWithReminders();
    await pressButton(/^Lisinopril/);
    await pressButton(MARK_GIVEN);
    expect(await notifier.listPendingNotifications()).toEqual([]);
  });

  test.each([
    ['deleting the patient', patientDeleted('patient-1')],
    ['ending the shift', endShift()],
    ['deleting all data', deleteAllData()],
    ['disabling reminders', settingsChanged({ areRemindersEnabled: false })],
  ])('%s cancels the reminder', async (description, action) => {
    const { store, notifier } = await renderWithReminders();
    await act(async () => store.dispatch(action));
    await advanceTime(0);
    expect(await notifier.listPendingNotifications()).toEqual([]);
  });

  test('erasing from the recovery screen dismisses delivered reminders', async () => {
    const app = await renderWithReminders();
    app.notifier.deliverNotification(DOSE_TIME);
    const getItem = jest.spyOn(app.services.storage, 'getItem').mockRejectedValue(new Error('I/O'));
    await restartApp(app);
    getItem.mockRestore();
    await pressButton('Erase and start over');
    await pressButton('Delete everything');
    expect(await app.notifier.listDeliveredIds()).toEqual([]);
  });

  test('a failed update is shown', async () => {
    const scheduleNotification = jest.fn().mockRejectedValue(new Error('Rejected'));
    await renderWithReminders({
      services: { notifier: { ...createFakeNotifier(), scheduleNotification } },
    });
    expect(screen.getByText(/^Couldn’t update your reminders/)).toBeOnTheScreen();
  });

  test('a keystroke does not update the schedule', async () => {
    const { notifier } = await renderWithReminders();
    await pressButton(/^Lisinopril/);
    const listPending = jest.spyOn(notifier, 'listPendingNotifications');
    await fillField('Quick note', 'Awake');
    await advanceTime(1000);
    expect(listPending).not.toHaveBeenCalled();
  });
});

describe('permission', () => {
  test("a refusal offers the phone's settings", async () => {
    const notifier = { ...createFakeNotifier({ mode: 'denied' }), openSettings: jest.fn() };
    await renderWithReminders({ services: { notifier } });
    await pressButton('Open Settings');
    expect(notifier.openSettings).toHaveBeenCalled();
  });

  test.each([true, false])('on return with permission %s, the switch matches', async (checked) => {
    const { notifier } = await renderWithReminders();
    await pressButton('Settings');
    notifier.setPermission(checked);
    await changeAppState('active');
    expect(screen.getByRole('switch', { name: 'Reminders', checked })).toBeOnTheScreen();
  });
});

describe('a tap', () => {
  test('opens the tab from a cold start', async () => {
    const notifier = createFakeNotifier();
    notifier.tapNotification(DOSE_TIME);
    await renderDueItems({ services: { notifier } });
    await expectMedsTab();
  });

  test('changes the tab of the patient on screen', async () => {
    const app = await renderDueItems();
    await pressButton(/^Lisinopril/);
    await openTab('Vitals');
    await tapReminder(app);
    await expectMedsTab();
  });

  test('for two patients opens the list', async () => {
    await tapReminder(await renderDueItems({ taskDueAt: DOSE_TIME }));
    expect(screen.getByText('Coming up · 2')).toBeOnTheScreen();
  });

  test('for a deleted item says so', async () => {
    await tapReminder(await renderApp({ activeShift: {} }));
    expect(screen.getByText('That item is no longer due.')).toBeOnTheScreen();
  });

  describe.each([
    ['sheet', 'Add task', 'Task'],
    ['form', /^Edit patient/, 'Diagnosis'],
  ])("over another patient's %s", (description, buttonName, fieldLabel) => {
    beforeEach(async () => {
      const app = await renderDueItems();
      await pressButton(/^Repeat lactate/);
      await pressButton(buttonName);
      await fillField(fieldLabel, 'Draft');
      await tapReminder(app);
    });

    test('keeps the typed text', () => {
      expect(screen.getByDisplayValue('Draft')).toBeOnTheScreen();
    });

    test('does not navigate', () => {
      expect(screen.queryByLabelText(MARK_GIVEN, { includeHiddenElements: true })).toBeNull();
    });

    test('opens the tab after Save', async () => {
      await pressButton('Save');
      await expectMedsTab();
    });
  });
});

test('a scheduled medication with no due time leads from home to its form', async () => {
  await renderApp({ activeShift: { medications: [buildMedication()] } });
  await pressButton('1 med has no due time');
  await pressButton('Lisinopril');
  expect(screen.getByRole('button', { name: 'Next due: Not set' })).toBeOnTheScreen();
});

test('Undo for a deleted medication is not shown under another patient', async () => {
  await renderApp({
    activeShift: {
      patients: [buildPatient(), buildPatient({ id: 'patient-2', bed: '9', alias: 'H.B.' })],
      medications: [buildMedication()],
      tasks: [buildTask({ patientId: 'patient-2', dueAt: OVERDUE_TIME })],
    },
  });
  await pressButton('See all');
  await pressButton('Lisinopril');
  await pressButton('Delete medication');
  await pressButton(/Repeat lactate/);
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});
