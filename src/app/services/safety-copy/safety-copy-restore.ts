import type { Injector } from '@angular/core';
import type { BackupItem } from '../../models/backup/backup-schema';
import { batches } from '../../models/storage/batches';
import { ImageResizer } from '../covers/image-resizer';
import { emptyHead } from '../storage/tables';
import { buildLibrary } from '../storage/registry';
import { LibraryBuilder } from '../storage/library-builder';
import {
  COPY_ROOT,
  copyFiles,
  type CopyHead,
  type CopyPack,
  folderOf,
  HEAD_FOLDER,
  imageName,
  readRecords,
} from './safety-copy-files';

const COVERS_AT_ONCE = 8;

interface Restored {
  books: number;
  /** False if a file of the copy was damaged, and what it held is missing. */
  isWhole: boolean;
}

interface Copy {
  copyId: string;
  head?: CopyHead | null;
  parts: string[];
}

/** The newest finished copy. Failing that, an unfinished one is better than none. */
async function chooseCopy(): Promise<Copy | undefined> {
  const copies = await Promise.all(
    (await copyFiles.list(COPY_ROOT)).map(async (copyId) => ({
      copyId,
      head: await readRecords<CopyHead>(folderOf(copyId, HEAD_FOLDER)),
      parts: (await copyFiles.list(`${COPY_ROOT}/${copyId}`)).filter(
        (part) => part !== HEAD_FOLDER,
      ),
    })),
  );
  return copies
    .filter(({ head, parts }) => head ?? parts.length > 0)
    .sort((a, b) => (b.head?.savedAt ?? '').localeCompare(a.head?.savedAt ?? ''))[0];
}

async function addPack(builder: LibraryBuilder, folder: string, records: CopyPack): Promise<void> {
  await builder.add(
    records.flatMap(({ book, collectionIds }): BackupItem[] => [
      { key: 'books', value: book },
      ...collectionIds.map((collectionId): BackupItem => ({
        key: 'bookCollections',
        value: { bookId: book.id, collectionId },
      })),
    ]),
  );
  const present = new Set(await copyFiles.list(folder));
  for (const covers of batches(
    records.flatMap((record) => record.covers),
    COVERS_AT_ONCE,
  )) {
    const items = covers.map(async (cover): Promise<BackupItem> => {
      const name = imageName(cover.id);
      const jpeg = present.has(name) ? await copyFiles.read(`${folder}/${name}`) : '';
      return { key: 'covers', value: { ...cover, jpeg } };
    });
    await builder.add(await Promise.all(items));
  }
}

/** Makes the safety copy the reader's library. Null if there is no copy. */
export async function restoreSafetyCopy(injector: Injector): Promise<Restored | null> {
  const copy = await chooseCopy();
  if (!copy) return null;
  const { copyId, head, parts } = copy;
  const restored = { books: 0, isWhole: Boolean(head) };
  await buildLibrary(async (db, id) => {
    const builder = new LibraryBuilder(db, injector.get(ImageResizer));
    if (head) {
      await builder.add([
        { key: 'settings', value: head.settings },
        ...head.collections.map((value): BackupItem => ({ key: 'collections', value })),
      ]);
    }
    for (const part of parts) {
      const records = await readRecords<CopyPack>(folderOf(copyId, part));
      if (records) await addPack(builder, folderOf(copyId, part), records);
      if (records === null) restored.isWhole = false;
    }
    const { revision, lastExportAt } = head ?? emptyHead(id);
    await builder.finish({ ...emptyHead(id), copyId, revision, lastExportAt });
    restored.books = builder.checker.counts.books;
    restored.isWhole &&= builder.damagedCovers.size === 0;
    return true;
  });
  return restored;
}
