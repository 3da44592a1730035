import { inject, Injectable } from '@angular/core';
import type { ExportTarget } from '#models/backup/export-target';
import { localDay } from '#models/book/reading-dates';
import type { CatalogEntry } from '#models/catalog/catalog-entry';
import { ListWriter } from '#models/lists/list-writer';
import { batches } from '#models/storage/batches';
import { openExportTarget } from '#services/backup/export-target';
import { Language } from '#services/settings/language';
import type { OnProgress } from '#models/text/message';
import { Database } from '#services/storage/database';
import { readBooks, ROWS_AT_ONCE } from '#services/storage/row-reads';
import { collectionsInOrder } from '#services/storage/tables';

@Injectable({ providedIn: 'root' })
export class ListExport {
  private readonly database = inject(Database);
  private readonly language = inject(Language);

  /** Writes the books in the order given. A list is no backup, so it does not count as one. */
  async run(
    entries: readonly CatalogEntry[],
    withNotes: boolean,
    onProgress: OnProgress,
  ): ReturnType<ExportTarget['deliver']> {
    const writer = new ListWriter(this.language.locale(), withNotes);
    const target = await openExportTarget(
      `book-list-${localDay(new Date().toISOString())}.csv`,
      'text/csv',
    );
    const all = await this.database.read(collectionsInOrder);
    const nameById = new Map(all.map(({ id, name }) => [id, name]));
    await target.append(writer.header());
    let done = 0;
    for (const piece of batches(entries, ROWS_AT_ONCE)) {
      const ids = piece.map(({ id }) => id);
      const records = await this.database.read((db) => readBooks(db, ids));
      const listed = records.map(({ book, collectionIds }) => {
        const collections = collectionIds.flatMap((id) => nameById.get(id) ?? []);
        return Object.assign(book, { collections });
      });
      await target.append(writer.rows(listed));
      onProgress((done += piece.length) / entries.length);
    }
    return target.deliver();
  }
}
