import { type Book, type BookFields, BOUGHT } from '#models/book/book';
import { type BookChange, entriesOf, fieldsToFill } from '#models/book/book-change';

/** A wish has these from the first publication or another edition, not from the one in hand. */
const EDITION_FACTS: (keyof BookFields)[] = [
  'isbn13',
  'publisher',
  'publishedYear',
  'language',
  'sourceRef',
];

function boughtFields(wish: Book, bought: Partial<BookFields>): Partial<BookFields> {
  const isOtherEdition = Boolean(bought.isbn13) && bought.isbn13 !== wish.isbn13;
  const facts = entriesOf(bought).filter(
    ([key, value]) => isOtherEdition && EDITION_FACTS.includes(key) && value !== null,
  );
  return {
    ...fieldsToFill(wish, bought),
    ...Object.fromEntries(facts),
    ...BOUGHT,
    authors: wish.authors.length > 0 ? wish.authors : (bought.authors ?? []),
    shelfLocation: bought.shelfLocation ?? wish.shelfLocation,
  };
}

/** "I bought it" with no form between: the wish is filled in from an edition, and shelved. */
export function boughtWish(bought: Partial<BookFields>, collectionIds: string[] = []): BookChange {
  return { fields: (wish) => boughtFields(wish, bought), joinCollectionIds: collectionIds };
}
