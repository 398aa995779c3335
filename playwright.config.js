const { defineConfig } = require('@playwright/test');
const { findChromium } = require('./test/browser/support/chromium');

module.exports = defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/servePreview',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  reporter: 'list',
  use: {
    baseURL: process.env.PREVIEW_ORIGIN,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 10_000,
    launchOptions: { executablePath: findChromium() },
  },
});
