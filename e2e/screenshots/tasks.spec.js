import { test } from '../support/screenshotFixtures.js';
import {
  fillField,
  openDemoWard,
  openNewPatient,
  openPatient,
  openTab,
  pickTime,
  pressButton,
} from '../support/steps.js';

test('the first tasks', async ({ page, saveScreenshot }) => {
  await openNewPatient(page);
  await openTab(page, 'Tasks');
  await saveScreenshot('empty');

  await pressButton(page, 'Add task');
  await pressButton(page, 'Save');
  await saveScreenshot('form-error');

  await fillField(
    page,
    'Task',
    'Call interventional radiology about the drain, then update the family and the surgical registrar',
  );
  await pickTime(page, 'Due time', '05:15');
  await pressButton(page, 'Save');
  await pressButton(page, 'Add task');
  await fillField(page, 'Task', 'Daily weight');
  await pressButton(page, 'Save');
  await saveScreenshot('overlong-overdue');
});

test('three groups', async ({ page, saveScreenshot }) => {
  await openDemoWard(page);
  await openPatient(page, '2');
  await openTab(page, 'Tasks');
  await saveScreenshot('list');

  await pressButton(page, /^Repeat lactate/);
  await saveScreenshot('edit');

  await pressButton(page, 'Close');
  await page.getByRole('checkbox', { name: 'Repeat lactate' }).click();
  await saveScreenshot('completed');
});
