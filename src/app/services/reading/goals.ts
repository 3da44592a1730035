import { computed, inject, Injectable } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { type Goal, isSet } from '#models/reading/year/goal';
import { Database } from '#services/storage/database';
import { readList } from '#services/storage/row-reads';
import { saveRecords } from '#services/storage/row-writes';
import { watch } from '#services/storage/watch';

@Injectable({ providedIn: 'root' })
export class Goals {
  private readonly database = inject(Database);
  private readonly records = toSignal(watch(this.database, (db) => readList(db, 'goals')));

  /** Undefined until they have been read. */
  readonly all = computed(() => this.records()?.filter(isSet));

  /** One with neither books nor pages removes the year's goal. */
  save(goal: Goal): Promise<void> {
    return this.database.write(async (db, info) => {
      const before = (await readList(db, 'goals')).find(({ year }) => year === goal.year);
      await saveRecords(db, info, 'goals', [{ before, after: { ...goal, edits: before?.edits } }]);
    });
  }
}
