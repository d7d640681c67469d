import { expect } from '@playwright/test';

import { test } from '../support/fixtures.js';
import { API_PATH } from '../support/settings.js';
import {
  addQuickNote,
  copyText,
  expectText,
  generateReport,
  openActiveShift,
  openNewPatient,
  openPatient,
  openTab,
  pressButton,
} from '../support/steps.js';

const NOTE_TEXT = 'Shivering and flushed, temp 39.2, BP 118/74';
const REPORT_PATTERN = /^Bed 4A.*J\.D\.[^]*\nS:[^]+\nB:[^]+\nA:[^]+\nR:[^]+/;

test.beforeEach(async ({ page }) => {
  await openNewPatient(page);
  await addQuickNote(page, NOTE_TEXT);
});

test('a typed note becomes a copied report, and both survive a reload', async ({ page }) => {
  await test.step('the backend generates the report', async () => {
    const responsePromise = page.waitForResponse('**/sbar');
    await generateReport(page);
    expect((await responsePromise).status()).toBe(200);
  });

  await test.step('the clipboard receives the report', async () => {
    const reportText = await copyText(page, 'Copy');
    expect(reportText).toMatch(REPORT_PATTERN);
    expect(reportText).toContain('39.2');
  });

  await test.step('the note and the report are present after a reload', async () => {
    await page.reload();
    await openActiveShift(page);
    await openPatient(page, '4A');
    await expectText(page, NOTE_TEXT);
    await openTab(page, 'Reports');
    await expectText(page, 'AI draft');
  });
});

test('a network failure leads to an offline draft', async ({ page }) => {
  await page.route(`${API_PATH}/sbar`, (route) => route.abort('internetdisconnected'));

  await pressButton(page, 'Generate SBAR');
  await expectText(page, "Can't reach report service");
  await pressButton(page, 'Build offline draft');

  expect(await copyText(page, 'Copy')).toMatch(REPORT_PATTERN);
});

test('Share passes the report to the share sheet', async ({ page }) => {
  await generateReport(page);

  await pressButton(page, 'Share');

  await expect(
    page.getByRole('dialog', { name: 'Share preview' }).getByRole('paragraph'),
  ).toHaveText(REPORT_PATTERN);
});
