import { test } from '../support/screenshotFixtures.js';
import {
  expectText,
  fillField,
  openDemoWard,
  openPatient,
  pressButton,
  startFirstShift,
} from '../support/steps.js';

test('adding the first patient', async ({ page, saveScreenshot }) => {
  await startFirstShift(page);
  await saveScreenshot('empty');

  await pressButton(page, 'Add patient');
  await saveScreenshot('add');

  await pressButton(page, 'Save');
  await expectText(page, 'Enter a bed or room');
  await saveScreenshot('add-errors');

  await fillField(page, 'Bed', '4A');
  await pressButton(page, /^(Back|Close)$/);
  await expectText(page, 'Discard your changes?');
  await saveScreenshot('discard');
});

test('patient list', async ({ page, saveScreenshot }) => {
  await openDemoWard(page);
  await saveScreenshot('list');
});

test('editing a patient', async ({ page, saveScreenshot }) => {
  await openDemoWard(page);
  await openPatient(page, '2');
  await pressButton(page, 'Edit patient');
  await saveScreenshot('edit');

  await page.getByRole('textbox', { name: 'Background history' }).scrollIntoViewIfNeeded();
  await saveScreenshot('edit-scrolled');
});
