import { selectServiceMode } from '../support/devMenu.js';
import { test } from '../support/screenshotFixtures.js';
import {
  addQuickNote,
  expectText,
  fillField,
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
  await addQuickNote(page, 'Step-down bed is ready');
  await openTab(page, 'Reports');
  await saveScreenshot('tab');
  await pressButton(page, 'Open');
  await saveScreenshot('outdated');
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

test('record too long', async ({ page, saveScreenshot }) => {
  await page.route('**/sbar', (route) =>
    route.fulfill({ status: 413, json: { error: { code: 'RECORD_TOO_LONG' } } }),
  );
  await pressButton(page, 'Generate SBAR');
  await expectText(page, 'Too much for the AI to read');
  await saveScreenshot('too-long');
});

test('unsupported number', async ({ page, saveScreenshot }) => {
  const json = {
    situation: '67-year-old, febrile and hypotensive overnight. Dr K is aware.',
    background: 'Cefepime and metronidazole started overnight.',
    assessment:
      'BP fell to 86/50, now 94/56 after a bolus. Temp peaked at 39.3 °C, now 38.7 °C. Lactate 4.3.',
    recommendation: 'Keep NPO. If systolic goes under 90 again, call rapid response.',
  };
  await page.route('**/sbar', (route) => route.fulfill({ json }));
  await generateReport(page);
  await page.getByText('[check]').scrollIntoViewIfNeeded();
  await saveScreenshot('unsupported');
  await pressButton(page, /Review$/);
  await fillField(page, 'Correct it to', '3.4');
  await saveScreenshot('review');
  await pressButton(page, 'Save correction');
  await pressButton(page, /Sources$/);
  await saveScreenshot('sources');
  await pressButton(page, 'Close');
  await pressButton(page, 'Edit Assessment');
  await saveScreenshot('edit-section');
});
