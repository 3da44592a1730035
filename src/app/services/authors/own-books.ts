import { computed, inject, Injectable, type Signal } from '@angular/core';
import { authorTest, titleIndexOf } from '../../models/authors/own-books';
import type { TitleIndex } from '../../models/authors/same-work';
import type { CatalogEntry } from '../../models/catalog/catalog-entry';
import type { Edition } from '../../models/lookup/edition';
import { Catalog } from '../catalog/catalog';
import { Preferences } from '../settings/preferences';

/** Tells whether the reader has a work in any edition. Cards often share their author. */
@Injectable({ providedIn: 'root' })
export class OwnWorks {
  private readonly entries = inject(Catalog).unsorted;
  private readonly indexOf = computed(() => {
    const [entries, byAuthor] = [this.entries() ?? [], new Map<string, TitleIndex<CatalogEntry>>()];
    return (name: string): TitleIndex<CatalogEntry> => {
      const index = byAuthor.get(name) ?? titleIndexOf(entries.filter(authorTest(name)));
      byAuthor.set(name, index);
      return index;
    };
  });

  find({ title, subtitle, authors: [name] }: Edition['fields']): CatalogEntry | undefined {
    return name
      ? this.indexOf()(name).find([subtitle ? `${title}: ${subtitle}` : title])
      : undefined;
  }
}

/** The reader's books by one author, as the library changes. Null until it has loaded. */
export function ownBooksBy(name: () => string): Signal<CatalogEntry[] | null> {
  const [{ index }, { sort }] = [inject(Catalog), inject(Preferences)];
  return computed(() => {
    const known = index();
    return known && known.list(sort(), known.scan(authorTest(name())));
  });
}
