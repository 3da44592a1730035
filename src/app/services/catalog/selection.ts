import { computed, effect, inject, Injectable, signal } from '@angular/core';
import { LibrarySummary } from '#services/storage/library-summary';

/** The books that the reader has ticked. It outlasts searches, so that scattered ones add up. */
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

  add(ids: Iterable<string> = []): void {
    this.ids.update((known) => new Set([...(known ?? []), ...ids]));
  }

  remove(ids: Iterable<string>): void {
    const rest = new Set(this.ids());
    for (const id of ids) rest.delete(id);
    this.ids.set(rest);
  }

  end(): void {
    this.ids.set(null);
  }
}
