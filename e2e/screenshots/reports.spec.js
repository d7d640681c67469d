import { selectServiceMode } from '../support/devMenu.js';
import { test } from '../support/screenshotFixtures.js';
import {
  expectText,
  generateReport,
  openDemoWard,
  openPatient,
  openTab,
  pressButton,
} from '../support/steps.js';

test.beforeEach(async ({ page }) => {
  await openDemoWard(page);
  await openPatient(page, '2');
});

test('generating the first report', async ({ page, saveScreenshot }) => {
  await openTab(page, 'Reports');
  await expectText(page, 'No report yet');
  await saveScreenshot('tab-empty');

  await generateReport(page);
  await saveScreenshot('ai-draft');

  await page.getByRole('heading', { name: 'Recommendation' }).scrollIntoViewIfNeeded();
  await pressButton(page, 'Copy');
  await expectText(page, 'Copied');
  await saveScreenshot('copied');
});

test('saved reports', async ({ page, saveScreenshot }) => {
  await generateReport(page);
  await pressButton(page, 'Back');
  await generateReport(page);
  await pressButton(page, 'Back');
  await openTab(page, 'Reports');
  await saveScreenshot('tab');
});

test('slow service', async ({ page, saveScreenshot }) => {
  await selectServiceMode(page, 'Report service', 'slow');
  await pressButton(page, 'Generate SBAR');
  await expectText(page, 'Writing your report');
  await saveScreenshot('progress');
});

test('unreachable service', async ({ page, saveScreenshot }) => {
  await selectServiceMode(page, 'Report service', 'unreachable');
  await pressButton(page, 'Generate SBAR');
  await expectText(page, "Can't reach report service");
  await saveScreenshot('unreachable');

  await pressButton(page, 'Build offline draft');
  await expectText(page, /^Offline draft/);
  await saveScreenshot('offline-draft');
});

test('malformed response', async ({ page, saveScreenshot }) => {
  await selectServiceMode(page, 'Report service', 'malformed');
  await pressButton(page, 'Generate SBAR');
  await expectText(page, 'Retry');
  await saveScreenshot('malformed');
});
