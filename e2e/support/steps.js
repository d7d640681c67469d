import { expect } from '@playwright/test';

import { loadDemoWard } from './devMenu.js';

export async function pressButton(container, name) {
  await container.getByRole('button', { name, exact: true }).click();
}

export async function fillField(page, name, text) {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Sets the empty time field `label` to `clockTime`, as HH:mm. */
export async function pickTime(page, label, clockTime) {
  await pressButton(page, `${label}: Not set`);
  await page.getByLabel(`${label} picker`).fill(clockTime);
  await pressButton(page, 'Done');
}

/** Ignores text on the screens that stay mounted below the current one. */
export async function expectText(page, text) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

export async function acceptNotice(page) {
  await pressButton(page, 'Get started');
}

/** Goes from a fresh install to the empty patient list. */
export async function startFirstShift(page) {
  await acceptNotice(page);
  await pressButton(page, 'Start shift');
  await pressButton(page.getByRole('dialog'), 'Start shift');
  await expectText(page, 'No patients yet');
}

/** Goes from a fresh install to the patient list of the demo ward. */
export async function openDemoWard(page) {
  await acceptNotice(page);
  await loadDemoWard(page);
  await openActiveShift(page);
}

export async function openActiveShift(page) {
  await pressButton(page, /^Open shift/);
}

export async function addPatient(page, { bed, alias }) {
  await pressButton(page, 'Add patient');
  await fillField(page, 'Bed', bed);
  await fillField(page, 'Initials or alias', alias);
  await pressButton(page, 'Save');
}

export async function openPatient(page, bed) {
  await pressButton(page, new RegExp(`^Bed ${bed}\\b`));
}

/** Goes from a fresh install to the empty Timeline of "Bed 4A · J.D.". */
export async function openNewPatient(page) {
  await startFirstShift(page);
  await addPatient(page, { bed: '4A', alias: 'J.D.' });
  await openPatient(page, '4A');
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name }).click();
}

export async function addQuickNote(page, text) {
  await fillField(page, 'Quick note', text);
  await pressButton(page, 'Save note');
}

export async function generateReport(page) {
  await pressButton(page, 'Generate SBAR');
  await expect(page.getByRole('button', { name: 'Copy', exact: true })).toBeEnabled();
}

/** Presses the button `buttonName` and returns the text that it copied. */
export async function copyText(page, buttonName) {
  await pressButton(page, buttonName);
  await expectText(page, 'Copied');
  return page.evaluate(() => navigator.clipboard.readText());
}

/** Goes from the patient list to home. */
export async function endShift(page) {
  await pressButton(page, 'Shift options');
  await pressButton(page, 'End shift');
  await pressButton(page.getByRole('alertdialog'), 'End shift');
  await expectText(page, 'Past shifts');
}

export async function reloadApp(page) {
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Shifts', exact: true })).toBeVisible();
}
