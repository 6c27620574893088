import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';

import { launchOptions } from '../dev/tools/chromium';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(4, availableParallelism()),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions,
    locale: 'en-US',
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
  },
});
