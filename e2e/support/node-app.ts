// The app's storage services under Vitest: on fake-indexeddb, in a phone whose files are in memory.
import '@angular/compiler';
import 'fake-indexeddb/auto';
import './node-globals';
import { Injector, ɵINJECTOR_SCOPE } from '@angular/core';
import sharp from 'sharp';
import { afterEach } from 'vitest';
import { BackupExport } from '#services/backup/backup-export';
import { BackupImport } from '#services/backup/backup-import';
import { changeBooks } from '#services/book/book-writes';
import { Books } from '#services/book/books';
import { Collections } from '#services/book/collections';
import { CatalogCache } from '#services/catalog/catalog-cache';
import { CatalogLoader } from '#services/catalog/catalog-loader';
import { ImageResizer } from '#services/covers/image-resizer';
import { RecentlyDeleted } from '#services/deleted/recently-deleted';
import { provideSafetyCopy } from '#services/safety-copy/provide-safety-copy';
import { SafetyCopy } from '#services/safety-copy/safety-copy';
import { Database } from '#services/storage/database';
import { Notices } from '#services/text/notices';
import { device } from './node-globals';
import { backup } from './records';
import { deleteDatabases, storedRows } from './storage';

export { device };

/** Lets the helpers of the browser tests run here too. */
export const page = { goto: async () => undefined, evaluate: async (work, arg) => work(arg) };

/** Node has no canvas. */
const resizer = {
  makeThumbnail: async (jpeg) => new Uint8Array(await sharp(jpeg).toBuffer()).buffer,
};

export async function picture(background = 'red') {
  const create = { width: 4, height: 6, channels: 3, background };
  const jpeg = await sharp({ create }).jpeg().toBuffer();
  return { width: 4, height: 6, jpeg: jpeg.toString('base64') };
}

const ignore = () => undefined;
const agree = async () => true;

/** One run of the app, from its start. */
export class NodeApp {
  injector = Injector.create({
    providers: [
      { provide: ɵINJECTOR_SCOPE, useValue: 'root' },
      { provide: ImageResizer, useValue: resizer },
      provideSafetyCopy(),
    ],
  });
  database = this.injector.get(Database);
  books = this.injector.get(Books);
  loader = this.injector.get(CatalogLoader);
  notice = this.injector.get(Notices).current;
  damage = [];

  constructor() {
    this.database.damage$.subscribe((message) => this.damage.push(message));
    device.onClose.push(() => {
      this.database.connection?.then((db) => db.close(), ignore);
      this.database.connect = () => new Promise(ignore);
    });
  }

  get collections() {
    return this.injector.get(Collections);
  }

  get deleted() {
    return this.injector.get(RecentlyDeleted);
  }

  info = () => this.database.read((_, info) => info);
  updateCopy = (isThorough = false) => this.injector.get(SafetyCopy).update(isThorough);
  changeAll = (ids, fields) =>
    this.database.write((db, info) =>
      changeBooks(db, info, ids, (book) => ({ ...book, ...fields })),
    );

  async import(content) {
    const file = new Blob([typeof content === 'string' ? content : JSON.stringify(content)]);
    const steps = { onChecking: ignore, confirm: agree, onWriting: ignore };
    await this.injector.get(BackupImport).run(file, steps);
    return this;
  }

  /** Gives the file. What it left out is then in `leftOut`. */
  async export() {
    const steps = { onProgress: ignore, confirmSaved: agree };
    this.leftOut = (await this.injector.get(BackupExport).run(steps))?.leftOut;
    const [uri] = device.phone.callsTo('share').at(-1).files;
    return JSON.parse(device.phone.files.get(uri.replace('file:///', '')));
  }

  /** Brings the catalog and its cache up to date, and gives its entries by title. */
  async catalog() {
    await this.loader.catchUp(await this.info());
    await this.loader.repair(await this.info());
    const snapshot = this.loader.takeSnapshot();
    if (snapshot) await this.injector.get(CatalogCache).writeSnapshot(snapshot).catch(ignore);
    return this.loader.current.index.list({ sortKey: 'title', sortDir: 'asc' });
  }
}

export function closeApp() {
  for (const close of device.onClose.splice(0)) close();
}

export function restart() {
  closeApp();
  return new NodeApp();
}

export const appWith = (parts) => new NodeApp().import(backup(parts));
export const rows = () => storedRows(page);

export async function evict() {
  closeApp();
  await deleteDatabases(page);
  localStorage.clear();
}

export async function wipe() {
  await evict();
  device.reset();
}

afterEach(wipe);
