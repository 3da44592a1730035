import { inject, Injectable } from '@angular/core';
import type { Observable } from 'rxjs';
import { type KeptRecord, soundKept } from '#models/storage/kept';
import { Database } from '#services/storage/database';
import type { WaitingKind } from '#services/storage/kept/discard';
import { waitingRows } from '#services/storage/kept/kept-rows';
import { readRows } from '#services/storage/row-reads';
import { watch } from '#services/storage/watch';

export interface WaitingList<K extends WaitingKind> {
  /** The last deleted first. */
  shown: KeptRecord<K>[];
  total: number;
}

/** The books and collections in Recently deleted. */
@Injectable({ providedIn: 'root' })
export class WaitingRecords {
  private readonly database = inject(Database);

  watch<K extends WaitingKind>(kind: K, limit: number): Observable<WaitingList<K>> {
    return watch(this.database, async (db) => {
      const keys = await waitingRows(db, kind).primaryKeys();
      const rows = await readRows(db.kept, keys.slice(-limit).reverse());
      const shown = soundKept(kind, rows);
      return { shown, total: keys.length - (rows.length - shown.length) };
    });
  }
}
