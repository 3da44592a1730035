import { type MarkedWork, markOwnWorks } from '#models/authors/own/own-books';
import { samePerson } from '#models/text/same-person';
import { identitiesOf, indexOfWorks, type Work } from '#models/authors/work';
import type { CatalogEntry } from '#models/catalog/catalog-entry';
import type { FavouriteAuthor } from './favourite-authors';

/** By author and titles, since each source has its own ids. */
interface DismissedWork {
  id: string;
  author: string;
  titles: string[];
}

export interface Suggestion extends Pick<MarkedWork, 'work' | 'doubt'> {
  author: FavouriteAuthor;
}

/** The works that are neither in the library, in any edition, nor dismissed. A doubt hides none. */
export function unknownWorks(
  works: readonly Work[],
  ownBooks: readonly CatalogEntry[],
  dismissed: readonly DismissedWork[],
): MarkedWork[] {
  const names = [...new Set(works.flatMap(({ fields }) => fields.authors))];
  const unwanted = indexOfWorks(
    dismissed.filter(({ author }) => names.some((name) => samePerson(author, name))),
  );
  return markOwnWorks(works, ownBooks).filter(
    ({ work, book }) => !book && !unwanted.findSame(...identitiesOf(work)),
  );
}

/** Each author's first work, then each one's second, and so on. A joint work comes once. */
export function mixed(byAuthor: readonly Suggestion[][], rounds: number): Suggestion[] {
  const byWork = new Map<string, Suggestion>();
  for (let round = 0; round < rounds; round++) {
    for (const suggestion of byAuthor.flatMap((list) => list[round] ?? [])) {
      if (!byWork.has(suggestion.work.id)) byWork.set(suggestion.work.id, suggestion);
    }
  }
  return [...byWork.values()];
}

/** Cards keep their places, so that none moves under a finger. New ones go to the end. */
export function withCardsInPlace(
  shown: readonly Suggestion[],
  offered: readonly Suggestion[],
  mayStay: (workId: string) => boolean,
): Suggestion[] {
  const cards = new Map(
    shown.filter(({ work }) => mayStay(work.id)).map((card) => [card.work.id, card]),
  );
  for (const card of offered) cards.set(card.work.id, card);
  return [...cards.values()];
}
