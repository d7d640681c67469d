import { test } from '../support/screenshotFixtures.js';
import { acceptNotice, expectText, startFirstShift } from '../support/steps.js';

test('first-run notice', async ({ page, saveScreenshot }) => {
  await expectText(page, 'Get started');
  await saveScreenshot('notice');
});

test('unreadable storage', async ({ page, saveScreenshot }) => {
  await startFirstShift(page);
  await page.addInitScript(() => {
    for (const key of Object.keys(localStorage)) localStorage.setItem(key, 'invalid JSON');
  });
  await page.reload();
  await expectText(page, 'open your records');
  await saveScreenshot('recovery');
});

test('render error', async ({ page, saveScreenshot }) => {
  // Home formats the weekday while it renders.
  await page.evaluate(() => delete Date.prototype.getDay);
  await acceptNotice(page);
  await expectText(page, 'Something went wrong');
  await saveScreenshot('crash');
});
