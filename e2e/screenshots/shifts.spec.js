import { loadDemoWard } from '../support/devMenu.js';
import { test } from '../support/screenshotFixtures.js';
import {
  acceptNotice,
  endShift,
  expectText,
  openActiveShift,
  pressButton,
} from '../support/steps.js';

test.beforeEach(({ page }) => acceptNotice(page));

test('starting the first shift', async ({ page, saveScreenshot }) => {
  await expectText(page, 'No shift yet');
  await saveScreenshot('empty');

  await pressButton(page, 'Start shift');
  await saveScreenshot('start');

  await pressButton(page, /^Start time:/);
  await saveScreenshot('start-time-picker');
});

test('active shift', async ({ page, saveScreenshot }) => {
  await loadDemoWard(page);
  await expectText(page, 'Active');
  await saveScreenshot('active');
});

test('active shift and past shifts', async ({ page, saveScreenshot }) => {
  for (const interval of ['12:00:00', '12:00:00', '24:00:00']) {
    await loadDemoWard(page);
    await openActiveShift(page);
    await endShift(page);
    await page.clock.fastForward(interval);
  }
  await loadDemoWard(page);
  await saveScreenshot('active-and-past');
});
