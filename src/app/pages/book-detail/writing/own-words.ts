import {
  Component,
  computed,
  effect,
  type ElementRef,
  inject,
  input,
  viewChild,
} from '@angular/core';
import { IonRouterOutlet } from '@ionic/angular/ion-router-outlet';
import { TranslatePipe } from '@ngx-translate/core';
import { addOutline } from 'ionicons/icons';
import type { Book } from '#models/book/book';
import { Icon } from '#shared/controls/icon';
import { EarlierReadings } from '../readings/earlier-readings';
import { BookNotes } from './book-notes';
import { BookQuotes } from './book-quotes';

/** What the reader adds to a book. Until there is any, it is one quiet row of offers. */
@Component({
  selector: 'app-own-words',
  imports: [BookNotes, BookQuotes, EarlierReadings, Icon, TranslatePipe],
  template: `
    <div #offers class="offers" tabindex="-1">
      @if (!book().notes && !notes.draft.value()) {
        <button
          type="button"
          class="quiet"
          [attr.aria-label]="'detail.addNotes' | translate"
          (click)="notes.edit()"
        >
          <app-icon [icon]="addIcon" />{{ 'book.notes' | translate }}
        </button>
      }
      <button
        type="button"
        class="quiet"
        [attr.aria-label]="'quotes.add' | translate"
        [disabled]="quotes.draft.isChanged()"
        (click)="quotes.add()"
      >
        <app-icon [icon]="addIcon" />{{ 'quotes.quote' | translate }}
      </button>
      <button
        type="button"
        class="quiet"
        [attr.aria-label]="'readings.add' | translate"
        (click)="readings.add()"
      >
        <app-icon [icon]="addIcon" />{{ 'readings.earlierTitle' | translate }}
      </button>
    </div>
    <app-book-notes #notes [notes]="book().notes" (left)="keepFocus()" />
    <app-book-quotes #quotes [book]="book()" (left)="keepFocus()" />
    <app-earlier-readings #readings [readings]="book().earlierReadings" />
  `,
  styles: `
    @use '../quiet';

    .offers {
      display: flex;
      flex-wrap: wrap;
      column-gap: 20px;
      margin-block: -6px;
    }
    button {
      display: flex;
      align-items: center;
      gap: 4px;
    }
    button:disabled {
      opacity: 0.35;
    }
    app-icon {
      font-size: 1.2em;
    }
  `,
  host: { class: 'stack', '(window:beforeunload)': 'askBeforeClosing($event)' },
})
export class OwnWords {
  private readonly offers = viewChild.required<ElementRef<HTMLElement>>('offers');
  private readonly notes = viewChild(BookNotes);
  private readonly quotes = viewChild(BookQuotes);

  readonly book = input.required<Book>();

  readonly isChanged = computed(() =>
    [this.notes(), this.quotes()].some((part) => part?.draft.isChanged()),
  );
  protected readonly addIcon = addOutline;

  constructor() {
    const outlet = inject(IonRouterOutlet);
    // The swipe would slide the page away before the guard could ask.
    effect((onCleanup) => {
      if (!this.isChanged()) return;
      outlet.swipeGesture = false;
      onCleanup(() => (outlet.swipeGesture = document.documentElement.classList.contains('ios')));
    });
  }

  discard(): void {
    for (const part of [this.notes(), this.quotes()]) part?.draft.open(null);
  }

  /** A form that closes would leave the focus at the top of the page. */
  protected keepFocus(): void {
    this.offers().nativeElement.focus({ preventScroll: true });
  }

  protected askBeforeClosing(event: Event): void {
    if (this.isChanged()) event.preventDefault();
  }
}
