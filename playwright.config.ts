import { defineConfig } from '@playwright/test';
import { API_PORT, API_URL, findChromium, PREVIEW_PORT, PREVIEW_URL } from './e2e/support/environment';

const env = { API_PORT: String(API_PORT), PREVIEW_PORT: String(PREVIEW_PORT) };

export default defineConfig({
  // The tests share the server's adjustable clock.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  // A test that passes on its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 15_000,
    viewport: { width: Number(process.env.SCREEN_WIDTH ?? 390), height: 844 },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--use-fake-device-for-media-stream=fps=10', '--use-fake-ui-for-media-stream'],
    },
  },
  projects: [
    { name: 'journeys', testDir: 'e2e/journeys' },
    { name: 'benchmarks', testDir: 'e2e/benchmarks', timeout: 900_000 },
    { name: 'screens', testDir: 'e2e/screenshots', timeout: 600_000 },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 600_000,
      use: { deviceScaleFactor: Number(process.env.PIXEL_RATIO ?? 2) },
    },
  ],
  webServer: [
    {
      command: '.venv/bin/python -m dev api --scratch e2e',
      cwd: 'server',
      url: `${API_URL}/health`,
      env,
      timeout: 180_000,
    },
    { command: 'vite build --logLevel error && vite preview', url: PREVIEW_URL, env, timeout: 300_000 },
  ],
});
