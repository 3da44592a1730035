import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { testBrowser } from './browser.ts';

if (!testBrowser() && !existsSync(chromium.executablePath())) {
  execSync('npx playwright install --with-deps chromium', { stdio: 'inherit' });
}
