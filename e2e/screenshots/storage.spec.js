import { FULL_SHIFT_BYTE_LENGTH } from '../../src/store/persistence/sizeLimits.js';
import { selectServiceMode } from '../support/devMenu.js';
import { test } from '../support/screenshotFixtures.js';
import {
  acceptNotice,
  addQuickNote,
  endShift,
  expectText,
  openDemoWard,
  openPatient,
  pressButton,
  reloadApp,
} from '../support/steps.js';

function setPageVisibility(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

function breakStorageMethod(page, methodName) {
  return page.evaluate((name) => {
    Storage.prototype[name] = () => {
      throw new Error(`${name} failed`);
    };
  }, methodName);
}

/** Pads JSON that contains `text` to the shift's size limit, which would take minutes to type. */
function padToShiftLimit(page, text) {
  return page.evaluate(
    ([marker, byteLength]) => {
      const encodeText = TextEncoder.prototype.encode.bind(new TextEncoder());
      TextEncoder.prototype.encode = (json) =>
        encodeText(json.includes(marker) ? json.padEnd(byteLength) : json);
    },
    [text, FULL_SHIFT_BYTE_LENGTH],
  );
}

test('app lock', async ({ page, saveScreenshot }) => {
  await acceptNotice(page);
  await pressButton(page, 'Settings');
  await page.getByRole('switch', { name: 'App lock' }).click();
  await saveScreenshot('lock-enabled');
  await selectServiceMode(page, 'App lock check', 'rejecting');
  await setPageVisibility(page, 'hidden');
  await page.clock.fastForward('02:00');
  await setPageVisibility(page, 'visible');
  await expectText(page, 'Wardbrief is locked');
  await saveScreenshot('locked');
});

test('failed write', async ({ page, saveScreenshot }) => {
  await openDemoWard(page);
  await openPatient(page, '12');
  await breakStorageMethod(page, 'setItem');
  await addQuickNote(page, 'Awake, eating breakfast');
  await expectText(page, 'aren’t saved yet');
  await saveScreenshot('unsaved');
});

test('failed shift deletion', async ({ page, saveScreenshot }) => {
  await openDemoWard(page);
  await breakStorageMethod(page, 'setItem');
  await pressButton(page, 'Shift options');
  await pressButton(page, 'Delete shift');
  await pressButton(page, 'Delete');
  await expectText(page, 'Couldn’t delete the shift');
  await saveScreenshot('delete-failed');
});

test('full shift', async ({ page, saveScreenshot }) => {
  await openDemoWard(page);
  await openPatient(page, '12');
  await padToShiftLimit(page, 'Awake, eating breakfast');
  await addQuickNote(page, 'Awake, eating breakfast');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await expectText(page, 'This shift is full');
  await saveScreenshot('full-shift');
});

test('shift open for over 24 hours', async ({ page, saveScreenshot }) => {
  await openDemoWard(page);
  await pressButton(page, 'Back');
  await page.clock.fastForward('13:00:00');
  await saveScreenshot('overlong-shift');
});

test('damaged past shift', async ({ page, saveScreenshot }) => {
  await openDemoWard(page);
  await endShift(page);
  await reloadApp(page);
  await breakStorageMethod(page, 'getItem');
  await pressButton(page, /Night/);
  await saveScreenshot('damaged-shift');
});

test('shortening retention', async ({ page, saveScreenshot }) => {
  await openDemoWard(page);
  await endShift(page);
  await page.clock.fastForward('48:00:00');
  await pressButton(page, 'Settings');
  await pressButton(page, /^Keep past shifts/);
  await saveScreenshot('retention');
  await page.getByRole('radio', { name: '1 day' }).click();
  await saveScreenshot('retention-confirmation');
});
