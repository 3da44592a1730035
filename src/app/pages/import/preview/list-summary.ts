import { Component, computed, input } from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import { BOOK_LIMITS, isOnlyWished } from '#models/book/book';
import { authorLine } from '#models/catalog/catalog-entry';
import type { ListPreview } from '#models/lists/list-preview';
import { BookCover } from '#shared/book/book-cover';
import { Stars } from '#shared/rating/stars';
import { StatusBadge } from '#shared/book/status-badge';

/** The list as a catalogue card, and its first books on a shelf. */
@Component({
  selector: 'app-list-summary',
  imports: [BookCover, Stars, StatusBadge, TranslatePipe],
  templateUrl: './list-summary.html',
  styleUrl: './list-summary.scss',
})
export class ListSummary {
  readonly preview = input.required<ListPreview>();

  protected readonly tally = computed(() => {
    const { read, reading, stopped, unread, wished, rated } = this.preview().tally;
    return [
      { key: 'lists.tally.read', count: read },
      ...(reading > 0 ? [{ key: 'lists.tally.reading', count: reading }] : []),
      ...(stopped > 0 ? [{ key: 'lists.tally.stopped', count: stopped }] : []),
      { key: 'lists.tally.unread', count: unread },
      { key: 'lists.tally.wished', count: wished },
      { key: 'lists.tally.rated', count: rated },
    ];
  });
  protected readonly stars = BOOK_LIMITS.rating;
  protected readonly authorLine = authorLine;
  protected readonly isOnlyWished = isOnlyWished;
}
