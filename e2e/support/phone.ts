import { posix } from 'node:path';
import { expect } from '@playwright/test';

export const refuse = (code, message) => ({ error: { code, message } });
const MISSING = refuse('OS-PLUG-FILE-0008', 'Operation failed because file does not exist.');

/**
 * Stands in for the native side of Capacitor's plugins, with the results and errors that their
 * READMEs and types give. Its files outlive the page and its databases.
 */
export class FakePhone {
  files = new Map();
  folders = new Set(['LIBRARY', 'LIBRARY_NO_CLOUD', 'CACHE']);
  unreadable = new Set();
  /** Called after each change to the files. */
  onChange;
  calls = [];
  /** Answers that replace a method's own, by its name. */
  overrides = {};

  plugins = {
    Filesystem: {
      mkdir: ({ at }) =>
        this.folders.has(at) ? refuse('OS-PLUG-FILE-0010', 'Exists.') : this.makeFolder(at),
      readdir: ({ at }) => {
        if (!this.folders.has(at)) return MISSING;
        const inside = (paths, type) =>
          [...paths]
            .filter((path) => posix.dirname(path) === at)
            .map((path) => ({
              name: posix.basename(path),
              type,
              size: this.files.get(path)?.length,
            }));
        return {
          files: [...inside(this.folders, 'directory'), ...inside(this.files.keys(), 'file')],
        };
      },
      writeFile: ({ at, data, encoding, recursive }) => {
        if (recursive) this.makeFolder(posix.dirname(at));
        if (!this.folders.has(posix.dirname(at))) return refuse('OS-PLUG-FILE-0011', 'No parent.');
        this.files.set(at, Buffer.from(data, encoding ?? 'base64'));
        return { uri: `file:///${at}` };
      },
      appendFile: ({ at, data, encoding }) =>
        void this.files.set(
          at,
          Buffer.concat([this.files.get(at), Buffer.from(data, encoding ?? 'base64')]),
        ),
      readFile: ({ at, encoding }) =>
        this.files.has(at) && !this.unreadable.has(at)
          ? { data: this.files.get(at).toString(encoding ?? 'base64') }
          : MISSING,
      rename: ({ directory, from, toDirectory, to }) => {
        if (!this.files.has(`${directory}/${from}`)) return MISSING;
        this.files.set(`${toDirectory}/${to}`, this.files.get(`${directory}/${from}`));
        this.files.delete(`${directory}/${from}`);
      },
      deleteFile: ({ at }) => (this.files.delete(at) ? undefined : MISSING),
      rmdir: ({ at }) => {
        for (const paths of [this.files, this.folders]) {
          for (const path of paths.keys()) if (`${path}/`.startsWith(`${at}/`)) paths.delete(path);
        }
      },
      getUri: ({ at }) => ({ uri: `file:///${at}` }),
    },
    Share: { share: () => ({}) },
    StatusBar: { setStyle: () => undefined, setBackgroundColor: () => undefined },
    SystemBars: { setStyle: () => undefined },
    Haptics: { impact: () => undefined },
    NativeSettings: { openAndroid: () => ({ status: true }) },
    App: { exitApp: () => undefined },
    Camera: {
      chooseFromGallery: () => refuse('OS-PLUG-CAMR-0020', 'The process was canceled.'),
      takePhoto: () => refuse('OS-PLUG-CAMR-0006', 'The process was canceled.'),
    },
  };

  makeFolder(path) {
    for (let folder = path; folder !== '.'; folder = posix.dirname(folder))
      this.folders.add(folder);
  }

  refuse(method, code, message = '') {
    this.overrides[method] = () => refuse(code, message);
  }

  callsTo = (method) =>
    this.calls.filter((call) => call.method === method).map(({ options }) => options);
  paths = (pattern) => [...this.files.keys()].filter((path) => pattern.test(path));
  text = () =>
    this.paths(/\.json$/)
      .map((path) => this.files.get(path))
      .join();

  /** Waits until the newest safety copy is whole and tidy, and holds that many books. */
  async hasCopied(count) {
    const state = () => {
      const read = (path) => JSON.parse(this.files.get(path));
      const heads = this.paths(/\/head\/\d+\.json$/).filter((path) => read(path).packs);
      if (heads.length !== 1) return `${heads.length} heads`;
      const { bookCount, packs, copyId } = read(heads[0]);
      const wanted = Object.entries(packs).map(([pack, at]) => `${copyId}/${pack}/${at}.json`);
      const present = this.paths(/\/\d+\/\d+\.json/).map((path) => path.split('copy/')[1]);
      return String(wanted.sort()) === String(present.sort()) ? bookCount : 'unfinished';
    };
    await expect.poll(state, { timeout: 30_000 }).toBe(count);
  }

  async install(context, platform = 'android') {
    await context.exposeFunction('callNative', (plugin, method, options = {}) => {
      this.calls.push({ plugin, method, options });
      const result = (this.overrides[method] ?? this.plugins[plugin][method])({
        ...options,
        at: `${options.directory}/${options.path}`,
      });
      if (/^(writeFile|rename|deleteFile|rmdir)$/.test(method)) this.onChange?.();
      return result;
    });
    const headers = Object.entries(this.plugins).map(([name, methods]) => ({
      name,
      methods: [
        ...Object.keys(methods).map((method) => ({ name: method, rtype: 'promise' })),
        { name: 'addListener', rtype: 'callback' },
        { name: 'removeListener', rtype: 'callback' },
      ],
    }));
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
      { PluginHeaders: headers, platform },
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

export const pressBack = (page) =>
  page.evaluate(() => document.dispatchEvent(new Event('backbutton')));
/** Like a native event, it is lost if nobody listens yet. */
export const notify = (page, event, data) =>
  page.evaluate(({ event, data }) => window.nativeListeners[event]?.(data), { event, data });
export const pause = (page) => page.evaluate(() => window.nativeListeners.pause());
export const resume = (page) => notify(page, 'resume');
