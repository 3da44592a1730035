import { Component, computed, effect, inject, input, signal, untracked } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslatePipe } from '@ngx-translate/core';
import type { AuthorQuery } from '#models/authors/findings';
import { describeLife } from '#models/authors/life';
import { languageName } from '#models/settings/language';
import { inquiryAbout } from '#services/authors/author-inquiry';
import { markedWorksOf, ownBooksBy } from '#services/authors/own-books';
import { Language } from '#services/settings/language';
import { InquiryStatus } from '#shared/works/inquiry-status';
import { MessagePipe } from '#shared/tasks/message-pipe';
import { WorkCard } from '#shared/works/work-card';
import { WorkList } from '#shared/works/work-list';

/** So that a shelf of Simenon neither buries the other works nor loads every thumbnail. */
const FIRST_BOOKS = 12;
const FURTHER_BOOKS = 60;

@Component({
  selector: 'app-author-profile',
  imports: [InquiryStatus, IonButton, MessagePipe, TranslatePipe, WorkCard, WorkList],
  templateUrl: './author-profile.html',
  styleUrl: './author-profile.scss',
})
export class AuthorProfile {
  private readonly locale = inject(Language).locale;

  readonly query = input.required<AuthorQuery>();
  readonly isInFront = input.required<boolean>();

  protected readonly inquiry = inquiryAbout(this.query);
  protected readonly profile = computed(() => this.inquiry().profile());
  protected readonly life = computed(() => describeLife(this.profile().life));
  protected readonly language = computed(() => languageName(this.query().language, this.locale()));
  protected readonly ownBooks = ownBooksBy(() => this.query().name);
  protected readonly cards = markedWorksOf(this.inquiry);
  protected readonly bookLimit = signal(FIRST_BOOKS);
  private readonly wantedMore = signal(false);
  /** The reader's own books can push the works below the fold. A further page is awaited there. */
  protected readonly isStatusOnTop = computed(() => {
    const { isPending, failures } = this.inquiry();
    return !this.wantedMore() && (isPending() || failures().length > 0);
  });

  constructor() {
    let asked: unknown;
    // Once for each query, and never from beneath the form that changes it.
    effect(() => {
      const inquiry = this.inquiry();
      if (!this.isInFront() || inquiry === asked) return;
      asked = inquiry;
      untracked(() => inquiry.ask());
    });
  }

  protected loadMoreWorks(): void {
    this.wantedMore.set(true);
    this.inquiry().askForMore();
  }

  protected showMoreBooks(): void {
    this.bookLimit.update((limit) => limit + FURTHER_BOOKS);
  }
}
