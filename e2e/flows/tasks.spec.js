import { expect } from '@playwright/test';
import times from 'lodash/times.js';

import { test } from '../support/fixtures.js';
import { fillField, openNewPatient, openTab, pressButton } from '../support/steps.js';

// The drag activates on an animation frame after the pointer goes down.
const DRAG_ACTIVATION_DELAY_MS = 300;

async function openTaskList(page, titles) {
  await openNewPatient(page);
  await openTab(page, 'Tasks');
  for (const title of titles) {
    await pressButton(page, 'Add task');
    await fillField(page, 'Task', title);
    await pressButton(page, 'Save');
    await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
  }
}

function getHandle(page, title) {
  return page.getByRole('button', { name: `Reorder ${title}`, exact: true });
}

/** Drags the task `title` to the vertical centre of `target`, and keeps the pointer down. */
async function startDrag(page, title, target) {
  await getHandle(page, title).hover();
  const handleBox = await getHandle(page, title).boundingBox();
  const targetBox = await target.boundingBox();
  await page.mouse.down();
  await page.waitForTimeout(DRAG_ACTIVATION_DELAY_MS);
  await page.mouse.move(handleBox.x + handleBox.width / 2, targetBox.y + targetBox.height / 2, {
    steps: 20,
  });
}

function listTaskTitles(page) {
  return page
    .getByRole('checkbox')
    .evaluateAll((elements) => elements.map((element) => element.ariaLabel));
}

test('dragging a handle reorders its group', async ({ page }) => {
  await openTaskList(page, ['Bloods', 'Dressing', 'Walk']);

  await startDrag(page, 'Bloods', getHandle(page, 'Walk'));
  await page.mouse.up();

  await expect.poll(() => listTaskTitles(page)).toEqual(['Dressing', 'Walk', 'Bloods']);
});

test('dragging to the bottom edge scrolls the list', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 560 });
  await openTaskList(
    page,
    times(9, (index) => `Task ${index + 1}`),
  );
  await expect(getHandle(page, 'Task 9')).not.toBeInViewport();

  await startDrag(page, 'Task 1', page.getByRole('button', { name: 'Generate SBAR' }));

  await expect(getHandle(page, 'Task 9')).toBeInViewport();
});
