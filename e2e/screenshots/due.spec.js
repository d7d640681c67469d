import { loadDemoWard, selectServiceMode } from '../support/devMenu.js';
import { test } from '../support/screenshotFixtures.js';
import {
  acceptNotice,
  addPatient,
  fillField,
  openPatient,
  openTab,
  pickTime,
  pressButton,
  startFirstShift,
} from '../support/steps.js';

async function pressRemindersSwitch(page) {
  await pressButton(page, 'Settings');
  await page.getByRole('switch', { name: /Reminders/ }).click();
}

test('the demo ward', async ({ page, saveScreenshot }) => {
  await acceptNotice(page);
  await loadDemoWard(page);
  await saveScreenshot('home');
  await pressButton(page, 'See all');
  await saveScreenshot('list');
  await pressButton(page, 'Back');
  await page.clock.fastForward('01:30:00');
  await saveScreenshot('more-overdue');
  await pressRemindersSwitch(page);
  await saveScreenshot('reminders-on');
});

test('an overlong item, then none', async ({ page, saveScreenshot }) => {
  await startFirstShift(page);
  await addPatient(page, { bed: 'ICU-12B', alias: 'Mrs J.D. by window' });
  await openPatient(page, 'ICU-12B');
  await openTab(page, 'Tasks');
  await pressButton(page, 'Add task');
  await fillField(page, 'Task', 'Call interventional radiology about the drain, then the family');
  await pickTime(page, 'Due time', '05:15');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, 'See all');
  await saveScreenshot('overlong');
  await pressButton(page, /^Call interventional/);
  await page.getByRole('checkbox').click();
  await pressButton(page, 'Back');
  await saveScreenshot('empty');
  await pressButton(page, 'Back');
  await selectServiceMode(page, 'Notifications', 'denied');
  await pressRemindersSwitch(page);
  await saveScreenshot('reminders-denied');
  await pressButton(page, 'Back');
  await saveScreenshot('home-empty-denied');
});
