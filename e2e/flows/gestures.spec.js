import { expect } from '@playwright/test';

import { test } from '../support/fixtures.js';
import { openDemoWard, openPatient, pressButton, startFirstShift } from '../support/steps.js';

test('the second tap of a double tap does not press a control of the next screen', async ({
  page,
}) => {
  await startFirstShift(page);
  await page.getByRole('button', { name: 'Add patient' }).dblclick({ delay: 30 });
  await expect(page.getByRole('textbox', { name: 'Code status' })).toHaveValue('');
});

test('a long press on a note opens its actions once', async ({ page }) => {
  await openDemoWard(page);
  await openPatient(page, '2');
  await page.getByText(/^bolus is in/).click({ delay: 1200 });
  await expect(page.getByText('Edit note')).toHaveCount(1);
  await pressButton(page, 'Edit note');
  await expect(page.getByRole('textbox', { name: 'Note text' })).toHaveValue(/^bolus is in/);
});

test('a swipe on the shift reveals End shift', async ({ page }) => {
  await openDemoWard(page);
  await pressButton(page, 'Back');
  await page.getByRole('button', { name: /^Open shift/ }).hover({ position: { x: 320, y: 70 } });
  await page.mouse.down();
  await page.mouse.move(60, 150, { steps: 10 });
  await page.mouse.up();
  await page.getByText('End shift').click();
  await expect(page.getByRole('alertdialog')).toContainText('It becomes read-only');
});
