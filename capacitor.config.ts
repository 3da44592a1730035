import type { CapacitorConfig } from '@capacitor/cli';

const config: CapacitorConfig = {
  appId: 'app.personalbooklibrary',
  appName: 'Book Library',
  webDir: 'www',
  // Capacitor would otherwise write plugin calls, and so the library, to the device's log.
  loggingBehavior: 'none',
  android: { minWebViewVersion: 119 },
  server: { errorPath: 'cannot-start.html' },
  plugins: { SystemBars: { initialViewportFitValueHint: 'cover' } },
};

export default config;
