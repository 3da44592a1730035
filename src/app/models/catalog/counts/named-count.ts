/** An author, a series, a shelf or the like, with the number of its books. */
export interface NamedCount {
  /** Unique in its list. */
  key: string;
  name: string;
  count: number;
  /** A second line, such as a name's other spellings. */
  note?: string;
}

/** Equal counts keep their order. */
export function mostFirst<Item extends NamedCount>(items: readonly Item[]): Item[] {
  return items.toSorted((a, b) => b.count - a.count);
}

/** For sort keys that are right with `<`, which is many times quicker than a collator. */
export function sortedByText<Item>(items: readonly Item[], textOf: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, text: textOf(item) }))
    .sort((a, b) => Number(a.text > b.text) - Number(a.text < b.text))
    .map(({ item }) => item);
}
