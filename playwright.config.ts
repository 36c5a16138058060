import { execFileSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';
import { BACKEND_PORT, PREVIEW_PORT, TILE_SERVER_PORT } from './dev/ports';

function findChromium() {
  try {
    return process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  } catch {
    throw new Error('Chromium is required: put `chromium` on PATH or set CHROMIUM_PATH');
  }
}

const serverOptions = { cwd: import.meta.dirname, reuseExistingServer: !process.env.CI, timeout: 900_000 };

export default defineConfig({
  testDir: 'e2e',
  tsconfig: `${import.meta.dirname}/e2e/tsconfig.json`,
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: true,
  retries: process.env.CI ? 1 : 0,
  workers: '75%',
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 1280, height: 980 },
    locale: 'en-GB',
    timezoneId: 'Europe/Zurich',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--enable-unsafe-swiftshader'] },
  },
  webServer: [
    { ...serverOptions, command: 'npm run dev:tiles', port: TILE_SERVER_PORT },
    { ...serverOptions, command: 'npm run dev:backend', port: BACKEND_PORT },
    {
      ...serverOptions,
      command: 'npm run serve-export --workspace dev',
      port: PREVIEW_PORT,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  ],
});
