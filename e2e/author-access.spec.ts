import { checkEverywhere } from './support/access';
import { expect } from './support/app';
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

checkEverywhere(visitStates);
