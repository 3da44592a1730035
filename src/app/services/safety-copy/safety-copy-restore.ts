import type { Injector } from '@angular/core';
import type { BackupItem } from '#models/backup/backup-schema';
import type { BookRecord } from '#models/book/book';
import { batches } from '#models/storage/batches';
import { newLibraryInfo } from '#models/storage/library-info';
import { LIST_KINDS } from '#models/storage/record-kinds';
import { salvageBook } from '#models/storage/salvage';
import { Problem } from '#models/failures/problem';
import { ImageResizer } from '#services/covers/image-resizer';
import type { OnProgress } from '#models/text/message';
import { LibraryBuilder } from '#services/backup/library-builder';
import { switchToNewLibrary } from '#services/storage/opening/library-switch';
import { Notices } from '#services/text/notices';
import { copiesNewestFirst, type Copy, imageName, isNewer, listIn } from './safety-copy-files';

const COVERS_AT_ONCE = 8;

/** Adds the books that the builder lacks, unless a newer copy has seen them deleted. Answers whether they all were sound. */
async function addBooks(
  builder: LibraryBuilder,
  readImage: (coverId: string) => Promise<string>,
  stored: BookRecord[],
  deletedIds: ReadonlySet<string>,
): Promise<boolean> {
  const salvaged = stored.flatMap(({ book, collectionIds, covers }) => {
    const found = salvageBook({ ...book, collectionIds });
    return found ? { ...found, covers, collectionIds: found.book.collectionIds } : [];
  });
  const records = salvaged.filter(
    ({ book }) => !builder.checker.has('books', book.id) && !deletedIds.has(book.id),
  );
  await builder.add(
    records.flatMap(({ book, collectionIds }): BackupItem[] => [
      { key: 'books', value: book },
      ...collectionIds.map((collectionId): BackupItem => ({
        key: 'bookCollections',
        value: { bookId: book.id, collectionId },
      })),
    ]),
  );
  const covers = records.flatMap((record) => listIn(record.covers));
  for (const batch of batches(covers, COVERS_AT_ONCE)) {
    const items = batch.map(async (cover): Promise<BackupItem> => ({
      key: 'covers',
      value: { ...cover, jpeg: await readImage(cover.id) },
    }));
    await builder.add(await Promise.all(items));
  }
  return salvaged.length === stored.length && records.every(({ isWhole }) => isWhole);
}

/** Adds what can be read of a copy. Answers whether that is all of it. */
async function addCopy(
  builder: LibraryBuilder,
  copy: Copy,
  onProgress: OnProgress,
): Promise<boolean> {
  const { folder, head, packs } = copy;
  const deletedBooks = builder.checker.deletions.filter(({ kind }) => kind === 'books');
  const deletedIds = new Set(deletedBooks.map(({ id }) => id));
  await builder.add(
    LIST_KINDS.flatMap((key) => listIn(head?.[key]).map((value) => ({ key, value }))),
  );
  let isWhole = head !== undefined && Object.keys(head.packs ?? {}).every((n) => packs.includes(n));
  for (const [index, pack] of packs.entries()) {
    onProgress(index / packs.length);
    const file = await folder.readPack(pack).catch(() => undefined);
    const content = file?.content;
    if (isNewer(content)) throw new Problem('errors.newerLibrary');
    const readImage = (id: string): Promise<string> => folder.read(pack, imageName(id));
    const isSound = await addBooks(builder, readImage, listIn(content?.records), deletedIds);
    await builder.add(listIn(content?.deletions).map((value) => ({ key: 'deletions', value })));
    const isCurrent = !head?.packs || head.packs[pack] === file?.revision;
    isWhole &&= isSound && isCurrent && Array.isArray(content?.records);
  }
  await builder.imagesStored;
  // Version 1 named no packs, but its count shows a missing one.
  const hasAllBooks = head?.packs !== undefined || head?.bookCount === builder.checker.counts.books;
  return isWhole && hasAllBooks && builder.problems.length === 0;
}

/**
 * Makes the safety copy the reader's library, and says so. If the newest copy is not whole, the
 * copies that it was to replace add the books that it lacks. Answers false if there is no copy.
 */
export async function restoreSafetyCopy(
  injector: Injector,
  onProgress: OnProgress,
): Promise<boolean> {
  const copies = await copiesNewestFirst();
  const [newest, ...older] = copies;
  if (!newest || !copies.some(({ head, packs }) => head ?? packs.length > 0)) return false;
  if (isNewer(newest.head)) throw new Problem('errors.newerLibrary');

  let [key, count] = ['safetyCopy.restored', 0];
  await switchToNewLibrary(async (db, id) => {
    const builder = new LibraryBuilder(db, injector.get(ImageResizer));
    const { head } = copies.find((copy) => copy.head && !isNewer(copy.head)) ?? {};
    if (head) await builder.add([{ key: 'settings', value: head.settings }]);
    if (!(await addCopy(builder, newest, onProgress))) {
      key = 'safetyCopy.restoredInPart';
      for (const copy of older.filter((other) => !isNewer(other.head))) {
        const before = builder.checker.counts.books;
        await addCopy(builder, copy, onProgress);
        const isOtherLibrary = copy.folder.copyId !== newest.folder.copyId;
        if (isOtherLibrary && builder.checker.counts.books > before)
          key = 'safetyCopy.restoredMixed';
      }
    }
    // If no file at all can be read, the phone is at fault and not the copy, which must stay.
    const reads = copies.map(({ folder }) => folder.reads).filter(({ tried }) => tried > 0);
    if (reads.length > 0 && reads.every(({ tried, failed }) => failed === tried)) {
      throw new Problem('errors.files');
    }
    count = builder.checker.counts.books;
    await builder.finish({
      ...newLibraryInfo(id),
      copyId: newest.folder.copyId,
      // Above every file's, so that the copy takes each pack anew.
      revision: Math.max(...copies.map(({ folder }) => folder.highestRevision)) + 1,
      lastExportAt: head?.lastExportAt ?? null,
      unexportedChanges: head?.unexportedChanges ?? count,
    });
    return true;
  });
  injector.get(Notices).current.set({ key, params: { count } });
  return true;
}
