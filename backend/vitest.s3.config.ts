import { defineConfig } from 'vitest/config';

/** Tests that need SeaweedFS's `weed` on PATH. Their file names keep them out of `npm test`. */
export default defineConfig({
  test: {
    root: import.meta.dirname,
    include: ['src/**/*.s3-test.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
