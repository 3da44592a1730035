import { computed, inject, type Signal } from '@angular/core';
import type { Placement } from '#models/lookup/placement';
import { Collections } from '#services/book/collections';

/** A placement's collections, as one line. */
export function collectionNamesOf(placement: Signal<Placement>): Signal<string> {
  const collections = inject(Collections);
  return computed(() => {
    const { collectionIds } = placement();
    const chosen = collections.all().filter(({ id }) => collectionIds.includes(id));
    return chosen.map(({ name }) => name).join(', ');
  });
}
