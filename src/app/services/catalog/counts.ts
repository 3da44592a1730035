import { computed, inject, Injectable, type Signal } from '@angular/core';
import { type FacetKind, FACETS } from '#models/catalog/counts/facets';
import { NameCounter } from '#models/catalog/counts/name-counter';
import type { NamedCount } from '#models/catalog/counts/named-count';
import { Catalog } from './catalog';

const KINDS = Object.keys(FACETS) as FacetKind[];

function byKind<T>(make: (kind: FacetKind) => T): Record<FacetKind, T> {
  return Object.fromEntries(KINDS.map((kind) => [kind, make(kind)])) as Record<FacetKind, T>;
}

/** The library's authors, publishers, languages, decades and formats. Each is counted when asked for. */
@Injectable({ providedIn: 'root' })
export class Counts {
  private readonly catalog = inject(Catalog);
  private readonly entries = computed(() => this.catalog.unsorted() ?? []);
  private readonly counters = byKind((kind) => new NameCounter(FACETS[kind]));

  /** By name. A language, a decade or a format has its code as its name. */
  readonly of = byKind((kind): Signal<NamedCount[]> =>
    computed(() => this.counters[kind].list(this.entries())),
  );
  /** The kinds that some book has a value for. */
  readonly filledKinds = computed(() =>
    KINDS.filter((kind) => this.entries().some((entry) => FACETS[kind].namesOf(entry).length > 0)),
  );

  /** Counts everything ahead of its use, in short steps. */
  *steps(): Generator<void> {
    this.filledKinds();
    for (const kind of KINDS) {
      yield* this.counters[kind].steps(this.entries());
      this.of[kind]();
      yield;
    }
  }
}
