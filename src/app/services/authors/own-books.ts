import { computed, inject, type Signal } from '@angular/core';
import { booksBy } from '../../models/authors/own-books';
import type { CatalogEntry } from '../../models/catalog/catalog-entry';
import { Catalog } from '../catalog/catalog';

/** The reader's books by one author, as the library changes. Null until it has loaded. */
export function ownBooksBy(name: () => string): Signal<CatalogEntry[] | null> {
  const { entries } = inject(Catalog);
  return computed(() => {
    const all = entries();
    return all && booksBy(name(), all);
  });
}
