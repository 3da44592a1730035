// Renders the icons of the phone apps and the web build from public/icon.svg.
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { installedBrowser } from './browser.ts';

const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
/** A launcher may mask all but the middle of an adaptive icon, and supplies the ground itself. */
const FOREGROUND =
  '#ground { display: none } #books { transform: scale(0.72); transform-origin: center }';
/** A maskable icon keeps clear of its outer tenth, with room to spare. */
const MASKABLE = '#books { transform: scale(0.85); transform-origin: center }';
const WEB_ICONS: [name: string, size: number, style?: string][] = [
  ['192', 192],
  ['512', 512],
  ['maskable', 512, MASKABLE],
  ['apple-touch-icon', 180],
];

const browser = await chromium.launch({ executablePath: installedBrowser() });
const page = await browser.newPage();

async function render(path: string, size: number, style = ''): Promise<Buffer> {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(
    `<style>body { margin: 0 } svg { display: block } ${style}</style>${readFileSync('public/icon.svg')}`,
  );
  return page.screenshot({ path, omitBackground: style === FOREGROUND });
}

await render('ios/App/App/Assets.xcassets/AppIcon.appiconset/AppIcon-512@2x.png', 1024);
for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
  const folder = `android/app/src/main/res/mipmap-${density}`;
  await render(`${folder}/ic_launcher.png`, 48 * scale);
  await render(`${folder}/ic_launcher_foreground.png`, 108 * scale, FOREGROUND);
}
for (const [name, size, style] of WEB_ICONS) {
  const path = `public/icons/${name}.png`;
  await sharp(await render(path, size, style))
    .png({ colours: 16 })
    .toFile(path);
}
await browser.close();
