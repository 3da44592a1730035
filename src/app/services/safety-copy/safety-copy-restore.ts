import type { Injector } from '@angular/core';
import { Problem } from '#models/failures/problem';
import { type LibraryInfo, newLibraryInfo } from '#models/storage/library-info';
import type { Message, OnProgress } from '#models/text/message';
import { LibraryBuilder } from '#services/backup/library-builder';
import { ImageResizer } from '#services/covers/image-resizer';
import { discard } from '#services/storage/kept/discard';
import { switchToNewLibrary } from '#services/storage/opening/library-switch';
import type { LibraryDb } from '#services/storage/tables';
import { Notices } from '#services/text/notices';
import { CopyReader } from './copy-reader';
import { copiesNewestFirst, type Copy, isNewer } from './safety-copy-files';

/** The replaced library's records wait in Recently deleted, and count as deleted nowhere. */
async function setAside(db: LibraryDb, info: LibraryInfo, reader: CopyReader): Promise<void> {
  const uncounted = { ...info };
  await discard(db, uncounted, 'books', reader.replaced.books);
  await discard(db, uncounted, 'collections', reader.replaced.collections);
}

function outcome(isWhole: boolean, count: number, waiting: number): Message {
  if (waiting > 0) return { key: 'safetyCopy.restoredMixed', params: { count, waiting } };
  return { key: isWhole ? 'safetyCopy.restored' : 'safetyCopy.restoredInPart', params: { count } };
}

/**
 * Makes the safety copy the reader's library, and says so. If the newest copy is not whole, the
 * copies that it was to replace give the books that it lacks. Answers false if there is no copy.
 */
export async function restoreSafetyCopy(
  injector: Injector,
  onProgress: OnProgress,
): Promise<boolean> {
  const copies = await copiesNewestFirst();
  const [newest, ...older] = copies;
  if (!newest || !copies.some(({ head, packs }) => head ?? packs.length > 0)) return false;
  if (isNewer(newest.head)) throw new Problem('errors.newerLibrary');

  let [isWhole, count, waiting] = [false, 0, 0];
  await switchToNewLibrary(async (db, id) => {
    const builder = new LibraryBuilder(db, injector.get(ImageResizer));
    const reader = new CopyReader(builder, onProgress);
    const { head } = copies.find((copy) => copy.head && !isNewer(copy.head)) ?? {};
    if (head) await builder.add([{ key: 'settings', value: head.settings }]);
    isWhole = await reader.add(newest);
    const spare = isWhole ? [] : older.filter((copy) => !isNewer(copy.head));
    const isOwn = ({ folder }: Copy): boolean => folder.copyId === newest.folder.copyId;
    for (const copy of spare.filter(isOwn)) await reader.add(copy);
    for (const copy of spare.filter((one) => !isOwn(one))) await reader.addReplaced(copy);
    // If no file at all can be read, the phone is at fault and not the copy, which must stay.
    const reads = copies.map(({ folder }) => folder.reads).filter(({ tried }) => tried > 0);
    if (reads.length > 0 && reads.every(({ tried, failed }) => failed === tried)) {
      throw new Problem('errors.files');
    }
    waiting = reader.replaced.books.length;
    count = builder.checker.counts.books - waiting;
    const info: LibraryInfo = {
      ...newLibraryInfo(id),
      copyId: newest.folder.copyId,
      // Above every file's, so that the copy takes each pack anew.
      revision: Math.max(...copies.map(({ folder }) => folder.highestRevision)) + 1,
      lastExportAt: head?.lastExportAt ?? null,
      unexportedChanges: head?.unexportedChanges ?? count,
    };
    await builder.finish(info);
    await setAside(db, info, reader);
    return true;
  });
  injector.get(Notices).current.set(outcome(isWhole, count, waiting));
  return true;
}
