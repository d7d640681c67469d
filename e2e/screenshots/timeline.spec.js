import { test } from '../support/screenshotFixtures.js';
import {
  expectText,
  fillField,
  openDemoWard,
  openNewPatient,
  openPatient,
  pressButton,
} from '../support/steps.js';

test('no entries', async ({ page, saveScreenshot }) => {
  await openNewPatient(page);
  await expectText(page, 'Nothing logged yet');
  await saveScreenshot('empty');

  await pressButton(page, 'Generate SBAR');
  await expectText(page, 'Add a note or vitals first');
  await saveScreenshot('generate-without-entries');
});

test('typing the first note', async ({ page, saveScreenshot }) => {
  await openNewPatient(page);
  await fillField(page, 'Quick note', 'Shivering and flushed, temp 39.2, BP 118/74');
  await saveScreenshot('quick-note');

  await pressButton(page, 'Save note');
  await expectText(page, 'Saved note');
  await saveScreenshot('note-saved');
});

for (const [name, bed] of Object.entries({ urgent: '2', stable: '12' })) {
  test(`${name} patient`, async ({ page, saveScreenshot }) => {
    await openDemoWard(page);
    await openPatient(page, bed);
    await saveScreenshot(name);
  });
}

test('parser chips and note actions', async ({ page, saveScreenshot }) => {
  await openDemoWard(page);
  await openPatient(page, '2');
  await fillField(page, 'Quick note', 'bp 88/52 p 118 temp 387 sats 95 on 2L, denies chest pain');
  await page.getByRole('checkbox', { name: 'Save HR 118' }).click();
  await saveScreenshot('chips');
  await pressButton(page, 'Save note');
  await saveScreenshot('rejected-value');
  await pressButton(page, /denies chest pain/);
  await saveScreenshot('note-actions');
  await pressButton(page, 'Edit note');
  await saveScreenshot('edit-note');
  await pressButton(page, 'Close');
  await pressButton(page, /denies chest pain/);
  await pressButton(page, 'Move to another patient');
  await saveScreenshot('move-note');
  await pressButton(page, 'Close');
  await pressButton(page, /^\d+ urgent/);
  await saveScreenshot('urgent-flags');
});

test('a note past the length limit', async ({ page, saveScreenshot }) => {
  await openNewPatient(page);
  await fillField(page, 'Quick note', 'Slept well. '.repeat(900));
  await saveScreenshot('note-too-long');
});

test('scrolling, which collapses the header on a short screen', async ({
  page,
  saveScreenshot,
}) => {
  await openDemoWard(page);
  await openPatient(page, '2');
  await page.getByText('Urgent vitals').first().hover();
  await page.mouse.wheel(0, 100);
  await saveScreenshot('scrolled');
});
