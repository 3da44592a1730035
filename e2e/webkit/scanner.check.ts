import { afterAll, beforeAll, expect, it } from 'vitest';
import { confirmed } from '#models/unlock/entitlement';
import { installCamera, isbnOf } from '../support/camera';
import { accessDeviceValue } from '../support/device-values';
import { startWebKit } from './browser';

let webKit;

beforeAll(async () => void (webKit = await startWebKit()));
afterAll(() => webKit?.stop());

it('decodes a straight and a slanted barcode from a camera stream', async () => {
  const { driver, goto, onScreen, waitFor } = webKit;
  await goto('/scan');
  await onScreen('app-bookplate');
  await driver.executeScript(accessDeviceValue, [
    'entitlement',
    confirmed(new Date().toISOString()),
  ]);
  await goto('/add');
  // The scan must not reach the real sources.
  await driver.executeScript(
    () => void Object.defineProperty(navigator, 'onLine', { value: false }),
  );
  await driver.executeScript(installCamera, {});
  for (const degrees of [0, 35]) {
    const isbn = isbnOf(degrees);
    await driver.executeScript((scene) => camera.show(scene), { codes: [isbn], degrees });
    await driver.executeScript(
      (button) => {
        document.querySelector('app-add-book-page input').value = '';
        button.click();
      },
      await onScreen('ion-button.scan'),
    );
    expect(await waitFor(() => document.querySelector('app-add-book-page input').value)).toBe(isbn);
    await waitFor(() => !document.querySelector('app-viewfinder'));
  }
});
