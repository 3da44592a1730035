import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'unit', include: ['src/**/*.spec.ts'], setupFiles: 'vitest.setup.ts' } },
      { test: { name: 'samples', include: ['e2e/samples/*.check.ts'] } },
      {
        test: {
          name: 'webkit',
          include: ['e2e/webkit/*.check.ts'],
          fileParallelism: false,
          testTimeout: 180_000,
          hookTimeout: 60_000,
        },
      },
    ],
  },
});
