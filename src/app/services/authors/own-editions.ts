import { computed, inject, Injectable } from '@angular/core';
import { toObservable } from '@angular/core/rxjs-interop';
import { filter, firstValueFrom } from 'rxjs';
import { type OwnEdition, OwnEditionFinder } from '#models/authors/own/own-editions';
import type { BookIdentity } from '#models/authors/same-book/same-book';
import { isOnlyWished } from '#models/book/book';
import { Catalog } from '#services/catalog/catalog';

/** Tells whether the reader has a book, or wishes for it, in any edition. */
@Injectable({ providedIn: 'root' })
export class OwnEditions {
  private readonly entries = inject(Catalog).unsorted;
  private readonly loaded$ = toObservable(this.entries).pipe(filter(Boolean));
  private readonly finder = computed(() => new OwnEditionFinder(this.entries() ?? []));
  /** A list of scans asks for every row, so it must not go through all the other books. */
  private readonly wishFinder = computed(
    () => new OwnEditionFinder(this.entries()?.filter(isOnlyWished) ?? []),
  );

  /** Until then nothing is found. */
  async whenLoaded(): Promise<void> {
    await firstValueFrom(this.loaded$);
  }

  /** The best match first. It follows the library, as a signal does. */
  of(book: BookIdentity): OwnEdition[] {
    return this.finder().find(book);
  }

  /** The wish that buying this book would fulfil. */
  wishFor(book: BookIdentity): OwnEdition | undefined {
    return this.wishFinder().find(book)[0];
  }
}
