import { expect } from '@playwright/test';

import { test } from '../support/fixtures.js';
import { API_PATH } from '../support/settings.js';
import {
  addQuickNote,
  generateReport,
  openDemoWard,
  openPatient,
  pressButton,
} from '../support/steps.js';

// On a phone these files are part of the app.
const BUNDLE_PATH_PATTERN = /^\/($|_expo\/|assets\/|favicon)/;

test('from start-up to a copied report, the app contacts only its own backend', async ({
  page,
  baseURL,
}) => {
  const requestPaths = [];
  page.on('request', (request) => requestPaths.push(request.url().replace(baseURL, '')));
  await page.reload();

  await openDemoWard(page);
  await openPatient(page, '2');
  await addQuickNote(page, 'HR 72');
  await generateReport(page);
  await pressButton(page, 'Copy');

  expect(requestPaths.filter((path) => !BUNDLE_PATH_PATTERN.test(path))).toEqual([
    `${API_PATH}/sbar`,
  ]);
});
