import { sortedByText } from '#models/text/sorted-by-text';
import type { CatalogEntry } from '../catalog-entry';
import type { Facet } from './facets';
import type { NamedCount } from './named-count';

type Spelling = [name: string, count: number];

const BOOKS_PER_STEP = 100;

/** Under its commonest spelling, with the others as its note. */
function joined(key: string, spellings: Spelling[]): NamedCount {
  const [name = '', ...others] = spellings.sort(([, a], [, b]) => b - a).map(([one]) => one);
  const count = spellings.reduce((sum, [, books]) => sum + books, 0);
  return { key, name, count, note: others.join(' · ') };
}

/** Counts the books under each name. After the first time, it counts only those that changed. */
export class NameCounter {
  private readonly counted: CatalogEntry[] = [];
  private readonly countBySpelling = new Map<string, number>();
  private listed: NamedCount[] | null = null;

  constructor(private readonly facet: Facet) {}

  /** By name. It is the same list for as long as no count changes. */
  list(entries: readonly CatalogEntry[]): NamedCount[] {
    Array.from(this.steps(entries));
    return (this.listed ??= this.sorted());
  }

  /** Does the counting for `list` in short steps. It may be given up after any of them. */
  *steps(entries: readonly CatalogEntry[]): Generator<void> {
    for (const gone of this.counted.splice(entries.length)) this.replace(gone, undefined);
    for (let at = 0, changed = 0; at < entries.length; at++) {
      const entry = entries[at] as CatalogEntry;
      if (entry === this.counted[at]) continue;
      this.replace(this.counted[at], entry);
      this.counted[at] = entry;
      if (++changed % BOOKS_PER_STEP === 0) yield;
    }
  }

  private replace(old: CatalogEntry | undefined, next: CatalogEntry | undefined): void {
    const before = old ? this.facet.namesOf(old) : [];
    const after = next ? this.facet.namesOf(next) : [];
    if (before.length === after.length && before.every((name, at) => name === after[at])) return;
    for (const name of before) this.add(name, -1);
    for (const name of after) this.add(name, 1);
    this.listed = null;
  }

  private add(name: string, books: number): void {
    const known = this.countBySpelling.get(name) ?? 0;
    if (known === 0) this.prepareKeys(name);
    if (known + books === 0) this.countBySpelling.delete(name);
    else this.countBySpelling.set(name, known + books);
  }

  /** Keys are slow to work out and then remembered, so this keeps them out of the one long sort. */
  private prepareKeys(name: string): void {
    this.facet.keyOf(name);
    this.facet.sortKeyOf(name);
  }

  private sorted(): NamedCount[] {
    const spellingsByKey = new Map<string, Spelling[]>();
    for (const spelling of this.countBySpelling) {
      const key = this.facet.keyOf(spelling[0]);
      spellingsByKey.set(key, [...(spellingsByKey.get(key) ?? []), spelling]);
    }
    const counts = [...spellingsByKey].map(([key, spellings]) => joined(key, spellings));
    return sortedByText(counts, ({ name }) => this.facet.sortKeyOf(name));
  }
}
