import { test as baseTest, expect } from '@playwright/test';

import { API_PATH, API_PORT, HOST } from './settings.js';

const START_TIME = new Date('2027-01-08T06:40:00-05:00');

function forwardToBackend(route) {
  const backendPath = new URL(route.request().url()).pathname.slice(API_PATH.length);
  return route.continue({ url: `http://${HOST}:${API_PORT}${backendPath}` });
}

async function emulateSafeArea(page, insets) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** `page` shows a fresh install whose clock runs from 06:40. An uncaught error fails the test. */
export const test = baseTest.extend({
  safeAreaInsets: [{}, { option: true }],

  async page({ page, safeAreaInsets }, runTest) {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await page.route(`${API_PATH}/**`, forwardToBackend);
    // setFixedTime would stall animations, which measure their progress with Date.now().
    await page.clock.install({ time: START_TIME });
    await emulateSafeArea(page, safeAreaInsets);
    await page.goto('/');

    await runTest(page);

    expect(pageErrors).toEqual([]);
  },
});
