import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const IPHONE = 'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X)';

export const DEVICES = {
  iPhone: { userAgent: IPHONE },
  tablet: { viewport: { width: 1180, height: 820 } },
};

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  expect
    .soft(violations.map(({ id, nodes }) => [page.url(), id, nodes.map(({ html }) => html)]))
    .toEqual([]);
}

export async function useLargeText(page) {
  await page.addInitScript(() =>
    addEventListener('DOMContentLoaded', () => (document.documentElement.style.fontSize = '200%')),
  );
}

export async function expectNoOverflow(app) {
  const overflowing = await app.screen.evaluate((screen) =>
    [...screen.querySelectorAll('*:not(app-filter-chips *, option)')]
      .filter((element) => element.getBoundingClientRect().right > innerWidth + 1)
      .map((element) => element.outerHTML.slice(0, 100)),
  );
  expect.soft(overflowing).toEqual([]);
}
