import { computed, inject, Injectable } from '@angular/core';
import type { CatalogEntry } from '#models/catalog/catalog-entry';
import { byFrequency } from '#models/catalog/shelves';
import { Catalog } from './catalog';
import { Shelves } from './shelves';

export type KnownKind = 'shelves' | 'authors' | 'publishers' | 'series';

const MOST_OFFERED = 12;

/** What the library already holds, for a field to suggest. */
@Injectable({ providedIn: 'root' })
export class KnownValues {
  private readonly entries = inject(Catalog).unsorted;
  private readonly shelves = inject(Shelves).all;
  private readonly known = {
    shelves: computed(() => this.shelves().map(({ name }) => name)),
    authors: computed(() => this.commonestFirst(({ authors }) => authors[0])),
    publishers: computed(() => this.commonestFirst(({ publisher }) => publisher)),
    series: computed(() => this.seriesNames()),
  };

  /** Only shelves are offered before the first letter, since they are few. */
  matching(kind: KnownKind, typed: string): string[] {
    const part = typed.trim().toLowerCase();
    const offered: string[] = [];
    for (const value of part || kind === 'shelves' ? this.known[kind]() : []) {
      const isOffered = value !== typed && value.toLowerCase().includes(part);
      if (isOffered && offered.push(value) === MOST_OFFERED) break;
    }
    return offered;
  }

  private seriesNames(): string[] {
    const places = (this.entries() ?? []).flatMap(({ series }) => series);
    const main = this.commonestFirst(({ series }) => series[0]?.name);
    return [...new Set([...main, ...places.map(({ name }) => name)])];
  }

  private commonestFirst(valueOf: (entry: CatalogEntry) => string | null | undefined): string[] {
    return byFrequency(this.entries() ?? [], valueOf).map(([value]) => value);
  }
}
