import type { CatalogEntry } from '#models/catalog/catalog-entry';
import type { EntryTest } from '#models/catalog/search/search';
import { memoized } from '#models/text/memoized';
import { fold } from '#models/text/text';
import { samePerson, surnameOf } from './same-person';
import { TitleIndex } from './same-work';
import type { Work } from './work';

/** The search text is folded already, so only the few names that it points to are compared. */
export function authorTest(name: string): EntryTest {
  const surname = surnameOf(name);
  const isMeant = memoized((other) => samePerson(name, other));
  const word = ` ${surname} `;
  const isInText = ` ${fold(name)} `.includes(word) && isMeant(name);
  return (entry) =>
    (!isInText && entry.authors.includes(name)) ||
    (entry.searchText.slice(0, entry.namesLength).includes(surname) &&
      `${entry.searchText} `.includes(word) &&
      entry.authors.some(isMeant));
}

interface MarkedWork {
  work: Work;
  /** The reader's edition of it, if there is one. */
  book: CatalogEntry | null;
}

/** For the reader's books by one author. One on the shelf goes before a wish. */
export function titleIndexOf(books: readonly CatalogEntry[]): TitleIndex<CatalogEntry> {
  const ownedFirst = books.toSorted((a, b) => Number(b.owned) - Number(a.owned));
  return new TitleIndex(ownedFirst, ({ title }) => [title]);
}

export function markOwnWorks(works: readonly Work[], books: readonly CatalogEntry[]): MarkedWork[] {
  const index = titleIndexOf(books);
  return works.map((work) => ({ work, book: index.find(work.titles) ?? null }));
}
