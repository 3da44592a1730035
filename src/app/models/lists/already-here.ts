import { samePerson } from '#models/authors/same-person';
import { TitleIndex } from '#models/authors/same-work';
import type { BookFields } from '#models/book/book';
import type { CatalogEntry } from '#models/catalog/catalog-entry';
import { fold } from '#models/text/text';

export type KnownBook = Pick<CatalogEntry, 'title' | 'authors' | 'isbn13' | 'searchText'>;
type Newcomer = Pick<BookFields, 'title' | 'subtitle' | 'authors' | 'isbn13'>;

const VOLUME = /\b(?:vol(?:umen?)?|band|bd|tom[eo]|part(?:i?e)?|teil) (\w+)/;
const FIRST = /^(?:0*1|i|one|eins|un|uno)$/;

/** What tells the volumes of one work apart. */
function volumeMarks(title: string): { numbers: string; isLaterVolume: boolean } {
  const words = fold(title);
  const volume = VOLUME.exec(words)?.[1];
  const numbers = words.match(/\d+|\b[ivx]+$/g)?.join() ?? volume ?? '';
  return { numbers, isLaterVolume: volume !== undefined && !FIRST.test(volume) };
}

/** The title rule passes over brackets and subtitles, where a volume's number may stand. */
function sameVolume(a: ReturnType<typeof volumeMarks>, b: typeof a): boolean {
  return a.numbers && b.numbers ? a.numbers === b.numbers : !a.isLaterVolume && !b.isLaterVolume;
}

function shareAuthor(a: string[], b: string[]): boolean {
  return a.join() === b.join() || a.some((one) => b.some((other) => samePerson(one, other)));
}

/** A book is here with the same ISBN or, where one of the two has none, title and author. */
export function alreadyHereTest(library: readonly KnownBook[]): (book: Newcomer) => boolean {
  if (library.length === 0) return () => false;
  const isbns = new Set(library.map(({ isbn13 }) => isbn13));
  const titles = new TitleIndex(
    library.map((book) => ({ ...book, marks: volumeMarks(book.title) })),
    ({ title }) => [title],
  );
  return ({ title, subtitle, authors, isbn13 }) => {
    if (isbn13 && isbns.has(isbn13)) return true;
    const marks = volumeMarks(title);
    // The catalog has a subtitle only as a part of its search text.
    const volume = VOLUME.exec(fold(subtitle ?? ''))?.[0];
    const match = titles.find(
      [title],
      (known) =>
        !(isbn13 && known.isbn13) &&
        sameVolume(marks, known.marks) &&
        (!volume || `${known.searchText} `.includes(`${volume} `)) &&
        shareAuthor(authors, known.authors),
    );
    return match !== undefined;
  };
}
