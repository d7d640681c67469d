import { test } from '../support/screenshotFixtures.js';
import {
  addPatient,
  addQuickNote,
  endShift,
  expectText,
  generateReport,
  openDemoWard,
  openPatient,
  pressButton,
} from '../support/steps.js';

const UNSUPPORTED_SECTIONS = {
  situation: 'Lactate 9.9.',
  background: 'None.',
  assessment: 'None.',
  recommendation: 'None.',
};

test.beforeEach(({ page }) => openDemoWard(page));

test('generating every report', async ({ page, saveScreenshot }) => {
  await pressButton(page, 'Hand off');
  await saveScreenshot('not-generated');
  await openPatient(page, '9');
  await saveScreenshot('no-report');
  await pressButton(page, 'Back');
  await pressButton(page, 'Generate all');
  await expectText(page, '5 of 5 reports ready');
  await saveScreenshot('ready');
});

test('mixed statuses', async ({ page, saveScreenshot }) => {
  await addPatient(page, { bed: '14', alias: 'K.L.' });
  await openPatient(page, '12');
  await generateReport(page);
  await pressButton(page, 'Back');
  await addQuickNote(page, 'Eating breakfast');
  await pressButton(page, 'Back');
  await pressButton(page, 'Hand off');
  await saveScreenshot('out-of-date');

  await page.route('**/sbar', async (route) => {
    const { bed } = route.request().postDataJSON();
    if (bed === '9') await route.fulfill({ json: UNSUPPORTED_SECTIONS });
    else if (bed === '11B') await route.abort();
    else if (bed !== '4A') await route.fallback();
  });
  await pressButton(page, 'Generate all');
  await expectText(page, '2 of 6 reports ready');
  await saveScreenshot('mixed');
});

test('carrying patients over', async ({ page, saveScreenshot }) => {
  await endShift(page);
  await page.clock.fastForward('12:20:00');
  await pressButton(page, 'Start shift');
  await pressButton(page, 'Select all');
  await page.getByRole('checkbox', { name: /^Bed 9/ }).click();
  await saveScreenshot('carry-over');
  await pressButton(page, 'Start shift with 4 patients');
  await saveScreenshot('carried-list');
  await openPatient(page, '2');
  await saveScreenshot('carried-patient');
  await pressButton(page, /^Check against the chart/);
  await saveScreenshot('chart-check');
  await pressButton(page, 'They match the chart');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await saveScreenshot('carried-home');
  await pressButton(page, /have no due time/);
  await saveScreenshot('untimed-meds');
});
