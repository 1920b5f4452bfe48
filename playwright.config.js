const { existsSync } = require('node:fs');
const path = require('node:path');
const { defineConfig } = require('@playwright/test');
const { BUNDLE_PATH, PREVIEW_URL } = require('./dev/preview/address');

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const findChromium = () => {
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap(directory =>
      CHROMIUM_NAMES.map(name => path.join(directory, name)),
    )
    .find(existsSync);
  if (!executablePath) {
    throw new Error(
      `PATH has none of ${CHROMIUM_NAMES.join(', ')}. Install Chromium or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
};

const isCi = Boolean(process.env.CI);

module.exports = defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.js',
  forbidOnly: isCi,
  reporter: 'list',
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH || findChromium(),
      args: ['--disable-background-networking'],
    },
  },
  webServer: {
    command: 'npm run preview',
    // Metro responds to this URL once the first bundle is built.
    url: PREVIEW_URL + BUNDLE_PATH,
    reuseExistingServer: !isCi,
    timeout: 300_000,
  },
});
