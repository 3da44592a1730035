import { App, expect, test } from './support/app';
import { readDeviceValue } from './support/device-values';
import { colourAt, paint, picture } from './support/images';
import { notify, pressBack } from './support/phone';
import { book, cover, uuid } from './support/records';
import { never } from './support/sources';
import { storedRows } from './support/storage';
import { phoneWithStore, unlock } from './support/store';

const TYPED = { Title: 'Sea Glass', Notes: 'From the cousin', Year: '20x' };
const takePhoto = (app) => app.screen.getByRole('button', { name: 'Take photo' }).click();
const photos = (app) => app.screen.locator('app-cover-editor img');

async function expectTyped(app) {
  for (const [label, value] of Object.entries(TYPED))
    await expect(app.field(label)).toHaveValue(value);
}

/** Gives what the plugin answers for a red photo. */
async function servePhoto(page) {
  const body = await paint(page, { width: 2400, height: 3200 });
  await page.context().route('/photo', (route) => route.fulfill({ body }));
  return { webPath: '/photo' };
}

async function killAndRestart({ page }) {
  const restarted = new App(await page.context().newPage());
  await page.close();
  await restarted.page.goto('/');
  return restarted;
}

test('Take photo leads to Unlock and back with all that was typed, and Buy opens the camera @long', async ({
  app,
  page,
}) => {
  const { phone } = await phoneWithStore(page);
  const photo = await servePhoto(page);
  phone.overrides.takePhoto = () => photo;
  await page.goto('/library');
  await page.getByRole('link', { name: 'Add manually' }).click();
  await app.fill({ Title: 'The one before' });
  await app.button('Save and add next').click();
  await expect(app.field('Title')).toHaveValue('');
  await app.fill(TYPED);
  for (const leave of [() => pressBack(page), () => app.button('Buy').click()]) {
    await takePhoto(app);
    await expect(app.heading('Unlock')).toBeVisible();
    expect(phone.callsTo('takePhoto')).toEqual([]);
    await leave();
    await expectTyped(app);
  }
  await expect.poll(() => colourAt(photos(app))).toBe('red');
  expect(phone.callsTo('takePhoto')).toHaveLength(1);
  await app.fill({ Year: '2004' });
  await app.save();
  expect((await storedRows(page)).covers).toMatchObject([{ kind: 'user_photo', height: 1600 }]);
  expect(await readDeviceValue(page, 'parked-form')).toBeUndefined();
  await app.back();
});

test('on the web, the browser’s own Back returns to the form, and the camera is a file input @long', async ({
  app,
  page,
}) => {
  await page.goto('/books/new');
  await app.fill(TYPED);
  await takePhoto(app);
  await expect(app.heading('Unlock')).toBeVisible();
  await page.goBack();
  await expectTyped(app);
  page.on('dialog', (dialog) => dialog.accept());
  await unlock(page);
  await page.goto('/books/new');
  await app.addPhoto(await paint(page), 'image/jpeg', 'Take photo');
  await expect.poll(() => colourAt(photos(app))).toBe('red');
});

test('leaving Unlock by the menu asks before the form beneath is lost', async ({ app, page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await phoneWithStore(page);
  await page.goto('/books/new');
  await app.fill(TYPED);
  await takePhoto(app);
  await expect(app.heading('Unlock')).toBeVisible();
  for (const answer of ['Keep editing', 'Discard']) {
    await page.locator('ion-menu').getByRole('link', { name: 'Library' }).click();
    await app.answer(answer);
  }
  await expect.poll(() => readDeviceValue(page, 'parked-form')).toBeUndefined();
  await page.getByRole('link', { name: 'Add manually' }).click();
  await expect(app.field('Title')).toHaveValue('');
});

test('the camera is silent when cancelled, and names any other cause @long', async ({
  app,
  page,
}) => {
  const { phone } = await phoneWithStore(page);
  await unlock(page);
  await page.goto('/books/new');
  await takePhoto(app);
  await expect.poll(() => phone.callsTo('takePhoto')).toHaveLength(1);
  await expect.poll(() => readDeviceValue(page, 'parked-form')).toBeUndefined();
  await expect(app.screen.getByRole('alert')).toHaveCount(0);
  for (const [code, text] of [
    ['0003', 'may not use the camera'],
    ['0007', 'No camera'],
    ['0010', 'could not deliver'],
  ]) {
    phone.refuse('takePhoto', `OS-PLUG-CAMR-${code}`);
    await takePhoto(app);
    await expect(app.screen.getByRole('alert')).toContainText(text);
  }
});

for (const [button, methodName] of [
  ['Take photo', 'takePhoto'],
  ['Add photo', 'chooseFromGallery'],
]) {
  test(`the form and the photo outlive Android ending the app behind ${button} @long`, async ({
    app,
    page,
  }) => {
    const blue = await picture(page, 'blue');
    await app.seed({ books: [book(1)], covers: [cover(21, 1, blue), cover(22, 1, blue)] });
    const photo = await servePhoto(page);
    const { phone } = await phoneWithStore(page);
    phone.overrides[methodName] = never;
    await unlock(page);
    await page.goto(`/books/${uuid(1)}/edit`);
    await app.fill(TYPED);
    await app.button('Remove cover 1').click();
    await app.button(button).click();
    await expect.poll(() => phone.callsTo(methodName)).toHaveLength(1);

    const restarted = await killAndRestart(app);
    await expectTyped(restarted);
    await expect(restarted.page.locator('.banner')).toContainText('What you typed is back');
    const data = methodName === 'takePhoto' ? photo : { results: [photo] };
    await notify(restarted.page, 'appRestoredResult', {
      pluginId: 'Camera',
      methodName,
      success: true,
      data,
    });
    await expect.poll(() => colourAt(photos(restarted).nth(1))).toBe('red');
    await restarted.fill({ Year: '' });
    await restarted.save();
    const { books, covers, values } = await storedRows(restarted.page);
    expect(books).toMatchObject([{ title: 'Sea Glass', notes: 'From the cousin' }]);
    expect(covers.map(({ height }) => height).sort()).toEqual([1600, 90]);
    expect(JSON.stringify(values)).not.toContain('cousin');
  });
}

test('a new book outlives the app being ended at Unlock, and is still guarded @long', async ({
  app,
  page,
}) => {
  await phoneWithStore(page);
  await page.goto('/books/new');
  await app.fill(TYPED);
  await takePhoto(app);
  await expect(app.heading('Unlock')).toBeVisible();
  const restarted = await killAndRestart(app);
  await expectTyped(restarted);
  await restarted.button('Cancel').click();
  await restarted.answer('Discard');
  await expect(restarted.heading('Library')).toBeVisible();
});
