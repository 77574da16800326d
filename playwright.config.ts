import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './dev/harness/launchChromium';

// The ports differ from those of `npm run dev`, so that both can run at once.
const PREVIEW_PORT = 8091;
const BACKEND_PORT = 3090;

/** Set PREVIEW_URL to test a preview that is already running. */
const runningPreviewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testMatch: '*.spec.ts',
  forbidOnly: true,
  // One analysis already uses every core.
  workers: 1,
  timeout: 300_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: runningPreviewUrl ?? `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromiumPath(),
      args: ['--enable-unsafe-swiftshader', '--use-fake-device-for-media-stream'],
    },
  },
  projects: [
    { name: 'app', testDir: 'test/e2e' },
    { name: 'pipeline', testDir: 'test/pipeline' },
    { name: 'screenshots', testDir: 'test/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: `npm run dev -- --port ${PREVIEW_PORT} --backend-port ${BACKEND_PORT}`,
        url: `http://localhost:${PREVIEW_PORT}`,
        env: { EXPO_UNSTABLE_HEADLESS: '1' },
        timeout: 180_000,
        gracefulShutdown: { signal: 'SIGINT', timeout: 5_000 },
      },
});
