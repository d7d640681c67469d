import { fireEvent, screen } from '@testing-library/react-native';

import { buildMedication } from '../../../test/factories.js';
import { renderPatientDetail } from '../../../test/renderApp.js';
import { advanceTime, openTab, pickClockTime, pressButton } from '../../../test/userActions.js';

const cefepime = buildMedication({
  name: 'Cefepime',
  frequency: 'q8h',
  nextDueAt: new Date('2027-01-09T06:00').toISOString(),
});
const heparin = buildMedication({
  name: 'Heparin',
  nextDueAt: new Date('2027-01-09T08:00').toISOString(),
});

async function openMedsTab(medications = [cefepime, heparin]) {
  const app = await renderPatientDetail({ activeShift: { medications } });
  await openTab('Meds');
  return app;
}

test('an overdue dose reads "not recorded as given"', async () => {
  await openMedsTab();
  expect(screen.getByText('Due 06:00, not recorded as given')).toBeOnTheScreen();
});

test('a PRN dose is never overdue', async () => {
  await openMedsTab([{ ...cefepime, frequency: 'q8h PRN' }]);
  expect(screen.queryByText(/not recorded as given/)).toBeNull();
});

test.each(['held', 'stopped'])('a %s medication offers no Mark given', async (status) => {
  await openMedsTab([{ ...cefepime, status }]);
  expect(screen.queryByRole('button', { name: /^Mark given/ })).toBeNull();
});

test.each([
  ['Cefepime', 'Cefepime given 06:40 · Next due 14:00'],
  ['Heparin', 'Heparin given 06:40 · Next due cleared'],
])('marking %s given shows %j', async (name, expectedMessage) => {
  await openMedsTab();
  await pressButton(`Mark given: ${name}`);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('Undo restores the last-given and due times', async () => {
  const { getRecord } = await openMedsTab();
  await pressButton('Mark given: Cefepime');
  await pressButton('Undo');
  expect(getRecord().medications).toEqual([cefepime, heparin]);
});

test.each(['Cefepime', 'Heparin'])(
  'a double tap whose second tap lands on %s records one dose',
  async (name) => {
    const { getRecord } = await openMedsTab();
    fireEvent.press(screen.getByRole('button', { name: 'Mark given: Cefepime' }));
    await advanceTime(200);
    await pressButton(`Mark given: ${name}`);
    expect(screen.getByText('Last given 06:40 · Next 14:00')).toBeOnTheScreen();
    expect(getRecord().medications[1]).toEqual(heparin);
  },
);

test.each([
  ['Cancel', 'Last given 06:40 · Next 14:00'],
  ['Record dose', 'Last given 06:40 · Next 22:00'],
])('a repeated dose asks first, and %s leaves %j', async (buttonName, expectedText) => {
  await openMedsTab();
  await pressButton('Mark given: Cefepime');
  await pressButton('Mark given: Cefepime');
  await pressButton(buttonName);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a dose long before its due time asks first, naming the new due time', async () => {
  await openMedsTab([{ ...cefepime, nextDueAt: new Date('2027-01-09T13:00').toISOString() }]);
  await pressButton('Mark given: Cefepime');
  expect(screen.getByText(/isn’t due until 13:00.*moves next due to 21:00/)).toBeOnTheScreen();
});

test("a due time just after the last dose is tomorrow's, not overdue", async () => {
  await openMedsTab([{ ...heparin, lastGivenAt: new Date('2027-01-09T05:55').toISOString() }]);
  await pressButton(/^Heparin/);
  await pickClockTime('Next due', '06:00');
  expect(screen.getByText('Tomorrow 06:00')).toBeOnTheScreen();
});

test("opening a medication's form removes Undo for its dose", async () => {
  await openMedsTab();
  await pressButton('Mark given: Cefepime');
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  await pressButton(/^Cefepime/);
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});
