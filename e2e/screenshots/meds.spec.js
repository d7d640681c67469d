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

test('the first medications', async ({ page, saveScreenshot }) => {
  await openNewPatient(page);
  await openTab(page, 'Meds');
  await saveScreenshot('empty');

  await pressButton(page, 'Add medication');
  await pressButton(page, 'Save');
  await saveScreenshot('form-error');

  await fillField(page, 'Name', 'Piperacillin-tazobactam in sodium chloride 0.9%');
  await fillField(page, 'Dose', '4,5g in 100ml over 30 minutes');
  await pressButton(page, 'IV');
  await fillField(page, 'Frequency', 'every 8 hours until cultures are back');
  await pressButton(page, 'Set Last given to 1 h ago');
  await pickTime(page, 'Next due', '06:00');
  await pressButton(page, 'Save');
  await pressButton(page, 'Add medication');
  await fillField(page, 'Name', 'Ketorolac');
  await page.getByRole('radio', { name: 'Stopped' }).click();
  await pressButton(page, 'Save');
  await saveScreenshot('overlong-overdue');
});

test('giving a dose', async ({ page, saveScreenshot }) => {
  await openDemoWard(page);
  await openPatient(page, '2');
  await openTab(page, 'Meds');
  await saveScreenshot('list');

  await pressButton(page, 'Mark given: Cefepime');
  await saveScreenshot('repeat-dose');

  await pressButton(page, 'Record dose');
  await saveScreenshot('given');

  await pressButton(page, /^Cefepime/);
  await saveScreenshot('edit');
});
