import { defineConfig } from 'vitest/config';

export default defineConfig({
  cacheDir: '.cache/vitest',
  test: {
    include: ['{src,modules,tools,bench,test/stand-ins}/**/*.test.ts'],
    setupFiles: ['test/support/matchers.ts'],
    // Shared workers compile the FFT kernel once, instead of once per file.
    isolate: false,
    pool: 'threads',
    maxWorkers: '100%',
    silent: 'passed-only',
    testTimeout: 120_000,
  },
});
