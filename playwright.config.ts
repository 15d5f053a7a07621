import { defineConfig } from '@playwright/test';
import { join } from 'node:path';
import which from 'which';

import {
  API_PORT,
  API_URL,
  DATABASE_URL,
  MAIL_DIRECTORY,
  PREVIEW_PORT,
  PREVIEW_URL,
  REDIS_URL,
  ROOT_DIRECTORY,
  RUN_DIRECTORY,
} from './e2e/support/environment';

const PYTHON = 'poetry -C backend run python';
const VITE_OPTIONS = `--config dev/preview/vite.config.mts --outDir "${join(RUN_DIRECTORY, 'preview')}"`;
const STARTUP_TIMEOUT_MS = 300_000;

export default defineConfig({
  outputDir: join(RUN_DIRECTORY, 'results'),
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  workers: 1,
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    locale: 'en-US',
    timezoneId: 'America/Recife',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH || which.sync('chromium'),
      args: ['--disable-gpu'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.capture.ts',
      timeout: 600_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: [
    {
      name: 'server',
      command: [
        'node dev/demo/renderPortraits.mjs',
        `rm -rf "${MAIL_DIRECTORY}"`,
        `${PYTHON} manage.py prepare_database --reset`,
        `${PYTHON} -m nearish.server --port ${API_PORT}`,
      ].join(' && '),
      url: `${API_URL}/ready`,
      timeout: STARTUP_TIMEOUT_MS,
      env: {
        DJANGO_SETTINGS_MODULE: 'dev.server.e2e_settings',
        PYTHONPATH: ROOT_DIRECTORY,
        DATABASE_URL,
        REDIS_URL,
        MAIL_DIRECTORY,
        MEDIA_ROOT: join(RUN_DIRECTORY, 'media'),
        PUBLIC_URL: API_URL,
        MAPBOX_ACCESS_TOKEN: '',
        S3_BUCKET: '',
        // Lets each fixture member sign up from an address of its own.
        PROXY_COUNT: '1',
      },
    },
    {
      // A static build: saving a source file cannot reload a running test.
      name: 'preview',
      command: [
        `npx vite build ${VITE_OPTIONS} --emptyOutDir --logLevel error`,
        `npx vite preview ${VITE_OPTIONS} --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      ].join(' && '),
      url: `${PREVIEW_URL}/phone.html`,
      timeout: STARTUP_TIMEOUT_MS,
      env: {
        NEARISH_PREVIEW_API_URL: API_URL,
        PREVIEW_CACHE_DIRECTORY: join(RUN_DIRECTORY, 'vite-cache'),
      },
    },
  ],
});
