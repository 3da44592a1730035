import { Component, computed, inject, input, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslatePipe } from '@ngx-translate/core';
import type { Book, BookFields } from '#models/book/book';
import { retrievalOf } from '#models/lookup/libraries/national-libraries';
import { lacksDetails } from '#models/lookup/missing-details';
import type { Message } from '#models/text/message';
import { type Filling, MissingDetails } from '#services/lookup/filling/missing-details';
import { Language } from '#services/settings/language';
import { Toasts } from '#services/text/toasts';
import { MessagePipe } from '#shared/tasks/message-pipe';
import { Outcome } from '#shared/tasks/outcome';
import { Task } from '#shared/tasks/task';
import { creditLine } from './credit-line';

const LABELS: [keyof BookFields, string][] = [
  ['mainCoverId', 'fill.cover'],
  ['subtitle', 'book.subtitle'],
  ['authors', 'book.authors'],
  ['series', 'book.series'],
  ['contributors', 'book.contributors'],
  ['format', 'book.format'],
  ['publisher', 'book.publisher'],
  ['publishedYear', 'book.year'],
  ['originalYear', 'book.originalYear'],
  ['language', 'book.language'],
  ['pageCount', 'book.pages'],
  ['description', 'book.description'],
];

/** Names a book's source where that asks for it, and offers to fill the book's blanks. */
@Component({
  selector: 'app-book-sources',
  imports: [IonButton, MessagePipe, Outcome, TranslatePipe],
  template: `
    @if (credit(); as source) {
      <p class="hint">{{ 'lookup.source' | translate: { source } }}</p>
    }
    @if (isOffered() && book().isbn13; as isbn13) {
      <ion-button fill="clear" (click)="fill(isbn13)">
        {{ 'fill.title' | translate }}
      </ion-button>
    }
    @if (task.progress(); as progress) {
      <p class="hint" role="status">{{ progress.label | translate }}</p>
    }
    @if (task.outcome(); as outcome) {
      <app-outcome [message]="outcome.message" [isFailure]="outcome.isFailure" />
    }
    @if (remark(); as remark) {
      <p class="hint">{{ remark | message }}</p>
    }
  `,
  styles: `
    :host {
      display: contents;
    }
    ion-button {
      --padding-start: 0;
      --padding-end: 0;
      justify-self: start;
      margin-block: -8px;
    }
  `,
})
export class BookSources {
  private readonly details = inject(MissingDetails);
  private readonly language = inject(Language);
  private readonly toasts = inject(Toasts);

  readonly book = input.required<Book>();

  protected readonly task = new Task();
  protected readonly remark = signal<Message | null>(null);
  protected readonly isOffered = computed(() => lacksDetails(this.book()));
  protected readonly credit = computed(() => {
    const retrieval = retrievalOf(this.book().sourceRef);
    return retrieval && creditLine(retrieval, this.language);
  });

  protected fill(isbn13: string): void {
    void this.task.run(async () => {
      this.remark.set(null);
      this.task.showProgress('lookup.searching');
      const filling = await this.details.fillOne(this.book(), isbn13);
      this.report(filling);
    });
  }

  private report({ filled, failure, remark = null, isOtherBook }: Filling): void {
    if (filled.length > 0) {
      this.remark.set(failure ?? remark);
      const labels = LABELS.filter(([key]) => filled.includes(key));
      const fields = labels.map(([, label]) => this.language.text(label)).join(', ');
      // The new facts push this part of the page out of sight.
      void this.toasts.show({ key: 'fill.added', params: { fields } });
      return;
    }
    this.remark.set(remark);
    if (failure) this.task.outcome.set({ message: failure, isFailure: true });
    else this.task.succeed({ key: isOtherBook ? 'fill.otherBook' : 'fill.nothing' });
  }
}
