import { Component, computed, inject, input, signal } from '@angular/core';
import type { Edition } from '#models/lookup/edition';
import { OwnEditions } from '#services/authors/own-editions';
import { Wishlist } from '#services/authors/wishlist';
import type { LookupState } from '#services/lookup/lookup';
import { OwnBook } from '#shared/book/own-book';
import { OwnCopies } from '#shared/book/own-copies';
import { Dialogs } from '#shared/dialogs/dialogs';
import { UnknownIsbn } from './unknown-isbn';

/** What the library holds of the typed ISBN: a copy, a wish for that book, or nothing. */
@Component({
  selector: 'app-isbn-in-library',
  imports: [OwnBook, OwnCopies, UnknownIsbn],
  template: `
    <app-own-copies [isbn13]="isbn13()" (bought)="buy($event.id, editions()[0])">
      @if (wish(); as wish) {
        <app-own-book
          [book]="wish.item"
          [isDoubt]="wish.sameness === 'perhaps'"
          [offersBuying]="true"
          (bought)="buy(wish.item.id, wish.edition)"
        />
      } @else if (hasNoTitle()) {
        <app-unknown-isbn />
      }
    </app-own-copies>
  `,
  styles: `
    :host {
      display: contents;
    }
  `,
  host: { '(window:online)': 'isOnline.set(true)', '(window:offline)': 'isOnline.set(false)' },
})
export class IsbnInLibrary {
  private readonly ownEditions = inject(OwnEditions);
  private readonly wishlist = inject(Wishlist);
  private readonly dialogs = inject(Dialogs);

  readonly isbn13 = input.required<string | null>();
  readonly lookup = input.required<LookupState | null>();

  protected readonly isOnline = signal(navigator.onLine);
  /** Those with a cover first, as in the scanner. */
  protected readonly editions = computed(
    () => this.lookup()?.editions.toSorted((a, b) => Number(!a.cover) - Number(!b.cover)) ?? [],
  );
  protected readonly hasNoTitle = computed(
    () => this.editions().length === 0 && (!this.isOnline() || this.lookup()?.pending === 0),
  );
  protected readonly wish = computed(() => {
    const wishes = this.editions().flatMap((edition) => {
      const wish = this.ownEditions.wishFor(edition.fields);
      return wish ? { ...wish, edition } : [];
    });
    return wishes.find(({ sameness }) => sameness === 'same') ?? wishes[0];
  });

  protected buy(id: string, edition: Edition | undefined): void {
    void this.dialogs.attempt(this.wishlist.buy(id, edition));
  }
}
