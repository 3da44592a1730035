import { checkEverywhere } from './support/access';
import { expect, test } from './support/app';
import { addButton, chooseList, GOODREADS, openHandOver } from './support/lists';
import { fakeSources, never } from './support/sources';

const LONG = 'Donaudampfschifffahrtsgesellschaftskapitän';

/** Shows each state of an import and an export, in German. */
async function visitScreens(app, check) {
  const { page } = app;
  const at = async (landmark) => {
    await expect(landmark).toBeVisible();
    await check();
  };
  await fakeSources(page, { openLibrary: never });
  await page.goto('/import');
  await at(app.heading('Bring deine Bücher mit'));
  await chooseList(app, `${LONG};Wer\n${LONG};Jo`, `${LONG}.csv`);
  await at(app.field('Wer'));
  await chooseList(app, Buffer.from(`Titel;Beendet\n${LONG};01/02/2020`, 'latin1'));
  await addButton(app).click();
  await at(app.text('Wähle zuerst den Tag'));
  await chooseList(app, GOODREADS);
  await at(app.heading('Aus Goodreads'));
  for (const summary of await app.screen.locator('summary').all()) await summary.click();
  await at(app.field('Binding'));
  await addButton(app).click();
  await app.button('Fehlende Cover laden').click();
  await at(app.button('Anhalten'));
  await app.screen.getByRole('link', { name: 'Zur Bibliothek' }).click();
  await app.button('Wunschliste').click();
  await openHandOver(app, 'Mehr zu diesen Büchern', 'Diese Bücher exportieren');
  await app.button('Liste exportieren').click();
  await at(app.text('1 Buch exportiert'));
  await app.page.keyboard.press('Escape');
  await chooseList(app, `Titel;Autor;Note\nReef;Jo Lind;9\nReef: ${LONG};Jo Lind;4\nHal`);
  await app.text('vielleicht schon da').click();
  await at(app.screen.getByRole('checkbox'));
}

checkEverywhere(visitScreens);

test('a list is previewed and added by keyboard', async ({ app, page }) => {
  await chooseList(app, GOODREADS);
  const owned = app.screen.getByRole('group', { name: 'Do you own' });
  await owned.getByLabel('Yes').press('ArrowRight');
  await expect(app.screen.getByRole('listitem').first()).not.toContainText('Owned');
  await expect(owned.getByLabel('No')).toBeFocused();
  await addButton(app).press('Enter');
  await expect(app.button('Undo')).toBeVisible();
  await page.keyboard.press('Tab');
  await expect(app.screen.getByRole('link', { name: 'Open the Library' })).toBeFocused();
});
