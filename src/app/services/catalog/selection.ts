import { computed, inject, Injectable, linkedSignal, type Signal } from '@angular/core';
import { LibrarySummary } from '#services/storage/library-summary';

type Items = readonly { id: string }[];

const FEW = 10;
const ALWAYS_NEW = { equal: (): boolean => false };

/**
 * The books that the reader has ticked. It outlasts searches, so that scattered ones add up. A
 * screen that selects something else provides its own.
 */
@Injectable({ providedIn: 'root' })
export class Selection {
  /**
   * Null while the reader is not selecting. A list that was selected whole stays that list, since
   * a set of 100,000 ids is slow to make. A set changes in place.
   */
  private readonly ticked = linkedSignal({
    source: inject(LibrarySummary).filledLibraryId,
    computation: (): Set<string> | Items | null => null,
    ...ALWAYS_NEW,
  });
  private readonly idSet = computed(() => {
    const ticked = this.ticked();
    return ticked instanceof Set ? ticked : ticked && new Set(this.idList());
  }, ALWAYS_NEW);

  readonly ids: Signal<ReadonlySet<string> | null> = this.idSet;
  readonly idList = computed((): string[] => {
    const ticked = this.ticked() ?? [];
    return ticked instanceof Set ? [...ticked] : ticked.map(({ id }) => id);
  });
  readonly count = computed(() => {
    const ticked = this.ticked() ?? [];
    return ticked instanceof Set ? ticked.size : ticked.length;
  });
  readonly isActive = computed(() => this.ticked() !== null);

  /** Starts selecting, if the reader was not. */
  set(items: Items, isSelected: boolean): void {
    if (this.isWithin(items)) return this.ticked.set(isSelected ? items : []);
    const ids = this.idSet() ?? new Set();
    for (const { id } of items) {
      if (isSelected) ids.add(id);
      else ids.delete(id);
    }
    this.ticked.set(ids);
  }

  /** Takes the list that the item is shown in. */
  has({ id }: Items[number], list: Items): boolean {
    return list === this.ticked() || (this.ids()?.has(id) ?? false);
  }

  among<Item extends { id: string }>(items: readonly Item[]): Item[] {
    return items.filter((item) => this.has(item, items));
  }

  hasAll(items: Items): boolean {
    if (items.length === 0 || items.length > this.count()) return false;
    return items === this.ticked() || items.every((item) => this.has(item, items));
  }

  startOrEnd(): void {
    this.ticked.update((ticked) => (ticked ? null : []));
  }

  end(): void {
    this.ticked.set(null);
  }

  /** Whether it is quick to see that nothing but some of these is ticked. */
  private isWithin(items: Items): boolean {
    if (items === this.ticked()) return true;
    return this.count() <= FEW && this.idList().every((id) => items.some((one) => one.id === id));
  }
}
