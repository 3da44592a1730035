import { expect } from '@playwright/test';
import { FakePhone as NativeSide } from './fake-phone';

export { refuse } from './fake-phone';

/** The plugins' native side, for a page in the browser. */
export class FakePhone extends NativeSide {
  /** Waits until the newest safety copy is whole and tidy, and holds that many books. */
  async hasCopied(count) {
    await expect.poll(() => this.copiedBooks()?.length, { timeout: 30_000 }).toBe(count);
  }

  async install(context, platform = 'android') {
    await context.exposeFunction('callNative', (...call) => this.call(...call));
    await context.addInitScript(
      ({ PluginHeaders, platform }) => {
        if (platform === 'ios') window.webkit = { messageHandlers: { bridge: {} } };
        else window.androidBridge = {};
        const listeners = new Map();
        window.nativeListeners = {};
        window.Capacitor = {
          PluginHeaders,
          nativeCallback(_, method, { eventName, callbackId = crypto.randomUUID() }, listener) {
            if (method === 'removeListener') return void listeners.delete(callbackId);
            listeners.set(callbackId, { eventName, listener });
            window.nativeListeners[eventName] = (data) =>
              listeners.forEach((one) => one.eventName === eventName && one.listener(data));
            return callbackId;
          },
          async nativePromise(...call) {
            const result = await window.callNative(...call);
            if (result?.error) throw Object.assign(new Error(), result.error);
            return result;
          },
        };
      },
      { PluginHeaders: this.headers(), platform },
    );
    return this;
  }
}

/** Exports a backup through Android's share sheet. */
export async function share(app, phone) {
  await app.page.goto('/settings');
  await app.button('Export backup').click();
  await app.answer('Yes, saved');
  await expect(app.text('Backup exported')).toBeVisible();
  const [uri] = phone.callsTo('share').at(-1).files;
  expect(uri).toMatch(/^file:\/\/\/CACHE\/.*\.json$/);
  return JSON.parse(phone.files.get(uri.replace('file:///', '')));
}

/** Ionic starts to listen only once the page is idle, so the press waits until it is heard. */
export const pressBack = (page) =>
  page.waitForFunction(() => {
    let isHeard = false;
    document.addEventListener('ionBackButton', () => (isHeard = true), { once: true });
    document.dispatchEvent(new Event('backbutton'));
    return isHeard;
  });
/** Like a native event, it is lost if nobody listens yet. */
export const notify = (page, event, data) =>
  page.evaluate(({ event, data }) => window.nativeListeners[event]?.(data), { event, data });
export const pause = (page) => page.evaluate(() => window.nativeListeners.pause());
export const resume = (page) => notify(page, 'resume');
