import { Component, input } from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import { isOnlyWished } from '#models/book/book';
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

  protected readonly authorLine = authorLine;
  protected readonly isOnlyWished = isOnlyWished;
}
