import { posix } from 'node:path';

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
      copy: ({ directory, from, toDirectory, to }) => {
        const target = `${toDirectory}/${to}`;
        if (!this.folders.has(posix.dirname(target)))
          return refuse('OS-PLUG-FILE-0011', 'No parent.');
        this.files.set(target, this.files.get(`${directory}/${from}`));
        return { uri: `file:///${target}` };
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

  call(plugin, method, options = {}) {
    this.calls.push({ plugin, method, options });
    const result = (this.overrides[method] ?? this.plugins[plugin][method])({
      ...options,
      at: `${options.directory}/${options.path}`,
    });
    if (/^(writeFile|rename|deleteFile|rmdir)$/.test(method)) this.onChange?.();
    return result;
  }

  headers() {
    return Object.entries(this.plugins).map(([name, methods]) => ({
      name,
      methods: [
        ...Object.keys(methods).map((method) => ({ name: method, rtype: 'promise' })),
        { name: 'addListener', rtype: 'callback' },
        { name: 'removeListener', rtype: 'callback' },
      ],
    }));
  }

  /** The books in the newest safety copy, if that is whole and tidy. */
  copiedBooks() {
    const read = (path) => JSON.parse(this.files.get(path));
    const heads = this.paths(/\/head\/\d+\.json$/).filter((path) => read(path).packs);
    if (heads.length !== 1) return undefined;
    const folder = posix.dirname(posix.dirname(heads[0]));
    const wanted = Object.entries(read(heads[0]).packs).map(
      ([pack, at]) => `${folder}/${pack}/${at}.json`,
    );
    const present = this.paths(/\/\d+\/\d+\.json/);
    if (String(wanted.sort()) !== String(present.sort())) return undefined;
    return present.flatMap((path) => read(path).records.map(({ book }) => book));
  }
}
