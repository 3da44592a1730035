import { inject, Injectable } from '@angular/core';
import { gapWish } from '#models/series/gap-wish';
import { deleteBooks } from '#services/book/book-writes';
import { Books } from '#services/book/books';
import { checkLibrary, Undo } from '#services/book/undo';
import { Catalog } from '#services/catalog/catalog';
import { Database } from '#services/storage/database';
import type { ListedSeries } from './listed-series';

/** Puts a missing volume on the wishlist. */
@Injectable({ providedIn: 'root' })
export class GapWishes {
  private readonly books = inject(Books);
  private readonly catalog = inject(Catalog);
  private readonly database = inject(Database);
  private readonly undo = inject(Undo);
  private readonly saving = new Map<string, Promise<void>>();

  /** Asking again while it is being saved makes no second book. */
  add(series: ListedSeries, number: string): Promise<void> {
    const key = `${series.key}\n${number}`;
    const saved =
      this.saving.get(key) ?? this.save(series, number).finally(() => this.saving.delete(key));
    this.saving.set(key, saved);
    return saved;
  }

  private async save({ series }: ListedSeries, number: string): Promise<void> {
    const then = await this.database.read((_, info) => info);
    const id = await this.books.create({ fields: gapWish(series, number) });
    this.undo.offer({
      message: { key: 'series.wishedFor', params: { number } },
      takeBack: () =>
        this.database.delete((db, info) => {
          checkLibrary(info, then);
          return deleteBooks(db, info, [id]);
        }),
    });
    // Until the catalog has the book, the gap would offer it again.
    await this.catalog.upToDate();
  }
}
