import { computed, effect, inject, Injectable, signal } from '@angular/core';
import { LibrarySummary } from '#services/storage/library-summary';

type Items = readonly { id: string }[];

/**
 * The books that the reader has ticked. It outlasts searches, so that scattered ones add up. A
 * screen that selects something else provides its own.
 */
@Injectable({ providedIn: 'root' })
export class Selection {
  /** Null while the reader is not selecting. */
  readonly ids = signal<ReadonlySet<string> | null>(null);
  readonly isActive = computed(() => this.ids() !== null);

  constructor() {
    const { filledLibraryId } = inject(LibrarySummary);
    effect(() => {
      filledLibraryId();
      this.end();
    });
  }

  /** Starts selecting, if the reader was not. */
  set(items: Items, isSelected: boolean): void {
    const ids = new Set(this.ids());
    for (const { id } of items) {
      if (isSelected) ids.add(id);
      else ids.delete(id);
    }
    this.ids.set(ids);
  }

  among<Item extends { id: string }>(items: readonly Item[]): Item[] {
    const ids = this.ids();
    return items.filter(({ id }) => ids?.has(id));
  }

  hasAll(items: Items): boolean {
    const ids = this.ids();
    return items.length > 0 && items.every(({ id }) => ids?.has(id));
  }

  startOrEnd(): void {
    this.ids.update((ids) => (ids ? null : new Set()));
  }

  end(): void {
    this.ids.set(null);
  }
}
