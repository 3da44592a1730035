import { computed, inject, Injectable, signal } from '@angular/core';
import type { SeriesPlace, StoredBook } from '#models/book/book';
import { isSame } from '#models/book/book-change';
import { seriesInTitle } from '#models/series/series-in-title';
import { changeBooks } from '#services/book/book-writes';
import { checkLibrary, Undo } from '#services/book/undo';
import { Catalog } from '#services/catalog/catalog';
import { Database } from '#services/storage/database';
import { DeviceValue } from '#services/storage/device/device-db';
import { LibrarySummary } from '#services/storage/library-summary';

export interface TitleOffer {
  id: string;
  title: string;
  series: SeriesPlace[];
}

function withSeriesTaken(book: StoredBook): StoredBook | null {
  const found = book.series?.length ? null : seriesInTitle(book.title);
  return found && { ...book, ...found };
}

/** Leaves a book alone whose title or series was changed since. */
function withTitleBack(book: StoredBook, title: string): StoredBook | null {
  const isAsLeft = isSame(seriesInTitle(title), { title: book.title, series: book.series });
  return isAsLeft ? { ...book, title, series: undefined } : null;
}

/** The offer to move series out of the titles that name them. Once declined, it stays away. */
@Injectable({ providedIn: 'root' })
export class TitleSeries {
  private readonly catalog = inject(Catalog);
  private readonly database = inject(Database);
  private readonly undo = inject(Undo);
  private readonly info = inject(LibrarySummary).info;
  private readonly stored = new DeviceValue<string | null>('seriesOfferDeclined');
  /** The id of the library for which it was declined. Undefined until that is read. */
  private readonly declinedFor = signal<string | null | undefined>(undefined);
  private readonly isOpen = computed(
    () => this.declinedFor() !== undefined && this.declinedFor() !== this.info()?.id,
  );

  /** Each book as it would be. */
  readonly offered = computed(() => {
    const offers: TitleOffer[] = [];
    for (const { id, title, series } of (this.isOpen() && this.catalog.unsorted()) || []) {
      const found = series.length === 0 && seriesInTitle(title);
      if (found) offers.push({ id, ...found });
    }
    return offers;
  });

  constructor() {
    void this.stored.read().then((id) => this.declinedFor.set(id ?? null), console.warn);
  }

  async accept(): Promise<void> {
    const ids = this.offered().map(({ id }) => id);
    const titles = new Map<string, string>();
    const then = await this.database.write(async (db, info) => {
      await changeBooks(db, info, ids, (book) => {
        const after = withSeriesTaken(book);
        if (after) titles.set(book.id, book.title);
        return after;
      });
      return info;
    });
    this.undo.offer({
      message: { key: 'bulk.changed', params: { count: titles.size } },
      takeBack: () =>
        this.database.write(async (db, info) => {
          checkLibrary(info, then);
          await changeBooks(db, info, [...titles.keys()], (book) =>
            withTitleBack(book, titles.get(book.id) as string),
          );
        }),
    });
    await this.catalog.upToDate();
  }

  async decline(): Promise<void> {
    await this.remember(this.info()?.id ?? null);
    this.undo.offer({ message: { key: 'series.declined' }, takeBack: () => this.remember(null) });
  }

  private async remember(libraryId: string | null): Promise<void> {
    await this.stored.write(libraryId);
    this.declinedFor.set(libraryId);
  }
}
