import { expect, test } from './support/app';
import { paint } from './support/images';
import { FakePhone } from './support/phone';

test('iOS picks a photo without the plugin, and no file input offers video', async ({
  app,
  page,
}) => {
  const phone = await new FakePhone().install(page.context(), 'ios');
  await page.goto('/books/new');
  await app.addPhoto(await paint(page));
  await expect(app.screen.locator('app-cover-editor img').first()).toBeVisible();
  expect(phone.callsTo('chooseFromGallery')).toEqual([]);
  for (const path of ['/import', '/settings']) {
    await page.goto(path);
    const input = app.screen.locator('input[type=file]');
    await expect(input).toHaveAttribute('accept', /^\.csv,\.tsv,\.txt,\.json,(?!.*(image|video))/);
  }
});

test('Android limits no file input, as a cloud drive may give a file any type', async ({
  app,
  page,
}) => {
  await new FakePhone().install(page.context());
  await page.goto('/import');
  await expect(app.screen.locator('input[type=file]:not([accept])')).toBeAttached();
});
