import { defineConfig } from 'vitest/config';

export default defineConfig({
  // For the services' `@Injectable`.
  oxc: { decorator: { legacy: true } },
  test: {
    silent: 'passed-only',
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['src/**/*.spec.ts'],
          setupFiles: 'vitest.setup.ts',
          tags: [{ name: 'long' }],
          testTimeout: 120_000,
        },
      },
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
