import { defineConfig } from '@playwright/test';
import which from 'which';

const CHROMIUM_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];
const TIME_ZONE = 'Asia/Ho_Chi_Minh';

function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map(command => which.sync(command, { nothrow: true })).find(Boolean);
  if (!path) {
    throw new Error('Neither Chromium nor Chrome was found. Install one, or set CHROMIUM_PATH.');
  }
  return path;
}

// Workers inherit both values. Tests and pages agree on the date, and concurrent runs share no files.
process.env.TZ = TIME_ZONE;
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: `test-results/${process.env.E2E_RUN_ID}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  webServer: {
    command: 'node --import tsx test/e2e/support/serve.ts',
    // Playwright stores the captured URL in process.env.E2E_APP_URL.
    wait: { stdout: /Serving (?<e2e_app_url>\S+)/ },
    timeout: 180_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 15_000 },
  },
  use: {
    baseURL: process.env.E2E_APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: TIME_ZONE,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-gpu',
        '--disable-quic',
        '--disable-sync',
        '--no-first-run',
      ],
    },
  },
});
