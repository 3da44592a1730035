import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const ON_PATH = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const USUAL_PLACES = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  ...['PROGRAMFILES', 'PROGRAMFILES(X86)', 'LOCALAPPDATA'].map((name) =>
    join(process.env[name] ?? '/', 'Google', 'Chrome', 'Application', 'chrome.exe'),
  ),
];

/** An installed Chrome or Chromium. Without one, Playwright uses its own. */
export function installedBrowser(names = ON_PATH): string | undefined {
  const folders = (process.env['PATH'] ?? '').split(delimiter);
  const onPath = names.flatMap((name) => folders.map((folder) => join(folder, name)));
  return process.env['CHROME_PATH'] ?? [...onPath, ...USUAL_PLACES].find(existsSync);
}

/** The shell draws no window of its own for each test, which saves a quarter of the time. */
export function testBrowser(): string | undefined {
  return installedBrowser(['chromium-headless-shell', ...ON_PATH]);
}
