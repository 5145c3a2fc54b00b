import { defineConfig } from 'vitest/config';

export default defineConfig({
  cacheDir: '.cache/vitest',
  test: {
    include: ['{src,modules,tools,bench,test/stand-ins}/**/*.test.ts'],
    setupFiles: ['test/support/matchers.ts'],
    testTimeout: 120_000,
  },
});
