import { computed, inject, Injectable, type Signal } from '@angular/core';
import { authorTest, titleIndexOf } from '#models/authors/own-books';
import type { CatalogEntry } from '#models/catalog/catalog-entry';
import type { Edition } from '#models/lookup/edition';
import { memoized } from '#models/text/memoized';
import { Catalog } from '#services/catalog/catalog';
import { Preferences } from '#services/settings/preferences';

/** Tells whether the reader has a work in any edition. Cards often share their author. */
@Injectable({ providedIn: 'root' })
export class OwnWorks {
  private readonly index = inject(Catalog).index;
  private readonly sort = inject(Preferences).sort;
  /** Several parts of a screen ask for one author, and share the pass through the library. */
  readonly booksBy = computed(() => {
    const [index, sort] = [this.index(), this.sort()];
    return memoized((name) => index && index.list(sort, index.scan(authorTest(name))));
  });
  private readonly indexOf = computed(() => {
    const booksBy = this.booksBy();
    return memoized((name) => titleIndexOf(booksBy(name) ?? []));
  });

  find({ title, subtitle, authors: [name] }: Edition['fields']): CatalogEntry | undefined {
    return name
      ? this.indexOf()(name).find([subtitle ? `${title}: ${subtitle}` : title])
      : undefined;
  }
}

/** The reader's books by one author, as the library changes. Null until it has loaded. */
export function ownBooksBy(name: () => string): Signal<CatalogEntry[] | null> {
  const { booksBy } = inject(OwnWorks);
  return computed(() => booksBy()(name()));
}
