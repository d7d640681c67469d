import { defineConfig } from '@playwright/test';

import {
  API_PATH,
  API_PORT,
  EXPORT_DIRECTORY,
  HOST,
  RESULTS_DIRECTORY,
  WEB_PORT,
} from './e2e/support/settings.js';
import { findChromium } from './scripts/findChromium.js';

const PHONES = [
  { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } },
  { viewport: { width: 360, height: 640 }, safeAreaInsets: { top: 24, bottom: 16 } },
];

const screenshotProjects = PHONES.flatMap((phone) =>
  ['light', 'dark'].map((colorScheme) => ({
    name: `${colorScheme}-${phone.viewport.width}`,
    testDir: 'e2e/screenshots',
    use: { ...phone, colorScheme, deviceScaleFactor: 2 },
  })),
);

export default defineConfig({
  outputDir: RESULTS_DIRECTORY,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90000,
  expect: { timeout: 15000 },
  use: {
    baseURL: `http://${HOST}:${WEB_PORT}`,
    launchOptions: { executablePath: findChromium() },
    actionTimeout: 15000,
    locale: 'en-GB',
    timezoneId: 'America/New_York',
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows', use: { viewport: PHONES[0].viewport } },
    ...screenshotProjects,
  ],
  webServer: [
    {
      command: 'node dev/server.js',
      url: `http://${HOST}:${API_PORT}/health`,
      // Blank values override the developer's .env, so the backend always uses the fake models.
      env: {
        HOST,
        PORT: String(API_PORT),
        LLM_BASE_URL: '',
        LLM_MODEL: '',
        LLM_API_KEY: '',
        STT_BASE_URL: '',
        STT_MODEL: '',
        STT_API_KEY: '',
      },
    },
    {
      command: [
        `npx expo export --platform web --no-minify --output-dir "${EXPORT_DIRECTORY}" dev`,
        `npx sirv "${EXPORT_DIRECTORY}" --quiet`,
      ].join(' && '),
      url: `http://${HOST}:${WEB_PORT}`,
      timeout: 600000,
      env: { HOST, PORT: String(WEB_PORT), EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: API_PATH },
    },
  ],
});
