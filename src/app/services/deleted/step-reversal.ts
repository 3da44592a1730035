import type { StoredBook } from '#models/book/book';
import { batches } from '#models/storage/batches';
import { type KeptKind, soundKept, type Step, type Whole } from '#models/storage/kept';
import type { LibraryInfo } from '#models/storage/library-info';
import { deleteCovers, unusedCollections } from '#services/book/book-writes';
import type { Deleted, Removal } from '#services/storage/deletions';
import { discard, removeRecords } from '#services/storage/kept/discard';
import { readWholes } from '#services/storage/kept/kept-rows';
import { restoreWholes } from '#services/storage/kept/put-back';
import { readRows, ROWS_AT_ONCE } from '#services/storage/row-reads';
import type { LibraryDb } from '#services/storage/tables';
import type { KindPlan } from './step-plan';

/**
 * Takes a step back, within one transaction. A merge is taken back as if it had never been: were
 * that an edit or a deletion, the next merge would carry it to the other device.
 */
export class StepReversal implements Removal {
  deleted: Deleted[] = [];
  books: StoredBook[] = [];

  constructor(
    private readonly db: LibraryDb,
    private readonly info: LibraryInfo,
    private readonly step: Step,
  ) {}

  async carryOut(kind: KeptKind, { leaving, reverting, returning }: KindPlan): Promise<void> {
    const { db, info, step } = this;
    const mayBeInUse = kind === 'collections' && leaving.length > 0;
    await this.remove(
      kind,
      mayBeInUse ? await unusedCollections(db, leaving, step.revision) : leaving,
    );
    for (const ids of batches([...reverting, ...returning], ROWS_AT_ONCE)) {
      const keys = ids.map((id) => [step.revision, kind, id]);
      const kept = soundKept(kind, await readRows(db.kept, keys));
      if (kind === 'books') await this.removeAddedCovers(kept);
      await restoreWholes(db, info, kind, kept, step.kind === 'merge' ? 'asItWas' : 'asEdit');
    }
  }

  private async remove(kind: KeptKind, ids: string[]): Promise<void> {
    const { db, info, step } = this;
    const added = new Set(ids);
    // What had been deleted before is so again, by the same deletion.
    const earlier = step.deletions.filter((one) => one.kind === kind && added.delete(one.id));
    const earlierIds = earlier.map(({ id }) => id);
    if (kind !== 'books' && kind !== 'collections') await removeRecords(db, kind, earlierIds);
    else if (earlier.length > 0) await discard(db, info, kind, earlierIds);
    const { deleted, books } = await removeRecords(db, kind, [...added]);
    this.deleted = this.deleted.concat(earlier, this.asRecorded(deleted));
    this.books = this.books.concat(books);
    // Adding and removing them is nothing to remind the reader of.
    info.unexportedChanges = Math.max(0, info.unexportedChanges - books.length);
  }

  private async removeAddedCovers(kept: Whole[]): Promise<void> {
    const keptIds = new Set(kept.flatMap(({ covers }) => covers.map(({ id }) => id)));
    const bookIds = kept.map(({ id }) => id);
    for (const book of await readWholes(this.db, 'books', bookIds)) {
      const added = book.covers.map(({ id }) => id).filter((id) => !keptIds.has(id));
      this.deleted.push(...this.asRecorded(await deleteCovers(this.db, book.id, added)));
    }
  }

  private asRecorded(deleted: Deleted[]): Deleted[] {
    if (this.step.kind !== 'merge') return deleted;
    return deleted.map(({ kind, id, bookId }) => ({ kind, id, bookId, isLocal: true }));
  }
}
