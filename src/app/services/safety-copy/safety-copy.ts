import { inject, Injectable } from '@angular/core';
import { Problem } from '../../models/text/problem';
import { toBase64 } from '../platform/base64';
import { Database } from '../storage/database';
import {
  coversOf,
  entriesIn,
  type Head,
  type LibraryDb,
  packsChangedSince,
} from '../storage/tables';
import {
  COPY_ROOT,
  copyFiles,
  type CopyHead,
  type CopyPack,
  folderOf,
  HEAD_FOLDER,
  imageName,
  readRecords,
  writeRecords,
} from './safety-copy-files';

async function readPack(db: LibraryDb, packId: number): Promise<CopyPack> {
  const entries = entriesIn(await db.packs.get(packId));
  const books = await db.books.bulkGet(entries.map(({ id }) => id));
  const covers = await Promise.all(
    entries.map(({ id, coverId }) => (coverId ? coversOf(db, id) : Promise.resolve([]))),
  );
  return entries.map(({ id, collectionIds }, index) => {
    const book = books[index];
    if (!book) throw new Error(`Book ${id} is missing.`);
    return { book, covers: covers[index] ?? [], collectionIds };
  });
}

/** Keeps a second copy of the library in the phone's private files, in case IndexedDB is evicted. */
@Injectable({ providedIn: 'root' })
export class SafetyCopy {
  private readonly database = inject(Database);

  /** Writes what has changed since the last update. One update must end before the next begins. */
  async update(): Promise<void> {
    const [head, collections] = await this.database.read(
      async (db, current) => [current, await db.collections.toArray()] as const,
    );
    const headFolder = folderOf(head.copyId, HEAD_FOLDER);
    const copied = await readRecords<CopyHead>(headFolder);
    if (copied?.revision !== head.revision) {
      const packIds = await this.read(head, (db) => packsChangedSince(db, copied?.revision ?? -1));
      for (const packId of packIds) await this.copyPack(head, packId);
      await writeRecords(headFolder, {
        ...head,
        version: 1,
        savedAt: new Date().toISOString(),
        collections,
      });
    }
    // The copy of a replaced library goes only now that the new one's is whole.
    await copyFiles.prune(COPY_ROOT, new Set([head.copyId]));
  }

  private async copyPack(head: Head, packId: number): Promise<void> {
    const folder = folderOf(head.copyId, packId);
    const records = await this.read(head, (db) => readPack(db, packId));
    const coverIds = records.flatMap(({ covers }) => covers.map(({ id }) => id));
    const present = new Set(await copyFiles.list(folder));
    for (const id of coverIds.filter((coverId) => !present.has(imageName(coverId)))) {
      // It may have been deleted just now; the next update then rewrites this pack.
      const image = await this.read(head, (db) => db.images.get(id));
      if (image) await copyFiles.create(`${folder}/${imageName(id)}`, await toBase64(image.jpeg));
    }
    await writeRecords(folder, records, coverIds.map(imageName));
  }

  private read<T>(start: Head, work: (db: LibraryDb) => Promise<T>): Promise<T> {
    return this.database.read((db, head) => {
      if (head.id !== start.id) throw new Problem('backup.changedMeanwhile');
      return work(db);
    });
  }
}
