import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/global-setup.ts',
    silent: 'passed-only',
    testTimeout: 60_000,
    hookTimeout: 120_000,
    // Each test gets a new server and empty tables, so files can share a worker's module cache.
    isolate: false,
  },
});
