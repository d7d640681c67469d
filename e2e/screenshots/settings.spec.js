import { test } from '../support/screenshotFixtures.js';
import { acceptNotice, pressButton } from '../support/steps.js';

test.beforeEach(async ({ page }) => {
  await acceptNotice(page);
  await pressButton(page, 'Settings');
});

test('settings and its pages', async ({ page, saveScreenshot }) => {
  await saveScreenshot('list');
  await pressButton(page, /^Appearance/);
  await saveScreenshot('appearance');
  await pressButton(page, 'Close');
  await pressButton(page, /^Critical thresholds/);
  await saveScreenshot('thresholds');
  await pressButton(page, 'Back');
  await pressButton(page, /^Privacy notice/);
  await saveScreenshot('privacy');
  await pressButton(page, 'Back');
  await pressButton(page, 'Delete all data');
  await saveScreenshot('delete-all');
});
