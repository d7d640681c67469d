import { selectServiceMode } from '../support/devMenu.js';
import { test } from '../support/screenshotFixtures.js';
import { expectText, openDemoWard, openPatient, pressButton } from '../support/steps.js';

test.beforeEach(async ({ page }) => {
  await openDemoWard(page);
  await openPatient(page, '2');
});

test('dictating a note', async ({ page, saveScreenshot }) => {
  await pressButton(page, 'Dictate a note');
  await expectText(page, 'Denies chest pain.');
  await saveScreenshot('recording');
  await pressButton(page, 'Stop');
  await saveScreenshot('draft');
  await pressButton(page, 'Close');
  await saveScreenshot('draft-on-timeline');
});

test('failing transcription', async ({ page, saveScreenshot }) => {
  await selectServiceMode(page, 'Transcriber', 'failing');
  await pressButton(page, 'Dictate a note');
  await expectText(page, 'The transcript is behind');
  await saveScreenshot('behind');
  await pressButton(page, 'Stop');
  await saveScreenshot('failed-draft');
  await pressButton(page, 'Close');
  await saveScreenshot('failed-on-timeline');
});

test('silent recording', async ({ page, saveScreenshot }) => {
  await selectServiceMode(page, 'Transcriber', 'silent');
  await pressButton(page, 'Dictate a note');
  await saveScreenshot('listening');
  await pressButton(page, 'Stop');
  await saveScreenshot('no-speech');
  await pressButton(page, 'Discard');
  await saveScreenshot('discard');
});

test('denied microphone', async ({ page, saveScreenshot }) => {
  await selectServiceMode(page, 'Microphone', 'denied');
  await pressButton(page, 'Dictate a note');
  await saveScreenshot('denied');
});

test('unavailable microphone', async ({ page, saveScreenshot }) => {
  await selectServiceMode(page, 'Transcriber', 'no microphone');
  await pressButton(page, 'Dictate a note');
  await expectText(page, 'Type instead');
  await saveScreenshot('unavailable');
});

test('the last 30 s of a recording', async ({ page, saveScreenshot }) => {
  test.slow();
  await pressButton(page, 'Dictate a note');
  await expectText(page, 'Second bolus');
  await page.clock.runFor('04:30');
  await expectText(page, 'Stops in');
  await saveScreenshot('ending-soon');
});
