import path from 'node:path';

import { expect } from '@playwright/test';

import { test as appTest } from './fixtures.js';
import { listControlViolations } from './listControlViolations.js';
import { SCREENSHOTS_DIRECTORY } from './settings.js';

// JavaScript drives the animations, so Playwright can neither finish nor observe them.
const ANIMATION_DELAY_MS = 600;

/**
 * Hides the dev menu. `saveScreenshot(name)` writes screenshots/PROJECT/FEATURE-NAME.png, where
 * FEATURE is the spec file's name, and checks every control of the captured state.
 */
export const test = appTest.extend({
  async context({ context }, runTest) {
    await context.addInitScript(() => {
      const styleSheet = new CSSStyleSheet();
      styleSheet.replaceSync('[data-testid="dev-menu"] { display: none !important }');
      document.adoptedStyleSheets.push(styleSheet);
    });
    await runTest(context);
  },

  async saveScreenshot({ page }, runTest, { project, file }) {
    const featureName = path.basename(file, '.spec.js');
    await runTest(async (name) => {
      await page.waitForTimeout(ANIMATION_DELAY_MS);
      await page.screenshot({
        path: path.join(SCREENSHOTS_DIRECTORY, project.name, `${featureName}-${name}.png`),
      });
      expect.soft(await listControlViolations(page), `Controls in ${name}`).toEqual([]);
    });
  },
});
