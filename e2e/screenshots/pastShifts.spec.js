import { test } from '../support/screenshotFixtures.js';
import { openDemoWard, openPatient, pressButton } from '../support/steps.js';

test('ending a shift', async ({ page, saveScreenshot }) => {
  await openDemoWard(page);
  await pressButton(page, 'Shift options');
  await saveScreenshot('menu');
  await pressButton(page, 'End shift');
  await saveScreenshot('end-confirmation');
  await pressButton(page, 'End shift');
  await saveScreenshot('home');
  await pressButton(page, /Night/);
  await saveScreenshot('patient-list');
  await openPatient(page, '2');
  await saveScreenshot('patient');
  await pressButton(page, 'Delete patient');
  await saveScreenshot('delete-patient');
});

test('swiping a shift', async ({ page, saveScreenshot }) => {
  await openDemoWard(page);
  await pressButton(page, 'Back');
  await page.getByRole('button', { name: /^Open shift/ }).hover({ position: { x: 300, y: 70 } });
  await page.mouse.down();
  await page.mouse.move(60, 200, { steps: 10 });
  await page.mouse.up();
  await saveScreenshot('swipe');
});
