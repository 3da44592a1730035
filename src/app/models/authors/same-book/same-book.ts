import type { Book, Format } from '#models/book/book';
import { personKey, samePerson, surnameOf } from '#models/text/same-person';
import { type Titled, type TitleParts, titlePartsOf } from './title-parts';

/** `perhaps` is worded as a doubt, and never hides, skips or blocks anything. */
export type Sameness = 'same' | 'perhaps' | 'different';

/** A book, a catalog entry or an edition's fields. Without an ISBN it stands for any edition. */
export type BookIdentity = Titled & Partial<Pick<Book, 'authors' | 'isbn13'>>;

/** A book as the rule reads it. */
export interface Traits extends TitleParts {
  authors: readonly string[];
  isbn13: string | null;
}

export function traitsOf(book: BookIdentity): Traits {
  return { ...titlePartsOf(book), authors: book.authors ?? [], isbn13: book.isbn13 ?? null };
}

function byTitle(a: Traits, b: Traits): Sameness {
  if (a.whole === b.whole) return a.remark === b.remark ? 'same' : 'perhaps';
  return a.shortForms.includes(b.whole) || b.shortForms.includes(a.whole) ? 'perhaps' : 'different';
}

/** Compares a book that has a number with one that has none. */
function byLoneNumber({ volume, numberUnderTitle, shortForms }: Traits): Sameness {
  // A subtitle may name the volume as well as the number does.
  if (volume) return volume === '1' || shortForms.length > 0 ? 'perhaps' : 'different';
  return numberUnderTitle === null || numberUnderTitle === '1' ? 'same' : 'perhaps';
}

function byNumber(a: Traits, b: Traits): Sameness {
  if (a.numbers.length === 0) return byLoneNumber(b);
  if (b.numbers.length === 0) return byLoneNumber(a);
  // The volumes of a split novel share their place in a series.
  if (a.volume && b.volume) return a.volume === b.volume ? 'same' : 'different';
  if (!a.numbers.some((number) => b.numbers.includes(number))) return 'different';
  const volume = a.volume ?? b.volume;
  return !volume || [a, b].every(({ numbers }) => numbers.includes(volume)) ? 'same' : 'perhaps';
}

function inAnyOrder(name: string): string {
  return personKey(name).split(' ').sort().join(' ');
}

function byAuthor({ authors: ofA }: Traits, { authors: ofB }: Traits): Sameness {
  if (ofA.length === 0 || ofB.length === 0) return ofA.length === ofB.length ? 'same' : 'perhaps';
  const anyPair = (test: (a: string, b: string) => boolean): boolean =>
    ofA.some((a) => ofB.some((b) => test(a, b) || test(b, a)));
  if (anyPair((a, b) => a === b || samePerson(a, b) || inAnyOrder(a) === inAnyOrder(b)))
    return 'same';
  return anyPair((a, b) => personKey(a) === surnameOf(b)) ? 'perhaps' : 'different';
}

export function compareTraits(a: Traits, b: Traits): Sameness {
  if (a.isbn13 && b.isbn13) return a.isbn13 === b.isbn13 ? 'same' : 'different';
  let answer: Sameness = 'same';
  for (const compare of [byTitle, byNumber, byAuthor]) {
    const sameness = compare(a, b);
    if (sameness === 'different') return sameness;
    if (sameness === 'perhaps') answer = sameness;
  }
  return answer;
}

/** Two ISBNs settle it. Otherwise title, volume and author must agree, and any doubt stays one. */
export function sameBook(a: BookIdentity, b: BookIdentity): Sameness {
  return compareTraits(traitsOf(a), traitsOf(b));
}

type Copy = Pick<Book, 'isbn13'> & { format?: Format | null };

/** The paperback is not the audiobook, unless an ISBN says so. */
export function isOtherFormat(a: Copy, b: Copy): boolean {
  return Boolean(a.format && b.format && a.format !== b.format && !(a.isbn13 && b.isbn13));
}
