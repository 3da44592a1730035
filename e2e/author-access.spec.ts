import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/app';
import { austen, AUSTEN_SOURCES, AUTHOR, DETAIL, preview } from './support/authors';
import { picture } from './support/images';
import { cover, uuid } from './support/records';
import { fakeSources, gutendexBook, gutendexReply } from './support/sources';

const LONG = 'Donaudampfschifffahrtsgesellschaftskapitän';

/** Shows each state of the author's screen and of the viewer, in German. */
async function visitStates(app, check) {
  const { page } = app;
  const at = async (landmark) => {
    await expect(landmark).toBeVisible();
    await check();
  };
  const red = await picture(page);
  const gutendex = gutendexReply([gutendexBook(1, 'Emma'), gutendexBook(2, LONG)], 'more');
  await fakeSources(page, { ...AUSTEN_SOURCES, gutendex, people: { status: 503 } });
  const books = [
    austen(1, 'Emma', { mainCoverId: uuid(21) }),
    austen(2, LONG, { authors: [LONG] }),
  ];
  await app.seed({ books, covers: [cover(21, 1, red), cover(22, 1, red)] }, AUTHOR);
  await at(app.button('Weitere Werke laden'));
  await app.button(LONG).click();
  await at(preview(app));
  await app.button('Auf die Wunschliste').click();
  await at(preview(app).getByRole('status'));
  await page.goto(DETAIL);
  await at(app.screen.locator('app-work-card'));
  await page.goto(`${DETAIL}/media`);
  await at(app.screen.locator('img').first());
  await page.goto(`/books/${uuid(2)}/media`);
  await at(app.button('Foto hinzufügen'));
  await page.goto(`/books/${uuid(2)}/authors/0`);
  await at(app.screen.getByRole('alert'));
}

for (const [colorScheme, width] of [
  ['light', 390],
  ['dark', 390],
  ['light', 1180],
  ['dark', 1180],
]) {
  test.describe(`${width} px, ${colorScheme}`, () => {
    test.use({ viewport: { width, height: 820 }, colorScheme, locale: 'de' });

    test('the author and the viewer pass axe', async ({ app, page }) => {
      await visitStates(app, async () => {
        const tags = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
        const { violations } = await new AxeBuilder({ page }).withTags(tags).analyze();
        expect.soft(violations, page.url()).toEqual([]);
      });
    });
  });
}

test.describe('with large text on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 }, locale: 'de' });

  test('the author and the viewer stay within the screen', async ({ app, page }) => {
    page.on('load', () => page.addStyleTag({ content: 'html { font-size: 200% }' }));
    await visitStates(app, async () => {
      await expect(page.locator('html')).toHaveCSS('font-size', '32px');
      const tooWide = await app.screen
        .locator(':is(h1, h2, p, a, button, ion-button, dialog, .title, .mark)')
        .evaluateAll((all) =>
          all
            .filter((one) => one.getBoundingClientRect().right > innerWidth + 1)
            .map((one) => one.textContent),
        );
      expect.soft(tooWide).toEqual([]);
    });
  });
});
