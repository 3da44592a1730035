import type { Standing } from '#models/book/standing';
import type { CatalogEntry } from './catalog-entry';

/** How packs that were read anew differ from those in memory. An unchanged entry stays itself. */
export class CatalogChanges {
  readonly removed: CatalogEntry[] = [];
  readonly added: CatalogEntry[] = [];
  /** Only their standing has changed. */
  readonly replaced = new Map<CatalogEntry, CatalogEntry>();

  withEntries(known: readonly CatalogEntry[], stored: readonly CatalogEntry[]): CatalogEntry[] {
    const before = new Map(known.map((entry) => [entry.id, entry]));
    const after = stored.map((entry) => {
      const old = before.size > 0 ? before.get(entry.id) : undefined;
      if (old?.revision === entry.revision && before.delete(entry.id)) return old;
      this.added.push(entry);
      return entry;
    });
    this.removed.push(...before.values());
    return after;
  }

  /** Both lists hold the same books in the same order. */
  withStandings(known: readonly CatalogEntry[], stored: readonly Standing[]): CatalogEntry[] {
    return known.map((old, at) => {
      if (old.revision === stored[at]?.revision) return old;
      const entry = Object.assign({}, old, stored[at]);
      this.replaced.set(old, entry);
      return entry;
    });
  }
}
