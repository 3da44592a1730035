import { Problem } from '#models/failures/problem';
import { type BookOutcome, changesCovers } from '#models/merge/merge-book';
import { isWritten, type Outcome } from '#models/merge/outcome';
import { batches } from '#models/storage/batches';
import { type KeptKey, type KeptKind, WAITING } from '#models/storage/kept';
import type { LibraryInfo } from '#models/storage/library-info';
import { LIST_KINDS, type RecordOf } from '#models/storage/record-kinds';
import { IMAGES_AT_ONCE, putImageRows, readImageRows } from '#services/backup/incoming-images';
import type { LibraryBuilder } from '#services/backup/library-builder';
import { discard, removeRecords, setCoversAside } from '#services/storage/kept/discard';
import { dropKept } from '#services/storage/kept/kept-rows';
import type { StepNotes } from '#services/storage/kept/steps';
import { type Change, saveRecords } from '#services/storage/row-writes';
import type { LibraryDb } from '#services/storage/tables';
import { fromBackup } from './book-scan';

const idsOf = (records: readonly { id: string }[]): string[] => records.map(({ id }) => id);

/** Carries out the outcomes of a merge, inside its one transaction. */
export class MergeWriter {
  constructor(
    private readonly db: LibraryDb,
    private readonly info: LibraryInfo,
    private readonly backup: LibraryBuilder,
    /** There are none if the merge only passes stamps on. */
    private readonly notes?: StepNotes,
  ) {}

  async lists(outcomes: readonly Outcome[]): Promise<void> {
    for (const kind of LIST_KINDS) {
      const written = outcomes.filter((outcome) => outcome.kind === kind && isWritten(outcome));
      if (written.length === 0) continue;
      await this.records(kind, written);
      await this.endWaiting(kind, written);
    }
  }

  async books(outcomes: readonly BookOutcome[]): Promise<void> {
    const { db, info } = this;
    const written = outcomes.filter((outcome) => isWritten(outcome) || changesCovers(outcome));
    if (written.length === 0) return;
    await this.records('books', written);
    await setCoversAside(
      db,
      written.flatMap(({ removedCoverIds }) => removedCoverIds),
    );
    const covers = written.flatMap(({ addedCovers }) => addedCovers);
    await saveRecords(
      db,
      info,
      'covers',
      covers.map((after) => ({ after, isStamped: true })),
    );
    for (const ids of batches(idsOf(covers), IMAGES_AT_ONCE)) await this.images(ids);
    await this.endWaiting('books', written);
  }

  private async records(kind: KeptKind, outcomes: readonly Outcome[]): Promise<void> {
    const { db, info } = this;
    await this.notes?.keep(kind, idsOf(outcomes));
    const gone = outcomes.filter(({ after }) => !after);
    const canWait = kind === 'books' || kind === 'collections';
    // A collection that was joined into its namesake is not deleted, and so does not wait.
    const waiting = canWait ? gone.filter(({ effect }) => effect === 'deleted') : [];
    if (canWait) await discard(db, info, kind, idsOf(waiting));
    await removeRecords(db, kind, idsOf(gone.filter((outcome) => !waiting.includes(outcome))));
    const changes = outcomes.flatMap(({ before, after }) =>
      after ? { before, after, isStamped: true } : [],
    );
    await saveRecords(db, info, kind, changes as Change<RecordOf<KeptKind>>[]);
  }

  /** Call it last: it lets go of the images that no cover has taken up. */
  private endWaiting(kind: KeptKind, outcomes: readonly Outcome[]): Promise<void> {
    const returned = outcomes.filter(({ before, effect }) => !before && effect !== 'added');
    return dropKept(
      this.db,
      returned.map(({ id }): KeptKey => [WAITING, kind, id]),
    );
  }

  private async images(ids: string[]): Promise<void> {
    const { db, backup } = this;
    const known = ids.filter((id) => backup.images.knownIds.has(id));
    const stillHere = await db.images.where(':id').anyOf(known).primaryKeys();
    if (stillHere.length < known.length) throw new Problem('backup.chooseAgain');
    await putImageRows(db, await fromBackup(() => readImageRows(backup.db, ids)));
  }
}
