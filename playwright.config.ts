import { defineConfig } from '@playwright/test';
import { testBrowser } from './scripts/browser.ts';

const PORT = Number(process.env['TEST_PORT'] ?? 4210);

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env['CI']),
  // A test also waits, for a debounce or a source's pace, so one more than the cores keeps them busy.
  workers: '125%',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    reducedMotion: 'reduce',
    serviceWorkers: 'block',
    launchOptions: {
      executablePath: testBrowser(),
      // What a test has not faked cannot leave the machine. A route for that would slow every file.
      args: ['--no-proxy-server', '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost'],
    },
  },
  projects: [
    { name: 'app', testDir: 'e2e', testIgnore: ['samples/**', 'sandbox.spec.ts'] },
    { name: 'sandbox', testDir: 'e2e', testMatch: 'sandbox.spec.ts' },
    { name: 'samples', testDir: 'e2e/samples' },
  ],
  // Without --bypass-lock, Vite would refuse to run beside `npm start`.
  webServer: {
    command: `vite preview --config e2e/preview.config.ts --outDir www --port ${PORT} --strictPort --bypass-lock`,
    port: PORT,
  },
});
