import { expect, test } from './support/app';
import { FakePhone, pause, pressBack, resume } from './support/phone';
import {
  afterFrames,
  captionOf,
  countFrames,
  hold,
  openScanner,
  PRICE_CODE,
  runningCameras,
} from './support/scanner';
import { crossrefReply, fakeSources, ISBN, SEA_GLASS } from './support/sources';

const expectCameras = (page, count) => expect.poll(() => runningCameras(page)).toBe(count);
const setError = (page, error) => page.evaluate((error) => (camera.error = error), error);
const setHidden = (page, value) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'hidden', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);

test('a scan taps, goes to the lookup and stops the rear camera @long', async ({
  app,
  page,
  context,
}) => {
  const phone = await new FakePhone().install(context);
  const requests = await fakeSources(page, { crossref: crossrefReply(SEA_GLASS) });
  await openScanner(app);
  await hold(page, PRICE_CODE, ISBN);
  await expect(app.text('Sea Glass')).toBeVisible();
  await expect(app.field('ISBN')).toHaveValue(ISBN);
  expect(requests.map((request) => request.url().includes(ISBN))).toEqual([true, true]);
  expect(phone.callsTo('impact')).toHaveLength(1);
  expect(await page.evaluate(() => camera.requests)).toMatchObject([
    { video: { facingMode: 'environment' } },
  ]);
  await expectCameras(page, 0);

  await hold(page, '9791032305690');
  await app.button('Scan barcode').click();
  await expect(app.field('ISBN')).toHaveValue('9791032305690');
  await app.back();
});

for (const scene of [
  { degrees: 90 },
  { degrees: 180 },
  { degrees: 40 },
  { degrees: -20, blur: 1.8 },
]) {
  test(`reads a barcode with ${JSON.stringify(scene)}`, async ({ app, page }) => {
    await openScanner(app);
    await page.evaluate((scene) => camera.show(scene), { codes: [ISBN], ...scene });
    await expect(app.field('ISBN')).toHaveValue(ISBN);
  });
}

test('another code gets a hint, and a book outside the picture is not read @long', async ({
  app,
  page,
}) => {
  const requests = await fakeSources(page);
  await countFrames(page);
  await openScanner(app);
  await hold(page, '4006381333931');
  await expect(captionOf(app)).toContainText('not an ISBN');
  await page.evaluate((code) => camera.show({ codes: [code], shift: 560 }), ISBN);
  await afterFrames(page);
  await expect(captionOf(app)).toContainText('Hold the book’s barcode');
  expect(requests).toEqual([]);
});

test('on Android the main lens runs, and a switch is remembered', async ({ app, page }) => {
  const [wide, main] = ['camera2 2, facing back', 'camera2 0, facing back'];
  const running = () =>
    page.evaluate(() =>
      camera.tracks.filter((one) => one.readyState === 'live').map((one) => one.label),
    );
  await openScanner(app, { lenses: [wide, 'camera2 1, facing front', main] });
  await expect.poll(running).toEqual([main]);
  await app.button('Switch lens').click();
  await expect.poll(running).toEqual([wide]);
  await page.reload();
  await expect(captionOf(app)).toContainText('Hold');
  expect(await running()).toEqual([wide]);
  await expect(app.screen.locator('video[poster]')).toBeVisible();
});

test('the torch is offered only where there is one', async ({ app, page }) => {
  await openScanner(app);
  await expect(captionOf(app)).toContainText('Hold');
  for (const name of ['Torch', 'Switch lens']) await expect(app.button(name)).toHaveCount(0);
  await page.evaluate(() => (camera.hasTorch = true));
  await setHidden(page, true);
  await setHidden(page, false);
  for (const isOn of [true, false]) {
    await app.button('Torch').click();
    await expect(app.button('Torch')).toHaveAttribute('aria-pressed', String(isOn));
    expect(await page.evaluate(() => camera.isTorchOn)).toBe(isOn);
  }
});

test('the camera runs only while the screen is in front @long', async ({ app, page, context }) => {
  await new FakePhone().install(context);
  await openScanner(app);
  await expectCameras(page, 1);
  for (const [leave, comeBack] of [
    [pause, resume],
    [() => setHidden(page, true), () => setHidden(page, false)],
    [pressBack, () => app.button('Scan barcode').click()],
  ]) {
    await leave(page);
    await expectCameras(page, 0);
    await comeBack(page);
    await expectCameras(page, 1);
  }
  await hold(page, ISBN);
  await expect(app.field('ISBN')).toHaveValue(ISBN);
});

test.describe('under the permission prompt', () => {
  test.beforeEach(async ({ app, page, context }) => {
    await new FakePhone().install(context);
    await openScanner(app);
    await expectCameras(page, 1);
    await pressBack(page);
    await page.evaluate(
      () => void (camera.prompt = new Promise((resolve) => (window.answer = resolve))),
    );
    await app.button('Scan barcode').click();
    await page.waitForFunction(() => camera.requests.length === 2);
  });

  test('a camera that starts after the screen is left is stopped', async ({ app, page }) => {
    await pressBack(page);
    await expect(app.heading('Add book')).toBeVisible();
    await page.evaluate(() => window.answer());
    await page.waitForFunction(() => camera.tracks.length === 2);
    await expectCameras(page, 0);
  });

  test('Android’s pause and resume around a refusal do not ask again', async ({ app, page }) => {
    await pause(page);
    await setError(page, 'NotAllowedError');
    await page.evaluate(() => window.answer());
    await expect(app.text('may not use the camera')).toBeVisible();
    await resume(page);
    expect(await page.evaluate(() => camera.requests.length)).toBe(2);
  });
});

test('check 9: a denied camera offers Settings and Type ISBN, and recovers', async ({
  app,
  page,
  context,
}) => {
  const phone = await new FakePhone().install(context);
  await openScanner(app, { error: 'NotAllowedError' });
  await expect(app.screen.getByRole('alert')).toContainText('may not use the camera');
  await app.button('Type ISBN').click();
  await expect(app.field('ISBN')).toBeFocused();
  await app.button('Scan barcode').click();
  await app.button('Settings').click();
  await expect
    .poll(() => phone.callsTo('openAndroid'))
    .toEqual([{ option: 'application_details' }]);
  await pause(page);
  await setError(page, null);
  await resume(page);
  await hold(page, ISBN);
  await expect(app.field('ISBN')).toHaveValue(ISBN);
});

test('on iOS, Settings is an address for the system', async ({ app, page, context }) => {
  await new FakePhone().install(context, 'ios');
  await openScanner(app, { error: 'NotAllowedError' });
  await page.evaluate(() =>
    navigation.addEventListener('navigate', (event) => {
      event.preventDefault();
      window.address = event.destination.url;
    }),
  );
  await app.button('Settings').click();
  await expect.poll(() => page.evaluate(() => window.address)).toBe('app-settings:');
});

test('in a browser, Settings explains, and a granted permission starts the camera', async ({
  app,
  page,
  context,
}) => {
  await openScanner(app, { error: 'NotAllowedError' });
  await app.button('Settings').click();
  await expect(app.text('icon beside the address')).toBeInViewport();
  await setError(page, null);
  await context.grantPermissions(['camera']);
  await expectCameras(page, 1);
});

test('no camera, and one in use, have their own messages @long', async ({ app, page }) => {
  await openScanner(app, { error: 'NotFoundError' });
  await expect(app.text('No camera was found')).toBeVisible();
  await setError(page, 'NotReadableError');
  await app.button('Try again').click();
  await expect(app.text('camera is in use')).toBeVisible();
  await setError(page, null);
  await app.button('Try again').click();
  await expect(captionOf(app)).toContainText('Hold');
  await page.evaluate(() => camera.tracks[0].dispatchEvent(new Event('ended')));
  await expect(app.text('camera is in use')).toBeVisible();
});

for (const part of ['**/*.wasm', '**/worker-*.js']) {
  test(`a decoder without ${part} says so, and can be tried again`, async ({
    app,
    page,
    context,
  }) => {
    await context.route(part, (route) => route.abort());
    await openScanner(app);
    await expect(app.text('could not be loaded')).toBeVisible();
    await expectCameras(page, 0);
    await context.unroute(part);
    await app.button('Try again').click();
    await hold(page, ISBN);
    await expect(app.field('ISBN')).toHaveValue(ISBN);
  });
}
