import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { launchOptions, phoneOptions } from './test/browser/support/chromium';

export default defineConfig({
  testDir: 'test',
  testMatch: '**/*.spec.ts',
  globalSetup: './test/browser/support/globalSetup.ts',
  fullyParallel: true,
  workers: availableParallelism() >= 4 ? 3 : 2,
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  // Far above what a passing test needs, so that a busy machine fails nothing.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: { ...phoneOptions, launchOptions, actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
