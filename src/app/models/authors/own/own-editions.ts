import type { CatalogEntry } from '#models/catalog/catalog-entry';
import type { EntryTest } from '#models/catalog/search/search';
import { memoized } from '#models/text/memoized';
import { BookIndex, type Match } from '../same-book/book-index';
import type { BookIdentity } from '../same-book/same-book';
import { tellingWords } from '../same-book/title-parts';
import { lastNamesOf } from '../same-person';

/** A book of the library that is, or may be, an edition of the one in question. */
export type OwnEdition = Match<CatalogEntry>;

/** Each name costs a pass through the library, and an anthology has twenty. */
const NAMES_ASKED = 3;

function mentions({ searchText, namesLength }: CatalogEntry, word: string): boolean {
  const at = searchText.indexOf(word);
  return at >= 0 && at < namesLength;
}

/** Passes every book that has an author of that name in any spelling, and a few others. */
export function mayBeBy(name: string): EntryTest {
  const words = lastNamesOf(name);
  return (entry) => words.some((word) => mentions(entry, word)) || entry.authors.includes(name);
}

/** For a few questions to a large library: the search text leaves few books to compare. */
export class OwnEditionFinder {
  private readonly byLastName = memoized((word) =>
    this.entries.filter((entry) => entry.authors.length === 0 || mentions(entry, word)),
  );

  constructor(private readonly entries: readonly CatalogEntry[]) {}

  /** Those with its ISBN, the other sure ones, then the doubts. Of equals, the owned go first. */
  find(book: BookIdentity): OwnEdition[] {
    const candidates = this.candidatesFor(book).sort((a, b) => Number(b.owned) - Number(a.owned));
    const copies = book.isbn13 ? this.entries.filter(({ isbn13 }) => isbn13 === book.isbn13) : [];
    const others = BookIndex.of(candidates.filter((entry) => !copies.includes(entry)));
    return [
      ...copies.map((item): OwnEdition => ({ item, sameness: 'same' })),
      ...others.matches({ ...book, isbn13: null }),
    ];
  }

  private candidatesFor(book: BookIdentity): CatalogEntry[] {
    const names = (book.authors ?? []).slice(0, NAMES_ASKED).flatMap(lastNamesOf);
    const byAuthor = names.length > 0 ? names.flatMap(this.byLastName) : this.entries;
    const words = tellingWords(book);
    return [...new Set(byAuthor.filter((entry) => words.some((word) => mentions(entry, word))))];
  }
}
