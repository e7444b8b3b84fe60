import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

/** A test's server opens up to 17 of the 100 connections that PostgreSQL allows by default. */
const MAX_WORKER_COUNT = 3;

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/global-setup.ts',
    maxWorkers: Math.min(MAX_WORKER_COUNT, availableParallelism()),
    silent: 'passed-only',
    testTimeout: 60_000,
    hookTimeout: 120_000,
    // Each test gets a new server and empty tables, so files can share a worker's module cache.
    isolate: false,
  },
});
