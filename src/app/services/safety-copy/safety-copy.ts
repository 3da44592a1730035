import { inject, Injectable } from '@angular/core';
import { Encoding } from '@capacitor/filesystem';
import { fromUint8Array } from 'js-base64';
import type { BookRecord } from '#models/book/book';
import { bookOf } from '#models/book/standing';
import { packOf } from '#models/catalog/pack';
import { standingsIn } from '#models/catalog/standing-pack';
import type { LibraryInfo } from '#models/storage/library-info';
import { FORMAT_VERSION } from '#models/storage/migrations';
import { LIST_KINDS } from '#models/storage/record-kinds';
import { Problem } from '#models/failures/problem';
import { Database } from '#services/storage/database';
import { coversOf, type LibraryDb } from '#services/storage/tables';
import {
  allCopies,
  CopyFolder,
  type CopyHead,
  type CopyPack,
  HEAD_FOLDER,
  imageName,
  isNewer,
  recordsName,
} from './safety-copy-files';

type Snapshot = CopyHead & Required<Pick<CopyHead, 'packs'>>;

async function readSnapshot(db: LibraryDb, head: LibraryInfo): Promise<Snapshot> {
  const savedAt = new Date().toISOString();
  const snapshot: Snapshot = { ...head, version: FORMAT_VERSION, savedAt, packs: {} };
  await db.standings.orderBy('revision').eachKey((revision, { primaryKey }) => {
    snapshot.packs[primaryKey] = revision as number;
  });
  for (const kind of LIST_KINDS) snapshot[kind] = await db[kind].toArray();
  return snapshot;
}

async function readPack(db: LibraryDb, number: number): Promise<[number, BookRecord[]]> {
  const pack = await db.standings.get(number);
  const standings = standingsIn(pack);
  const rows = await db.books.bulkGet(standings.map(({ id }) => id));
  const records = standings.flatMap((standing, at) =>
    rows[at] ? { book: bookOf(rows[at], standing), collectionIds: standing.collectionIds } : [],
  );
  const withCovers = records.map(async (record) => ({
    ...record,
    covers: record.book.mainCoverId ? await coversOf(db, record.book.id) : [],
  }));
  return [pack?.revision ?? 0, await Promise.all(withCovers)];
}

async function imageNamesByPack(db: LibraryDb): Promise<string[][]> {
  const names: string[][] = [];
  for (const { id, bookId } of await db.covers.toArray()) {
    (names[packOf(bookId)] ??= []).push(imageName(id));
  }
  return names;
}

/** Keeps a copy of the library in the phone's private files, in case IndexedDB is evicted. */
@Injectable({ providedIn: 'root' })
export class SafetyCopy {
  private readonly database = inject(Database);
  private copied?: LibraryInfo;

  /**
   * Writes what the copy lacks. One update must end before the next begins. The first one, and a
   * thorough one, also look at the packs that have not changed, and mend them.
   */
  async update(isThorough: boolean): Promise<void> {
    const head = await this.database.read(readSnapshot);
    const since = !isThorough && this.copied?.id === head.id ? this.copied.revision : -1;
    if (since === head.revision) return;
    const copy = new CopyFolder(head.copyId);
    const others = (await allCopies()).filter(({ path }) => path !== copy.path);

    // The head goes first and names every pack, so a restore can tell where an update stopped.
    const known = await copy.readHead();
    if (isNewer(known)) throw new Problem('errors.newerLibrary');
    if (known?.revision !== head.revision) {
      const replaces = others.map(({ path }) => path);
      await this.writeRecords(copy, HEAD_FOLDER, head.revision, { ...head, replaces });
    }

    const images = since < 0 ? await this.read(head, imageNamesByPack) : [];
    const newestFirst = Object.entries(head.packs).sort(([, a], [, b]) => b - a);
    for (const [pack, revision] of newestFirst.filter(([, other]) => other > since)) {
      const present = new Set(await copy.files.list(`${copy.path}/${pack}`));
      const wanted = [recordsName(revision), ...(images[Number(pack)] ?? [])];
      const isInOrder = present.size === wanted.length && wanted.every((name) => present.has(name));
      if (!isInOrder) await this.copyPack(copy, head, pack, present);
    }

    // What the copy replaces goes only now that it is whole.
    await copy.files.prune(copy.path, new Set([HEAD_FOLDER, ...Object.keys(head.packs)]));
    for (const other of others) {
      if (!isNewer(await other.readHead())) await other.files.deleteFolder(other.path);
    }
    this.copied = head;
  }

  private async copyPack(
    copy: CopyFolder,
    head: LibraryInfo,
    pack: string,
    present: Set<string>,
  ): Promise<void> {
    const [revision, records] = await this.read(head, (db) => readPack(db, Number(pack)));
    const coverIds = records.flatMap(({ covers }) => covers.map(({ id }) => id));
    for (const id of coverIds.filter((coverId) => !present.has(imageName(coverId)))) {
      // It may have been deleted just now; the next update then rewrites this pack.
      const image = await this.read(head, (db) => db.images.get(id));
      const path = `${copy.path}/${pack}/${imageName(id)}`;
      if (image) await copy.files.create(path, fromUint8Array(new Uint8Array(image.jpeg)));
    }
    const content = { version: FORMAT_VERSION, records };
    await this.writeRecords(copy, pack, revision, content, coverIds.map(imageName));
  }

  /** The old records, and the images that only they name, go once the new ones are whole. */
  private async writeRecords(
    copy: CopyFolder,
    part: string,
    revision: number,
    content: CopyHead | CopyPack,
    imageNames: string[] = [],
  ): Promise<void> {
    const [folder, name] = [`${copy.path}/${part}`, recordsName(revision)];
    await copy.files.create(`${folder}/${name}`, JSON.stringify(content), Encoding.UTF8);
    await copy.files.prune(folder, new Set([name, ...imageNames]));
  }

  private read<T>(start: LibraryInfo, work: (db: LibraryDb) => Promise<T>): Promise<T> {
    return this.database.read((db, head) => {
      if (head.id !== start.id) throw new Problem('backup.changedMeanwhile');
      return work(db);
    });
  }
}
