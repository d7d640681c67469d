import { expect } from '@playwright/test';
import times from 'lodash/times.js';

import { test } from '../support/fixtures.js';
import { addQuickNote, generateReport, openNewPatient, pressButton } from '../support/steps.js';

const NOTE_LINES = times(200, (index) => `Drain output ${101 + index} mL`);
const SCROLL_DISTANCE = 5000;

async function expectReachableByScrolling(page, locator) {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height / 2);
  await expect(async () => {
    await page.mouse.wheel(0, SCROLL_DISTANCE);
    await expect(locator).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
}

test.beforeEach(async ({ page }) => {
  const json = {
    situation: 'Drain in place.',
    background: 'After surgery.',
    assessment: NOTE_LINES.join('\n'),
    recommendation: 'Keep measuring.',
  };
  await page.route('**/sbar', (route) => route.fulfill({ json }));
  await openNewPatient(page);
  await addQuickNote(page, NOTE_LINES.join('. '));
  await generateReport(page);
});

test('a long report scrolls to its last line', async ({ page }) => {
  await expectReachableByScrolling(page, page.getByText('Keep measuring.'));
});

test('Sources of a long report scrolls to its last claim', async ({ page }) => {
  await pressButton(page, /Sources$/);
  await expectReachableByScrolling(
    page,
    page.getByRole('dialog').getByText('300 mL', { exact: true }),
  );
});
