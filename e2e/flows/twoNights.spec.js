import { expect } from '@playwright/test';

import { test } from '../support/fixtures.js';
import {
  addQuickNote,
  copyText,
  expectText,
  generateReport,
  openDemoWard,
  openPatient,
  openTab,
  pressButton,
  reloadApp,
} from '../support/steps.js';

test('a nurse works two nights running with the same patients', async ({ page }) => {
  await test.step('hand off the first night', async () => {
    await openDemoWard(page);
    await pressButton(page, 'Hand off');
    await pressButton(page, 'Generate all');
    await expectText(page, '5 of 5 reports ready');
    const handoffText = await copyText(page, 'Copy all');
    expect(handoffText.match(/^Bed \w+/gm)).toEqual([
      'Bed 2',
      'Bed 9',
      'Bed 4A',
      'Bed 11B',
      'Bed 12',
    ]);
    await pressButton(page, 'End shift');
    await pressButton(page.getByRole('alertdialog'), 'End shift');
    await expectText(page, 'Past shifts');
  });

  await test.step('carry four patients into the second night', async () => {
    await page.clock.fastForward('12:20:00');
    await expect(page.getByRole('status')).toBeHidden();
    await reloadApp(page);
    await pressButton(page, 'Start shift');
    await pressButton(page, 'Select all');
    await page.getByRole('checkbox', { name: /^Bed 11B/ }).click();
    await pressButton(page, 'Start shift with 4 patients');
    await openPatient(page, '2');
    await expectText(page, 'Nothing logged yet');
    await openTab(page, 'Meds');
    await expectText(page, 'Cefepime');
  });

  await test.step('report on the second night', async () => {
    await addQuickNote(page, 'Settled, BP 118/70');
    await generateReport(page);
    const reportText = await copyText(page, 'Copy');
    expect(reportText).toContain('Check against the chart');
    expect(reportText).toContain('Allergies: Penicillin (hives)');
    expect(reportText).toContain('BP 118/70');
    expect(reportText).not.toContain('86/50');
  });
});
