import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './app';

const IPHONE = 'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X)';

export const DEVICES = {
  iPhone: { userAgent: IPHONE },
  tablet: { viewport: { width: 1180, height: 820 } },
};

export async function expectAccessible(page) {
  const axe = new AxeBuilder({ page }).withTags([
    'wcag2a',
    'wcag2aa',
    'wcag21a',
    'wcag21aa',
    'wcag22aa',
  ]);
  // What lies beneath a dialog would be judged against the dialog's colours.
  if ((await page.locator('dialog[open]').count()) > 0) axe.include('dialog[open]');
  const { violations } = await axe.analyze();
  expect
    .soft(
      violations.map(({ id, nodes }) => [
        page.url(),
        id,
        nodes.map(({ html, failureSummary }) => `${html} ${failureSummary}`),
      ]),
    )
    .toEqual([]);
}

async function useLargeText(page) {
  await page.addInitScript(() =>
    addEventListener('DOMContentLoaded', () => (document.documentElement.style.fontSize = '200%')),
  );
}

async function expectNoOverflow(app) {
  const overflowing = await app.screen.evaluate((screen) =>
    [
      ...screen.querySelectorAll(
        '*:not(app-filter-chips *, app-shelf-offers *, app-reading-row ul *, .swiper-slide-next, .swiper-slide-next *, option)',
      ),
    ]
      .filter((element) => element.getBoundingClientRect().right > innerWidth + 1)
      .map((element) => element.outerHTML.slice(0, 100)),
  );
  expect.soft(overflowing).toEqual([]);
}

/** Runs axe on phone and tablet, light and dark, and checks overflow at 320 px, in German. */
export function checkEverywhere(visitScreens) {
  for (const colorScheme of ['light', 'dark']) {
    for (const [device, options] of Object.entries(DEVICES)) {
      test.describe(`${device}, ${colorScheme}`, () => {
        test.use({ ...options, colorScheme, locale: 'de' });

        test('axe finds no WCAG 2.2 AA violation', { tag: '@long' }, ({ app, page }) =>
          visitScreens(app, () => expectAccessible(page)),
        );
      });
    }
  }

  test.describe('at 320 px and 200% text', () => {
    test.use({ viewport: { width: 320, height: 568 }, locale: 'de' });

    test('nothing runs off the side', { tag: '@long' }, async ({ app, page }) => {
      await useLargeText(page);
      await visitScreens(app, () => expectNoOverflow(app));
    });
  });
}
