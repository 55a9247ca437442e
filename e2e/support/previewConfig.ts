import type { PlaywrightTestConfig } from '@playwright/test';
import { execSync } from 'node:child_process';
import path from 'node:path';

const PREVIEW_PORT = 8090;

/** Set PREVIEW_URL to test a running `npm run dev`, and CHROMIUM_PATH if `chromium` is not on PATH. */
const PREVIEW_URL = process.env.PREVIEW_URL;
const CHROMIUM_PATH = process.env.CHROMIUM_PATH;

export const PREVIEW_CONFIG = {
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL ?? `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    launchOptions: { executablePath: CHROMIUM_PATH ?? execSync('command -v chromium').toString().trim() },
  },
  webServer: PREVIEW_URL
    ? undefined
    : {
        command: `npx serve build/preview --single --no-clipboard --no-request-logging --listen tcp://localhost:${PREVIEW_PORT}`,
        cwd: path.resolve(__dirname, '../..'),
        env: { NO_UPDATE_CHECK: '1' },
        port: PREVIEW_PORT,
      },
} satisfies PlaywrightTestConfig;
