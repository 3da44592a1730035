/** An author, a series, a shelf or the like, with the number of its books. */
export interface NamedCount {
  /** Unique in its list. */
  key: string;
  name: string;
  count: number;
}
