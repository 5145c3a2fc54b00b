import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  // Each test runs real-time audio and software WebGL, which take more than one core.
  workers: Math.max(2, Math.floor(0.75 * availableParallelism())),
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
});
