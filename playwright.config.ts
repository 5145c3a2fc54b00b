import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  // Each test runs real-time audio and software WebGL, which take about two cores.
  workers: '50%',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
});
