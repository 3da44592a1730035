import type { Book, BookFields } from '#models/book/book';
import { entriesOf, isBlank, isSame, withoutBlanks } from '#models/book/book-change';
import { samePerson } from '#models/text/same-person';
import { fold } from '#models/text/text';
import { haveNameInCommon } from './doubles';
import type { Edition } from './edition';

type Details = Partial<BookFields>;

/** Every book has these. A blank series, subtitle or translator may well be right. */
const EXPECTED = [
  'authors',
  'publisher',
  'publishedYear',
  'language',
  'format',
  'description',
  'mainCoverId',
] as const;

export function lacksDetails(book: Book): boolean {
  const lacksPages = book.pageCount === null && book.format !== 'audiobook';
  return book.isbn13 !== null && (lacksPages || EXPECTED.some((key) => isBlank(book[key])));
}

function isPrintedIn({ fields, lastYear }: Edition, year: number | null): boolean {
  const first = fields.publishedYear;
  return year !== null && first !== null && first <= year && year <= (lastYear ?? first);
}

/** Of the cards for a book's ISBN, those that may be the reader's copy. */
export function cardsFor(book: BookFields, cards: readonly Edition[]): Edition[] {
  const named = cards.filter(({ fields }) => haveNameInCommon(book, fields));
  const byPages = named.filter(({ fields }) => fields.pageCount === book.pageCount);
  const byYear = named.filter((card) => isPrintedIn(card, book.publishedYear));
  return [byPages, byYear].find(({ length }) => length > 0) ?? named;
}

/** Nobody picks a card here, so a field on which the cards disagree is null. */
function agreedDetails(cards: readonly Edition[]): Details {
  const agreed = new Map<string, unknown>();
  for (const [key, value] of cards.flatMap(({ fields }) => entriesOf(withoutBlanks(fields)))) {
    agreed.set(key, agreed.has(key) && !isSame(agreed.get(key), value) ? null : value);
  }
  return { ...Object.fromEntries(agreed), sourceRef: cards[0]?.fields.sourceRef };
}

/** Leaves out what the book says in another place, and what would contradict it. */
function fitting(book: BookFields, offered: Details): Details {
  const { subtitle, contributors, pageCount, originalYear } = offered;
  const isAuthor = (name: string): boolean => book.authors.some((one) => samePerson(one, name));
  const isEarlier = (originalYear ?? 0) < (book.publishedYear ?? Infinity);
  return {
    ...offered,
    subtitle: fold(book.title).includes(fold(subtitle ?? '')) ? null : subtitle,
    contributors: contributors?.filter(({ name }) => !isAuthor(name)),
    pageCount: book.format === 'audiobook' ? null : pageCount,
    originalYear: isEarlier ? originalYear : undefined,
  };
}

/** What the cards, and then an edition's own record, add to the blank fields of a book. */
export function missingDetails(
  book: BookFields,
  cards: readonly Edition[],
  late: Details,
): Details {
  const offered = withoutBlanks(fitting(book, { ...late, ...agreedDetails(cards) }));
  const added = entriesOf(offered).filter(([key]) => isBlank(book[key]));
  // A source that gave nothing is not named.
  return added.some(([key]) => key !== 'sourceRef') ? Object.fromEntries(added) : {};
}
