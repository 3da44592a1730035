import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { installedBrowser } from './browser.ts';

if (!installedBrowser() && !existsSync(chromium.executablePath())) {
  execSync('npx playwright install --with-deps chromium', { stdio: 'inherit' });
}
