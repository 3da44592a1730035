import type { CapacitorConfig } from '@capacitor/cli';
import { version } from './package.json';

const config: CapacitorConfig = {
  appId: 'app.personalbooklibrary',
  appName: 'Book Library',
  webDir: 'www',
  // Capacitor would otherwise write plugin calls, and so the library, to the device's log.
  loggingBehavior: 'none',
  // Open Library asks that an app name itself.
  appendUserAgent: `PersonalBookLibrary/${version}`,
  android: { minWebViewVersion: 119 },
  server: { errorPath: 'cannot-start.html' },
  // All plugins but capacitor-native-settings, whose iOS side holds URLs that Apple keeps private.
  ios: {
    includePlugins: [
      '@capacitor/app',
      '@capacitor/camera',
      '@capacitor/filesystem',
      '@capacitor/haptics',
      '@capacitor/share',
      '@capacitor/status-bar',
      'capacitor-plugin-cdv-purchase',
    ],
  },
  plugins: { SystemBars: { initialViewportFitValueHint: 'cover' } },
};

export default config;
