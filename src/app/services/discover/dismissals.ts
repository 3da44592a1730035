import { inject, Injectable, linkedSignal } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import type { Suggestion } from '#models/discover/suggestions';
import { Database } from '#services/storage/database';
import { readList } from '#services/storage/row-reads';
import { saveRecords } from '#services/storage/row-writes';
import { watch } from '#services/storage/watch';

@Injectable({ providedIn: 'root' })
export class Dismissals {
  private readonly database = inject(Database);

  /** Undefined until they have been read. */
  readonly all = linkedSignal(
    toSignal(watch(this.database, (db) => readList(db, 'dismissedWorks'))),
  );

  /** Gives the id by which it is undone. */
  async add({ work, author }: Suggestion): Promise<string> {
    const dismissed = { id: crypto.randomUUID(), author: author.name, titles: work.titles };
    await this.database.write((db, info) =>
      saveRecords(db, info, 'dismissedWorks', [{ after: dismissed }]),
    );
    return dismissed.id;
  }

  async undo(id: string): Promise<void> {
    await this.database.delete(async (db) => {
      await db.dismissedWorks.delete(id);
      return { deleted: [{ kind: 'dismissedWorks', id }] };
    });
    // Ahead of the next read, or the card would vanish for a moment and lose its place.
    this.all.update((all) => all?.filter((other) => other.id !== id));
  }
}
