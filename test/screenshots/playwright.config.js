import { defineConfig } from '@playwright/test';
import acceptanceConfig from '../../playwright.config.js';

export default defineConfig({
  outputDir: '../../test-results/screenshots',
  workers: 1,
  reporter: 'list',
  timeout: 600_000,
  use: acceptanceConfig.use,
});
