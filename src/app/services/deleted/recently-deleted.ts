import { inject, Injectable } from '@angular/core';
import { Problem } from '#models/failures/problem';
import { type KeptKey, soundSteps, type StepKind } from '#models/storage/kept';
import { deleteBooks } from '#services/book/book-writes';
import { Database, type Work } from '#services/storage/database';
import { noteDayOfUse } from '#services/storage/kept/days-of-use';
import { removeRecords, type WaitingKind } from '#services/storage/kept/discard';
import { dropKept, forgetRecords, waitingRows } from '#services/storage/kept/kept-rows';
import { putBack } from '#services/storage/kept/put-back';
import { dropSteps } from '#services/storage/kept/steps';
import type { LibraryDb } from '#services/storage/tables';
import { ReplacedLibraries } from './replaced-libraries';
import { Traces } from './traces';

const WAITING_KINDS = ['books', 'collections'] as const;

async function waitingIds(db: LibraryDb, kind: WaitingKind): Promise<string[]> {
  return (await waitingRows(db, kind).primaryKeys()).map(([, , id]) => id);
}

/** Puts back what was deleted, or lets it go. Letting go always works on a full storage. */
@Injectable({ providedIn: 'root' })
export class RecentlyDeleted {
  private readonly database = inject(Database);
  private readonly libraries = inject(ReplacedLibraries);
  private readonly traces = inject(Traces);

  /** Without ids, all of that kind. Gives their number. */
  putBack(kind: WaitingKind, ids?: readonly string[]): Promise<number> {
    return this.database.write(async (db, info) => {
      const count = await putBack(db, info, kind, ids ?? (await waitingIds(db, kind)));
      if (count === 0) throw new Problem('deleted.gone');
      return count;
    });
  }

  /** For records that wait. One that another window has put back meanwhile is spared. */
  async deleteForGood(kind: WaitingKind, ids: readonly string[]): Promise<void> {
    const waiting = new Set(await this.database.read((db) => waitingIds(db, kind)));
    const doomed = ids.filter((id) => waiting.has(id));
    // These go first, so that a failure leaves the records where they can be deleted again.
    await this.libraries.purge(kind, doomed);
    await this.letGo((db) => forgetRecords(db, doomed));
    if (kind === 'books') await this.traces.wipe(doomed);
  }

  /** For records of the library, when there is no room to let them wait. */
  async deleteAtOnce(kind: WaitingKind, ids: string[]): Promise<void> {
    await this.libraries.purge(kind, ids);
    await this.database.delete(async (db, info) => {
      await forgetRecords(db, ids);
      return kind === 'books' ? deleteBooks(db, info, ids) : removeRecords(db, kind, ids);
    });
    if (kind === 'books') await this.traces.wipe(ids);
  }

  /** They can then no longer be taken back. */
  forgetSteps(kind: StepKind): Promise<void> {
    return this.letGo(async (db) => {
      const steps = soundSteps(await db.steps.toArray()).filter((step) => step.kind === kind);
      await dropSteps(
        db,
        steps.map(({ revision }) => revision),
      );
    });
  }

  async holdsAnything(): Promise<boolean> {
    const rows = await this.database.read(
      async (db) => (await db.kept.count()) + (await db.steps.count()),
    );
    return rows > 0 || (await this.libraries.all()).length > 0;
  }

  async empty(): Promise<void> {
    const bookIds = await this.database.read((db) => waitingIds(db, 'books'));
    await this.libraries.drop(() => true);
    await this.letGo(async (db) => {
      await dropKept(db, await db.kept.toCollection().primaryKeys());
      await db.steps.clear();
    });
    await this.traces.wipe(bookIds);
  }

  /** Lets go of what has waited long enough. Call it on each day of use. */
  async expire(): Promise<void> {
    const time = noteDayOfUse();
    await this.libraries.drop(({ keptAt }) => keptAt < time);
    const findDue = async (db: LibraryDb): Promise<{ keys: KeptKey[]; revisions: number[] }> => {
      const keys = await Promise.all(
        WAITING_KINDS.map((kind) => waitingRows(db, kind, time).primaryKeys()),
      );
      const steps = soundSteps(await db.steps.toArray()).filter(({ keptAt }) => keptAt < time);
      return { keys: keys.flat(), revisions: steps.map(({ revision }) => revision) };
    };
    const due = await this.database.read(findDue);
    if (due.keys.length + due.revisions.length === 0) return;
    await this.letGo(async (db) => {
      const { keys, revisions } = await findDue(db);
      await dropKept(db, keys);
      await dropSteps(db, revisions);
    });
  }

  private async letGo(drop: Work<void>): Promise<void> {
    await this.database.delete(async (db, info) => {
      await drop(db, info);
      return { deleted: [] };
    });
  }
}
