import { inject, Injectable } from '@angular/core';
import type { ExportTarget } from '#models/backup/export-target';
import { localDay } from '#models/book/reading-dates';
import { bookOf } from '#models/book/standing';
import type { CatalogEntry } from '#models/catalog/catalog-entry';
import { ListWriter } from '#models/lists/list-writer';
import { batches } from '#models/storage/batches';
import { openExportTarget } from '#services/backup/export-target';
import { Language } from '#services/settings/language';
import { Database, type OnProgress } from '#services/storage/database';
import { collectionsInOrder } from '#services/storage/tables';

const BOOKS_PER_PIECE = 1000;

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
    for (const piece of batches(entries, BOOKS_PER_PIECE)) {
      const rows = await this.database.read((db) => db.books.bulkGet(piece.map(({ id }) => id)));
      const listed = piece.flatMap((entry, at) => {
        const collections = entry.collectionIds.flatMap((id) => nameById.get(id) ?? []);
        return rows[at] ? { ...bookOf(rows[at], entry), collections } : [];
      });
      await target.append(writer.rows(listed));
      onProgress((done += piece.length) / entries.length);
    }
    return target.deliver();
  }
}
