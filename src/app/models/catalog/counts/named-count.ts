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
