import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS, PHONE } from './e2e/support/browser';

export default defineConfig({
  // The checks in .ci need real court data, which the project does not ship.
  projects: [
    { name: 'app', testDir: 'e2e' },
    ...(process.env.COURTS_DIR ? [{ name: 'real-data', testDir: '.ci' }] : []),
  ],
  testMatch: '*.spec.ts',
  globalSetup: './backend/test/support/template.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(4, availableParallelism()),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
