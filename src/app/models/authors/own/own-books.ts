import type { CatalogEntry } from '#models/catalog/catalog-entry';
import type { EntryTest } from '#models/catalog/search/search';
import { memoized } from '#models/text/memoized';
import { fold } from '#models/text/text';
import { BookIndex } from '../same-book/book-index';
import { samePerson, surnameOf } from '../same-person';
import { identitiesOf, type Work } from '../work';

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

export interface MarkedWork {
  work: Work;
  /** The reader's edition of it, if there is one. */
  book: CatalogEntry | null;
  /** Failing that, a book that may be one. */
  doubt: CatalogEntry | null;
}

/** `works` are all that is known of one author. A book on the shelf goes before a wish. */
export function markOwnWorks(works: readonly Work[], books: readonly CatalogEntry[]): MarkedWork[] {
  const index = BookIndex.of(books.toSorted((a, b) => Number(b.owned) - Number(a.owned)));
  const found = works.map((work) => ({
    work,
    matches: index.matches(...identitiesOf(work, work.fields.authors.slice(0, 1))),
  }));
  const sure = found
    .flatMap(({ matches }) => matches)
    .filter(({ sameness }) => sameness === 'same');
  // A book that is known to be one of the works raises no doubt about the others.
  const placed = new Set(sure.map(({ item }) => item));
  return found.map(({ work, matches }) =>
    matches[0]?.sameness === 'same'
      ? { work, book: matches[0].item, doubt: null }
      : { work, book: null, doubt: matches.find(({ item }) => !placed.has(item))?.item ?? null },
  );
}
