import type { UiLanguage } from './language';
import type { Sort, SortKey } from './settings';
import type { ShelfEntry } from './shelf-entry';

type Value = string | number | null;
type Compare = (a: ShelfEntry, b: ShelfEntry) => number;
type Entries = readonly ShelfEntry[];

/** Up to this many changed books are moved one by one; past it, sorting anew is quicker. */
const MOVE_LIMIT = 32;

function compareValues(a: Value, b: Value): number {
  if (a === b) return 0;
  if (a === null || b === null) return a === null ? 1 : -1;
  return a < b ? -1 : 1;
}

function valueOf(sortKey: SortKey, language: UiLanguage): (entry: ShelfEntry) => Value {
  switch (sortKey) {
    case 'title':
      return (entry) => entry.titleKeyIn?.[language] ?? entry.titleKey;
    case 'author':
      return (entry) => entry.authorKey;
    default:
      return (entry) => entry[sortKey];
  }
}

function positionIn(sorted: Entries, entry: ShelfEntry, compare: Compare): number {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (compare(sorted[middle] as ShelfEntry, entry) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Turns an ascending order round, except that ties stay in title order and blanks stay last. */
function descending(ascending: Entries, value: (entry: ShelfEntry) => Value): Entries {
  const values = ascending.map(value);
  const result: ShelfEntry[] = [];
  const firstBlank = values.includes(null) ? values.indexOf(null) : values.length;
  for (let end = firstBlank, start = end - 1; start >= 0; start--) {
    if (start > 0 && values[start - 1] === values[start]) continue;
    for (let i = start; i < end; i++) result.push(ascending[i] as ShelfEntry);
    end = start;
  }
  return result.concat(ascending.slice(firstBlank));
}

/** The library in every sort order. Each is sorted once, then kept up as books change. */
export class ShelfOrder {
  constructor(
    private readonly entries: Entries,
    readonly language: UiLanguage,
    private readonly ascendingBy = new Map<SortKey, Entries>(),
  ) {}

  sorted({ sortKey, sortDir }: Sort): Entries {
    const ascending = this.ascending(sortKey);
    return sortDir === 'asc' ? ascending : descending(ascending, valueOf(sortKey, this.language));
  }

  inLanguage(language: UiLanguage): ShelfOrder {
    return language === this.language ? this : new ShelfOrder(this.entries, language);
  }

  withChanges(removed: Entries, added: Entries): ShelfOrder {
    if (removed.length + added.length > MOVE_LIMIT) {
      const gone = new Set(removed);
      const kept = this.entries.filter((entry) => !gone.has(entry));
      return new ShelfOrder(kept.concat(added), this.language);
    }
    this.ascending('title');
    const orders = new Map<SortKey, Entries>();
    for (const [sortKey, before] of this.ascendingBy) {
      const compare = this.comparing(sortKey);
      const after = before.slice();
      for (const entry of removed) after.splice(positionIn(after, entry, compare), 1);
      for (const entry of added) after.splice(positionIn(after, entry, compare), 0, entry);
      orders.set(sortKey, after);
    }
    return new ShelfOrder(orders.get('title') ?? [], this.language, orders);
  }

  private ascending(sortKey: SortKey): Entries {
    const order = this.ascendingBy.get(sortKey) ?? this.entries.toSorted(this.comparing(sortKey));
    this.ascendingBy.set(sortKey, order);
    return order;
  }

  private comparing(sortKey: SortKey): Compare {
    const value = valueOf(sortKey, this.language);
    const title = valueOf('title', this.language);
    return (a, b) =>
      compareValues(value(a), value(b)) ||
      compareValues(title(a), title(b)) ||
      compareValues(a.id, b.id);
  }
}
