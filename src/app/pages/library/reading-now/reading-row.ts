import { Component, computed, inject, input, output } from '@angular/core';
import { RouterLink } from '@angular/router';
import { TranslatePipe } from '@ngx-translate/core';
import type { CatalogEntry } from '#models/catalog/catalog-entry';
import type { ReadingNow } from '#models/catalog/readings/reading-now';
import { shareRead } from '#models/reading/progress-share';
import type { Message } from '#models/text/message';
import { CatalogQuery } from '#services/catalog/catalog-query';
import { BookCover } from '#shared/book/book-cover';

function placeIn({ progress, pages }: CatalogEntry): Message | null {
  if (!progress) return null;
  if ('percent' in progress) return { key: 'readings.atPercent', params: progress };
  const isWithin = pages !== null && progress.page <= pages;
  return isWithin
    ? { key: 'library.pageOf', params: { ...progress, pages } }
    : { key: 'readings.atPage', params: progress };
}

/** The books being read, each with how far the reader has come. */
@Component({
  selector: 'app-reading-row',
  imports: [BookCover, RouterLink, TranslatePipe],
  templateUrl: './reading-row.html',
  styleUrl: './reading-row.scss',
})
export class ReadingRow {
  protected readonly query = inject(CatalogQuery);

  readonly reading = input.required<ReadingNow>();
  /** The id of the book whose progress the reader wants to update. */
  readonly picked = output<string>();

  protected readonly cards = computed(() =>
    this.reading().latest.map((book) => ({
      book,
      place: placeIn(book),
      share: Math.min(1, shareRead(book.progress ?? undefined, book.pages) ?? 0),
    })),
  );
}
