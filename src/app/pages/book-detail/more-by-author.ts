import {
  afterRenderEffect,
  Component,
  computed,
  ElementRef,
  inject,
  input,
  linkedSignal,
} from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslatePipe } from '@ngx-translate/core';
import { BookIndex } from '#models/authors/same-book/book-index';
import { identitiesOf } from '#models/authors/work';
import type { Book } from '#models/book/book';
import { inquiryAbout, toAuthorQuery } from '#services/authors/author-inquiry';
import { markedWorksOf } from '#services/authors/own-books';
import { InquiryStatus } from '#shared/works/inquiry-status';
import { WorkList } from '#shared/works/work-list';

const ROW_LENGTH = 12;

/** Works by the book's first author. Until it is tapped, it shows only what the cache holds. */
@Component({
  selector: 'app-more-by-author',
  imports: [InquiryStatus, IonButton, RouterLink, TranslatePipe, WorkList],
  template: `
    @let name = inquiry().query.name;
    <h2 #heading tabindex="-1">{{ 'author.moreBy' | translate }}</h2>
    @if (works().length > 0) {
      <app-work-list [cards]="works()" [mayFetch]="wasAsked()" />
      <ion-button fill="outline" [routerLink]="['/books', book().id, 'authors', 0]">{{
        'author.allWorks' | translate
      }}</ion-button>
    } @else if (!wasAsked()) {
      <p class="hint">{{ 'author.whatIsSent' | translate: { name } }}</p>
      <ion-button fill="outline" (click)="heading.focus(); ask()">{{
        'author.showWorks' | translate
      }}</ion-button>
    }
    @if (wasAsked()) {
      <app-inquiry-status [inquiry]="inquiry()" [hasWorks]="works().length > 0" />
    }
  `,
  styles: `
    :host {
      scroll-margin-bottom: 32px;
    }
    app-work-list {
      --board-width: calc(100% + 14px);
      display: grid;
      grid-auto-columns: min(6.25rem, 70%);
      grid-auto-flow: column;
      gap: 14px;
      margin: -4px -6px;
      padding: 4px 6px;
      overflow-x: auto;
    }
    ion-button {
      justify-self: start;
    }
  `,
  host: { class: 'stack ruled' },
})
export class MoreByAuthor {
  readonly book = input.required<Book>();

  protected readonly inquiry = inquiryAbout(() =>
    toAuthorQuery(this.book().authors[0] ?? '', this.book()),
  );
  protected readonly wasAsked = linkedSignal({ source: this.inquiry, computation: () => false });
  private readonly allWorks = markedWorksOf(this.inquiry);
  protected readonly works = computed(() => {
    const thisBook = { ...this.book(), authors: [], isbn13: null };
    const index = BookIndex.of([thisBook]);
    const others = this.allWorks().filter(({ work }) => !index.findSame(...identitiesOf(work)));
    return others.slice(0, ROW_LENGTH);
  });

  constructor() {
    const row = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    // The row ends the page, so what it gets would arrive below the fold.
    afterRenderEffect(() => {
      this.works();
      this.inquiry().failures();
      this.inquiry().slowSources();
      const isInView = row.getBoundingClientRect().top < innerHeight;
      if (this.wasAsked() && isInView) row.scrollIntoView({ block: 'nearest' });
    });
  }

  protected ask(): void {
    this.wasAsked.set(true);
    this.inquiry().ask();
  }
}
