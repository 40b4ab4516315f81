import { defineConfig } from '@playwright/test';
import baseConfig from '../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: 'captureScreenshots.ts',
  outputDir: '../test-results',
  webServer: { ...baseConfig.webServer, cwd: '..' },
});
