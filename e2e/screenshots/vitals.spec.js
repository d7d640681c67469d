import { expect } from '@playwright/test';

import { test } from '../support/screenshotFixtures.js';
import {
  fillField,
  openDemoWard,
  openNewPatient,
  openPatient,
  openTab,
  pressButton,
} from '../support/steps.js';

const WIDEST_VALUES = ['208', '120', '204', '40,4', '88', '40', '10'];

function getTableRows(page) {
  return page.getByRole('button', { name: /^(yesterday )?\d\d:\d\d\. / });
}

test('the first entry', async ({ page, saveScreenshot }) => {
  await openNewPatient(page);
  await openTab(page, 'Vitals');
  await saveScreenshot('empty');

  await pressButton(page, 'Add vitals');
  await fillField(page, 'Temp', '101.3');
  await fillField(page, 'HR', '720');
  await fillField(page, 'Diastolic', '120');
  await fillField(page, 'Systolic', '80');
  await saveScreenshot('form-errors');

  for (const value of WIDEST_VALUES) {
    const focusedField = page.locator('input:focus');
    await focusedField.fill(value);
    const label = await focusedField.getAttribute('aria-label');
    await page.keyboard.press('Enter');
    await expect(page.getByRole('textbox', { name: label, exact: true })).not.toBeFocused();
  }
  await fillField(page, 'Oxygen support', '60 L high flow nasal cannula, FiO2 80%');
  await pressButton(page, 'Save');
  await saveScreenshot('one-entry');
  await getTableRows(page).last().scrollIntoViewIfNeeded();
  await page.clock.fastForward(20_000);
  await saveScreenshot('widest-row');
});

test('a shift of entries', async ({ page, saveScreenshot }) => {
  await openDemoWard(page);
  await openPatient(page, '2');
  await openTab(page, 'Vitals');
  await saveScreenshot('trends');
  await getTableRows(page).last().scrollIntoViewIfNeeded();
  await saveScreenshot('table');
  await getTableRows(page).last().click();
  await saveScreenshot('entry-actions');
  await pressButton(page, /Edit vitals/);
  await saveScreenshot('edit-form');
  await pressButton(page, 'Close');

  // A browser has no font scale, so a narrow window stands in for large text.
  await page.setViewportSize({ width: 320, height: 640 });
  await getTableRows(page).first().scrollIntoViewIfNeeded();
  await saveScreenshot('large-text-layout');
});
