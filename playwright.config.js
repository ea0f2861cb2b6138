const { defineConfig } = require('@playwright/test');

const { launchOptions } = require('./e2e/support/browser');
const { isWholeRun } = require('./test/setup/isWholeRun');

// Not the app's own port: a browser's data belongs to its address.
const port = process.env.E2E_PORT || '4621';
const baseURL = `http://127.0.0.1:${port}`;
const waitLimit = isWholeRun ? 90_000 : 15_000;

// A test's page closes before V8's optimizing and its further threads have paid for themselves.
const SHORT_LIVED_PAGES =
  '--js-flags=--no-turbofan --liftoff-only --single-threaded-gc --no-flush-bytecode';
const FEWER_PROCESSES = ['--in-process-gpu', '--disable-site-isolation-trials'];

module.exports = defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  outputDir: 'build/e2e',
  globalSetup: './test/setup/openScratchFolder.js',
  globalTeardown: './test/setup/removeScratchFolder.js',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  // These limits only end a test that has failed, however busy the machine is.
  timeout: 600_000,
  expect: { timeout: waitLimit },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    hasTouch: true,
    actionTimeout: waitLimit,
    screenshot: 'only-on-failure',
    launchOptions: launchOptions([SHORT_LIVED_PAGES, ...FEWER_PROCESSES]),
  },
  webServer: { command: 'npm run web', env: { PORT: port }, url: baseURL, timeout: 240_000 },
});
