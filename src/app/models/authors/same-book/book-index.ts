import { addToGroup } from '#models/storage/groups';
import { lastNamesOf, nameWords } from '../same-person';
import { type BookIdentity, compareTraits, type Traits, traitsOf } from './same-book';

export interface Match<Item> {
  item: Item;
  sameness: 'same' | 'perhaps';
}

interface Filed<Item> {
  item: Item;
  traits: Traits;
  place: number;
}

/** What tells books of one title apart. A book that has no such value may match any. */
interface Facet {
  filedUnder: (traits: Traits) => readonly string[];
  soughtUnder: (traits: Traits) => readonly string[];
}

const FACETS: Facet[] = [
  { filedUnder: ({ numbers }) => numbers, soughtUnder: ({ numbers }) => numbers },
  {
    filedUnder: ({ authors }) => authors.flatMap(lastNamesOf),
    soughtUnder: ({ authors }) => authors.flatMap(nameWords),
  },
  {
    filedUnder: ({ isbn13 }) => (isbn13 ? [isbn13] : []),
    soughtUnder: ({ isbn13 }) => (isbn13 ? [isbn13] : []),
  },
];
const NO_VALUE = '';
/** From so many books of one title on, it pays to file them by facet. */
const CROWD = 16;

/** Many books with one title, such as "Poems" or the volumes of a long series. */
class Crowd<Item> {
  private readonly facets = FACETS.map((facet) => ({
    ...facet,
    byValue: new Map<string, Filed<Item>[]>(),
  }));
  private filedCount = 0;

  /** `books` may grow between two questions. */
  constructor(private readonly books: Filed<Item>[]) {}

  candidatesFor(traits: Traits): Filed<Item>[] {
    this.fileNewBooks();
    const size = (groups: Filed<Item>[][]): number =>
      groups.reduce((sum, { length }) => sum + length, 0);
    let fewest = [this.books];
    for (const { soughtUnder, byValue } of this.facets) {
      const values = soughtUnder(traits);
      const groups = [...values, NO_VALUE].map((value) => byValue.get(value) ?? []);
      if (values.length > 0 && size(groups) < size(fewest)) fewest = groups;
    }
    return fewest.flat();
  }

  private fileNewBooks(): void {
    for (const book of this.books.slice(this.filedCount)) {
      for (const { filedUnder, byValue } of this.facets) {
        const values = filedUnder(book.traits);
        for (const value of values.length > 0 ? values : [NO_VALUE])
          addToGroup(byValue, value, book);
      }
    }
    this.filedCount = this.books.length;
  }
}

/** Answers as `sameBook` does, but compares a book only with the few that can match it. */
export class BookIndex<Item> {
  private readonly byIsbn = new Map<string, Filed<Item>[]>();
  private readonly byWholeTitle = new Map<string, Filed<Item>[]>();
  private readonly byShortForm = new Map<string, Filed<Item>[]>();
  private readonly crowds = new Map<Filed<Item>[], Crowd<Item>>();
  private size = 0;

  static of<Item extends BookIdentity>(books: Iterable<Item>): BookIndex<Item> {
    const index = new BookIndex<Item>();
    for (const book of books) index.add(book, book);
    return index;
  }

  /** An item may go by several titles. */
  add(item: Item, ...identities: BookIdentity[]): void {
    for (const traits of identities.map(traitsOf)) {
      const filed = { item, traits, place: this.size++ };
      if (traits.isbn13) addToGroup(this.byIsbn, traits.isbn13, filed);
      addToGroup(this.byWholeTitle, traits.whole, filed);
      for (const form of traits.shortForms) addToGroup(this.byShortForm, form, filed);
    }
  }

  /** Each item once: those with the ISBN, the other sure ones, then the doubts, each as added. */
  matches(...identities: BookIdentity[]): Match<Item>[] {
    const found = identities.map(traitsOf).flatMap((traits) =>
      this.candidatesFor(traits).flatMap(({ item, place, traits: other }) => {
        const sameness = compareTraits(traits, other);
        const rank = sameness === 'perhaps' ? 2 : traits.isbn13 && other.isbn13 ? 0 : 1;
        return sameness === 'different' ? [] : { item, sameness, rank, place };
      }),
    );
    const byItem = new Map<Item, Match<Item>>();
    for (const { item, sameness } of found.sort((a, b) => a.rank - b.rank || a.place - b.place))
      if (!byItem.has(item)) byItem.set(item, { item, sameness });
    return [...byItem.values()];
  }

  /** The best match. */
  find(...identities: BookIdentity[]): Match<Item> | undefined {
    return this.matches(...identities)[0];
  }

  /** The best match, if there is no doubt about it. */
  findSame(...identities: BookIdentity[]): Item | undefined {
    const match = this.find(...identities);
    return match?.sameness === 'same' ? match.item : undefined;
  }

  private candidatesFor(traits: Traits): Filed<Item>[] {
    const byTitle = [
      this.byShortForm.get(traits.whole),
      ...[traits.whole, ...traits.shortForms].map((form) => this.byWholeTitle.get(form)),
    ].flatMap((books = []) =>
      books.length < CROWD ? books : this.crowdOf(books).candidatesFor(traits),
    );
    return byTitle.concat(this.byIsbn.get(traits.isbn13 ?? NO_VALUE) ?? []);
  }

  private crowdOf(books: Filed<Item>[]): Crowd<Item> {
    const crowd = this.crowds.get(books) ?? new Crowd(books);
    this.crowds.set(books, crowd);
    return crowd;
  }
}
