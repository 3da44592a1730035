import { computed, inject, Injectable } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { isSame } from '#models/book/book-change';
import { pairKey } from '#models/merge/duplicates/duplicate-search';
import { Database } from '#services/storage/database';
import { removeRecords } from '#services/storage/kept/discard';
import { readList } from '#services/storage/row-reads';
import { saveRecords } from '#services/storage/row-writes';
import { watch } from '#services/storage/watch';

/** The pairs of books of which the reader wants both. */
@Injectable({ providedIn: 'root' })
export class KeptPairs {
  private readonly database = inject(Database);
  private readonly all = toSignal(
    watch(this.database, (db) => readList(db, 'keptPairs')),
    { equal: isSame },
  );

  /** Undefined until they have been read. */
  readonly keys = computed(() => {
    const all = this.all();
    return all && new Set(all.map(({ bookIds }) => pairKey(bookIds)));
  });

  /** Gives the id by which it is undone. */
  async add(bookIds: string[]): Promise<string> {
    const after = { id: crypto.randomUUID(), bookIds };
    await this.database.write((db, info) => saveRecords(db, info, 'keptPairs', [{ after }]));
    return after.id;
  }

  async remove(id: string): Promise<void> {
    await this.database.delete((db) => removeRecords(db, 'keptPairs', [id]));
  }
}
