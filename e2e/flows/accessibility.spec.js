import { expect } from '@playwright/test';

import { selectServiceMode } from '../support/devMenu.js';
import { test } from '../support/fixtures.js';
import { listControlViolations } from '../support/listControlViolations.js';
import {
  fillField,
  generateReport,
  openDemoWard,
  openPatient,
  openTab,
  pressButton,
} from '../support/steps.js';

// The screenshot fixture runs the same check on every other state.
async function expectAccessibleControls(page, screenName) {
  expect.soft(await listControlViolations(page), `Controls in ${screenName}`).toEqual([]);
}

async function checkOpenedScreen(page, { opener, closer }) {
  await pressButton(page, opener);
  await page.getByRole('button', { name: closer, exact: true }).click({ trial: true });
  await expectAccessibleControls(page, opener);
  await pressButton(page, closer);
}

const CONTROL_DEFECTS = {
  'no role': (element) => element.removeAttribute('role'),
  'no name': (element) => element.setAttribute('aria-label', ''),
  'a 47-point target': (element) => element.setAttribute('style', 'min-height: 0; height: 47px'),
};

for (const [description, applyDefect] of Object.entries(CONTROL_DEFECTS)) {
  test(`the check reports a control with ${description}`, async ({ page }) => {
    await page.getByRole('button', { name: 'Get started' }).evaluate(applyDefect);
    expect(await listControlViolations(page)).toHaveLength(1);
  });
}

test('controls on the shift screens have a role, a name and a 48-point target', async ({
  page,
}) => {
  await openDemoWard(page);
  await checkOpenedScreen(page, { opener: 'Add patient', closer: 'Close' });
  await checkOpenedScreen(page, { opener: 'Hand off', closer: 'Back' });
  await expectAccessibleControls(page, 'Patient list');
  await pressButton(page, 'Back');
  await checkOpenedScreen(page, { opener: 'See all', closer: 'Back' });
  await checkOpenedScreen(page, { opener: 'Settings', closer: 'Back' });
  await expectAccessibleControls(page, 'Shifts');
});

test('controls on the patient screens have a role, a name and a 48-point target', async ({
  page,
}) => {
  const openersByTab = { Vitals: 'Add vitals', Meds: 'Add medication', Tasks: 'Add task' };
  await openDemoWard(page);
  await openPatient(page, '2');
  await checkOpenedScreen(page, { opener: 'Dictate a note', closer: 'Close' });
  await expectAccessibleControls(page, 'Timeline');
  for (const [tabName, opener] of Object.entries(openersByTab)) {
    await openTab(page, tabName);
    await checkOpenedScreen(page, { opener, closer: 'Close' });
    await expectAccessibleControls(page, tabName);
  }
  await generateReport(page);
  await expectAccessibleControls(page, 'Report');
  await pressButton(page, 'Back');
  await openTab(page, 'Reports');
  await fillField(page, 'Quick note', 'BP 88/52');
  await expectAccessibleControls(page, 'Reports');
});

test.describe('with Reduce Motion', () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  test('the indeterminate progress bar does not animate', async ({ page }) => {
    await openDemoWard(page);
    await openPatient(page, '2');
    await selectServiceMode(page, 'Report service', 'slow');
    await pressButton(page, 'Generate SBAR');
    const progressBar = page.getByRole('progressbar');
    await progressBar.hover();
    const initialImage = await progressBar.screenshot();
    await page.clock.runFor(300);
    expect(initialImage.equals(await progressBar.screenshot())).toBe(true);
  });
});
