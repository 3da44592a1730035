import { inject, Injectable } from '@angular/core';
import type { BookRecord } from '#models/book/book';
import { COVER_LIMITS, type NewCover } from '#models/covers/cover';
import { Problem } from '#models/failures/problem';
import { type Choices, joinedFields } from '#models/merge/duplicates/joined-book';
import type { LibraryInfo } from '#models/storage/library-info';
import { saveEdits } from '#services/book/book-writes';
import { Database } from '#services/storage/database';
import { deleteRecords } from '#services/storage/kept/discard';
import { asStep } from '#services/storage/kept/steps';
import { readBooks, readImages } from '#services/storage/row-reads';
import type { LibraryDb } from '#services/storage/tables';

const idsOf = ({ covers }: BookRecord): string[] => covers.map(({ id }) => id);

/** The other book's covers that the kept one lacks, its main one first, under ids of their own. */
async function copiesOfCovers(
  db: LibraryDb,
  kept: BookRecord,
  other: BookRecord,
): Promise<NewCover[]> {
  const own = await readImages(db.images, idsOf(kept));
  const images = await readImages(db.images, idsOf(other));
  const thumbnails = await readImages(db.thumbnails, idsOf(other));
  const copies: NewCover[] = [];
  other.covers.forEach((cover, at) => {
    const jpeg = images[at];
    // IndexedDB compares bytes as it does keys.
    if (!jpeg || own.some((image) => image && indexedDB.cmp(image, jpeg) === 0)) return;
    const copy = { ...cover, id: crypto.randomUUID(), jpeg, thumbnail: thumbnails[at] ?? jpeg };
    if (cover.id === other.book.mainCoverId) copies.unshift(copy);
    else copies.push(copy);
  });
  const [count, limit] = [own.length + copies.length, COVER_LIMITS.perBook];
  if (count > limit) throw new Problem('duplicates.tooManyCovers', { count, limit });
  return copies;
}

@Injectable({ providedIn: 'root' })
export class BookJoiner {
  private readonly database = inject(Database);

  /** Puts all of the other book into the kept one, and deletes it. Gives the step to take back. */
  join(keptId: string, otherId: string, choices: Choices): Promise<LibraryInfo> {
    return this.database.write(async (db, info) => {
      const [record, other] = await readBooks(db, [keptId, otherId]);
      if (!record || !other) throw new Problem('errors.bookGone');
      const change = {
        fields: joinedFields(record.book, other.book, choices),
        joinCollectionIds: other.collectionIds,
        addCovers: await copiesOfCovers(db, record, other),
      };
      await asStep(db, info, 'duplicates', async (step) => {
        await step.keep('books', [keptId, otherId]);
        await saveEdits(db, info, [{ record, change }]);
        await deleteRecords(db, info, 'books', [otherId]);
      });
      return info;
    });
  }
}
