import { Component, computed, inject, signal, viewChild } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonContent } from '@ionic/angular/ion-content';
import { IonHeader } from '@ionic/angular/ion-header';
import { TranslatePipe } from '@ngx-translate/core';
import type { HasUnsavedChanges } from '#guards/unsaved-changes';
import type { Book, BookFields } from '#models/book/book';
import { authorLine } from '#models/catalog/entry-values';
import type { Filter } from '#models/catalog/filter';
import { deletionWarning } from '#models/loans/open-loan';
import { clamp } from '#models/numbers/clamp';
import { clip } from '#models/text/text';
import { LibraryVisits } from '#services/catalog/library-visits';
import { LibrarySummary } from '#services/storage/library-summary';
import { BookCover } from '#shared/book/book-cover';
import { OwnershipToggles } from '#shared/book/ownership-toggles';
import { Deleting } from '#shared/deleted/deleting';
import { Dialogs } from '#shared/dialogs/dialogs';
import { BookLoans } from '#shared/loans/book-loans';
import { OwedCovers } from '#shared/lookup/owed-covers';
import { RatingInput } from '#shared/rating/rating-input';
import { BookSeries } from '#shared/series/book-series';
import { TitleBar } from '#shared/shell/title-bar';
import { BookSources } from '#shared/lookup/book-sources';
import { AddFormat } from './edition/add-format';
import { EditionDetails } from './edition/edition-details';
import { OtherCopies } from './edition/other-copies';
import { MoreByAuthor } from './more-by-author';
import { ReadingState } from './readings/reading-state';
import { ShelfLabel } from './shelf-label';
import { ShownBook } from './shown-book';
import { OwnWords } from './writing/own-words';

@Component({
  selector: 'app-book-detail-page',
  imports: [
    AddFormat,
    BookSources,
    BookCover,
    BookLoans,
    BookSeries,
    EditionDetails,
    IonButton,
    IonContent,
    IonHeader,
    MoreByAuthor,
    OtherCopies,
    OwedCovers,
    OwnershipToggles,
    OwnWords,
    RatingInput,
    ReadingState,
    RouterLink,
    ShelfLabel,
    TitleBar,
    TranslatePipe,
  ],
  providers: [ShownBook],
  templateUrl: './book-detail-page.html',
  styleUrl: './book-detail-page.scss',
})
export class BookDetailPage implements HasUnsavedChanges {
  private readonly deleting = inject(Deleting);
  private readonly dialogs = inject(Dialogs);
  private readonly visits = inject(LibraryVisits);
  private readonly allCollections = inject(LibrarySummary).collections;
  private readonly shown = inject(ShownBook);
  private readonly ownWords = viewChild(OwnWords);
  protected readonly opened = this.shown.opened;
  protected readonly id = this.opened.id;
  private readonly record = this.opened.record;

  protected readonly book = this.shown.book;
  protected readonly authors = computed(() => authorLine(this.book()?.authors ?? []));
  protected readonly collections = computed(() =>
    this.allCollections().filter(({ id }) => this.record()?.collectionIds.includes(id)),
  );
  /** The whole image is shown here, unless it is very far from the shape of a book. */
  protected readonly coverShape = computed(() => {
    const cover = this.record()?.covers.find(({ id }) => id === this.book()?.mainCoverId);
    return cover ? clamp(cover.width / cover.height, 0.5, 1.4) : 2 / 3;
  });

  /** The parts that look through the library wait for this, so that the book shows at once. */
  protected readonly hasEntered = signal(false);

  constructor() {
    this.opened.leaveWhen(() => this.record() === null);
  }

  ionViewDidEnter(): void {
    this.hasEntered.set(true);
  }

  /** Ionic keeps the page alive, and with it a text that the reader has agreed to discard. */
  ionViewWillLeave(): void {
    this.ownWords()?.discard();
  }

  hasUnsavedChanges(): boolean {
    return this.ownWords()?.isChanged() ?? false;
  }

  protected readonly set = (fields: Partial<BookFields>): Promise<boolean> =>
    this.shown.change(() => fields);

  protected openLibrary(filter: Filter): void {
    this.visits.open(filter);
  }

  protected async delete(book: Book): Promise<void> {
    const message = { key: 'detail.deleteMessage', params: { title: clip(book.title, 80) } };
    const warning = deletionWarning(book);
    const isSure = await this.dialogs.confirm({
      title: 'detail.deleteTitle',
      message: warning ? { key: 'detail.warned', params: { warning, message } } : message,
      yes: 'actions.delete',
      isDestructive: true,
    });
    if (isSure) await this.deleting.run('books', [this.id], { leavesScreen: true });
  }
}
