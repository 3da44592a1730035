import type { UiLanguage } from '#models/settings/language';
import { type Sort, SORT_KEYS, type SortKey } from '#models/settings/settings';
import type { CatalogEntry } from './catalog-entry';
import { sortValue } from './entry-values';
import { compareSlots, compareValues, descending, endOfRun, type Order, type Value } from './order';
import { Scan, type SlotTest } from './search/scan';

/** Up to this many changed books are moved one by one; past it, sorting anew is quicker. */
const MOVE_LIMIT = 32;

/**
 * The library, ready to search and sort. Entries stay where they were loaded, and orders are lists
 * of slots: visiting 100,000 entries in sorted order would mostly be waiting for memory.
 */
export class CatalogIndex {
  private readonly orders = new Map<SortKey, Order>();

  /** Entries that come in title order are sorted in one pass. */
  constructor(
    private language: UiLanguage,
    private entries: (CatalogEntry | null)[] = [],
  ) {}

  get size(): number {
    return this.orders.get('title')?.slots.length ?? this.entries.length;
  }

  /** Takes the new entry of each book, or null for one that is gone. */
  update(changes: ReadonlyMap<string, CatalogEntry | null>): void {
    const [removed, added] = [[] as CatalogEntry[], new Map(changes)];
    this.entries.forEach((old, slot) => {
      const next = old ? changes.get(old.id) : undefined;
      if (!old || next === undefined) return;
      if (next && this.isInSamePlace(old, next)) {
        this.entries[slot] = next;
        added.delete(next.id);
      } else {
        removed.push(old);
      }
    });
    const placed = [...added.values()].filter((entry) => entry !== null);
    if (removed.length + placed.length > 0) this.change(removed, placed);
  }

  /** A removed entry leaves an empty slot, which is in no order. */
  change(removed: readonly CatalogEntry[], added: readonly CatalogEntry[]): void {
    if (removed.length + added.length > MOVE_LIMIT) return this.reset(removed, added);
    this.orderBy('title');
    for (const entry of removed) {
      const slot = this.entries.lastIndexOf(entry);
      this.entries[slot] = null;
      for (const { slots } of this.orders.values()) slots.splice(slots.indexOf(slot), 1);
    }
    for (const entry of added) this.insert(entry);
    for (const order of this.orders.values()) order.turned = undefined;
  }

  setLanguage(language: UiLanguage): void {
    if (language === this.language) return;
    this.reset([], []);
    this.language = language;
  }

  /** Sorts by a key ahead of its first use. */
  prepare(sortKey: SortKey): void {
    this.slotsIn({ sortKey, sortDir: 'desc' });
  }

  /** In no order, but quick to go through. */
  all(): CatalogEntry[] {
    return this.entries.filter((entry) => entry !== null);
  }

  /** Null stands where a book was removed. It holds until the next change. */
  get bySlot(): readonly (CatalogEntry | null)[] {
    return this.entries;
  }

  /** It holds until the next change. */
  scan(test: SlotTest): Scan {
    return new Scan(this.entries, test);
  }

  /** The entries that every scan finds. */
  list(sort: Sort, ...scans: (Scan | null)[]): CatalogEntry[] {
    let slots: ArrayLike<number> = this.slotsIn(sort);
    for (const scan of scans) slots = scan?.narrow(slots) ?? slots;
    const listed = new Array<CatalogEntry>(slots.length);
    for (let at = 0; at < slots.length; at++) {
      listed[at] = this.entries[slots[at] as number] as CatalogEntry;
    }
    return listed;
  }

  private isInSamePlace(a: CatalogEntry, b: CatalogEntry): boolean {
    const { language } = this;
    if (a.seriesKey !== b.seriesKey) return false;
    return SORT_KEYS.every((key) => sortValue(a, key, language) === sortValue(b, key, language));
  }

  private slotsIn({ sortKey, sortDir }: Sort): number[] {
    const order = this.orderBy(sortKey);
    return sortDir === 'asc' ? order.slots : (order.turned ??= descending(order));
  }

  private reset(removed: readonly CatalogEntry[], added: readonly CatalogEntry[]): void {
    const gone = new Set(removed);
    this.entries = this.all()
      .filter((entry) => !gone.has(entry))
      .concat(added);
    this.orders.clear();
  }

  private insert(entry: CatalogEntry): void {
    const slot = this.entries.push(entry) - 1;
    for (const [sortKey, order] of this.orders) {
      order.valueBySlot.push(sortValue(entry, sortKey, this.language));
      order.tieBySlot?.push(entry.seriesKey);
    }
    const byTitle = this.byTitle(this.orderBy('title').valueBySlot);
    for (const order of this.orders.values()) {
      const isBefore = (other: number): boolean =>
        (compareSlots(order, other, slot) || byTitle(other, slot)) < 0;
      order.slots.splice(endOfRun(order.slots, 0, isBefore), 0, slot);
    }
  }

  private orderBy(sortKey: SortKey): Order {
    const known = this.orders.get(sortKey);
    if (known) return known;
    const valueBySlot = this.entries.map(
      (entry) => entry && sortValue(entry, sortKey, this.language),
    );
    const tieBySlot = sortKey === 'author' ? this.entries.map((one) => one?.seriesKey) : undefined;
    const order: Order = { valueBySlot, tieBySlot, slots: [] };
    // Sorting is stable, so starting from the title order breaks the last ties by title.
    order.slots =
      sortKey === 'title'
        ? this.entries.map((_, slot) => slot).sort(this.byTitle(valueBySlot))
        : this.orderBy('title').slots.toSorted((a, b) => compareSlots(order, a, b));
    this.orders.set(sortKey, order);
    return order;
  }

  private byTitle(titles: Value[]): (a: number, b: number) => number {
    return (a, b) =>
      compareValues(titles[a], titles[b]) ||
      compareValues(this.entries[a]?.id, this.entries[b]?.id);
  }
}
