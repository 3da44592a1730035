import { computed, inject, type Signal } from '@angular/core';
import { authorTest, type MarkedWork, markOwnWorks } from '#models/authors/own/own-books';
import { mayBeBy } from '#models/authors/own/own-editions';
import type { CatalogEntry } from '#models/catalog/catalog-entry';
import { Catalog } from '#services/catalog/catalog';
import { Preferences } from '#services/settings/preferences';
import type { AuthorInquiry } from './author-inquiry';

/** The reader's books by one author, as the library changes. Null until it has loaded. */
export function ownBooksBy(name: () => string): Signal<CatalogEntry[] | null> {
  const catalog = inject(Catalog);
  const { sort } = inject(Preferences);
  return computed(() => {
    const index = catalog.index();
    return index && index.list(sort(), index.scan(authorTest(name())));
  });
}

/** None until the library has loaded, or a work that the reader has could be added again. */
export function markedWorksOf(inquiry: () => AuthorInquiry): Signal<MarkedWork[]> {
  const entries = inject(Catalog).unsorted;
  const books = computed(() => entries()?.filter(mayBeBy(inquiry().query.name)));
  return computed(() => {
    const { works } = inquiry().profile();
    const own = works.length > 0 && books();
    return own ? markOwnWorks(works, own) : [];
  });
}
