import { NgComponentOutlet } from '@angular/common';
import { Component, computed, inject, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonContent } from '@ionic/angular/ion-content';
import { IonHeader } from '@ionic/angular/ion-header';
import { TranslatePipe } from '@ngx-translate/core';
import type { Book, BookFields, ReadingStatus } from '#models/book/book';
import { withStatus } from '#models/book/reading-dates';
import { authorLine, isDigital } from '#models/catalog/entry-values';
import type { Filter } from '#models/catalog/filter';
import { clip } from '#models/text/text';
import { Books } from '#services/book/books';
import { LibraryVisits } from '#services/catalog/library-visits';
import { LibrarySummary } from '#services/storage/library-summary';
import { Optimistic } from '#services/storage/optimistic';
import { BookCover } from '#shared/book/book-cover';
import { Dialogs } from '#shared/dialogs/dialogs';
import { OpenedBook } from '#shared/book/opened-book';
import { OwedCovers } from '#shared/lookup/owed-covers';
import { OwnershipToggles } from '#shared/book/ownership-toggles';
import { RatingInput } from '#shared/rating/rating-input';
import { ReadingQuestions } from '#shared/book/reading-questions';
import { ReadingTexts } from '#shared/book/reading-texts';
import { BookSeries } from '#shared/series/book-series';
import { StatusPicker } from '#shared/book/status-picker';
import { TitleBar } from '#shared/shell/title-bar';
import { AddFormat } from './add-format';
import { EditionDetails } from './edition-details';
import type * as LaterParts from './later-parts';

type Edit = (book: Book) => Partial<BookFields>;

@Component({
  selector: 'app-book-detail-page',
  imports: [
    AddFormat,
    BookCover,
    BookSeries,
    EditionDetails,
    IonButton,
    IonContent,
    IonHeader,
    NgComponentOutlet,
    OwedCovers,
    OwnershipToggles,
    RatingInput,
    RouterLink,
    StatusPicker,
    TitleBar,
    TranslatePipe,
  ],
  templateUrl: './book-detail-page.html',
  styleUrl: './book-detail-page.scss',
})
export default class BookDetailPage {
  private readonly books = inject(Books);
  private readonly dialogs = inject(Dialogs);
  private readonly questions = inject(ReadingQuestions);
  private readonly visits = inject(LibraryVisits);
  private readonly allCollections = inject(LibrarySummary).collections;
  protected readonly readingTexts = inject(ReadingTexts);
  protected readonly opened = new OpenedBook();
  protected readonly id = this.opened.id;
  private readonly record = this.opened.record;
  private readonly shown = new Optimistic(computed(() => this.record()?.book));

  protected readonly book = this.shown.value;
  protected readonly authors = computed(() => authorLine(this.book()?.authors ?? []));
  protected readonly collections = computed(() =>
    this.allCollections().filter(({ id }) => this.record()?.collectionIds.includes(id)),
  );
  /** The whole image is shown here, unless it is very far from the shape of a book. */
  protected readonly coverShape = computed(() => {
    const cover = this.record()?.covers.find(({ id }) => id === this.book()?.mainCoverId);
    return cover ? Math.min(1.4, Math.max(0.5, cover.width / cover.height)) : 2 / 3;
  });

  protected readonly isDigital = isDigital;
  protected readonly later = signal<typeof LaterParts | null>(null);

  constructor() {
    this.opened.leaveWhen(() => this.record() === null);
  }

  /** Their code comes only now, so that the book does not wait for it. */
  ionViewDidEnter(): void {
    import('./later-parts').then((parts) => this.later.set(parts), console.warn);
  }

  protected readonly setStatus = async (status: ReadingStatus): Promise<void> => {
    const current = this.book();
    if (!current || !(await this.questions.mayErase(current, status))) return;
    const isNewReading = await this.questions.isNewReading(current, status);
    const now = new Date().toISOString();
    if (isNewReading !== null)
      await this.save((book) => withStatus(book, status, now, isNewReading));
  };

  protected readonly set = (fields: Partial<BookFields>): Promise<boolean> =>
    this.save(() => fields);

  protected openLibrary(filter: Filter): void {
    this.visits.open(filter);
  }

  protected async delete({ title }: Book): Promise<void> {
    const isSure = await this.dialogs.confirm({
      title: 'detail.deleteTitle',
      message: { key: 'detail.deleteMessage', params: { title: clip(title, 80) } },
      yes: 'actions.delete',
      isDestructive: true,
    });
    if (isSure) await this.dialogs.attempt(this.books.deleteAll([this.id]), 'errors.notDeleted');
  }

  private save(edit: Edit): Promise<boolean> {
    const edited = (book: Book): Book => ({ ...book, ...edit(book) });
    // The edit stands in the record until the read that follows every write has replaced it.
    const saving = this.books
      .update(this.id, { fields: edit })
      .then(() => this.record.update((old) => old && { ...old, book: edited(old.book) }));
    return this.dialogs.attempt(this.shown.change((book) => book && edited(book), saving));
  }
}
