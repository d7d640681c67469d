import { test } from '../support/screenshotFixtures.js';
import {
  addPatient,
  expectText,
  fillField,
  openDemoWard,
  openPatient,
  pressButton,
  startFirstShift,
} from '../support/steps.js';

async function openNewPatient(page) {
  await startFirstShift(page);
  await addPatient(page, { bed: '4A', alias: 'J.D.' });
  await openPatient(page, '4A');
}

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
