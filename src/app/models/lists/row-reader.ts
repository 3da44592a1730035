import { BOOK_LIMITS, type BookFields, type ReadingDates } from '#models/book/book';
import { COLLECTION_NAME_LIMIT, distinctNames } from '#models/book/collection';
import type { Message } from '#models/text/message';
import { clip, tidyLine, tidyParagraphs } from '#models/text/text';
import { keyOf, type Role } from './columns';
import { type DayOrder, readDay } from './cells/days';
import { readIsbn, readPages, readRating, readYear, ROUNDED_ISBN } from './cells/numbers';
import { placeReadings, splitReadings } from './cells/readings';
import { type Cell, excerpt, type Sheet } from './sheet';
import type { Row } from './table';
import { readLanguage, readYesOrNo, type StatusWord, statusWord } from './cells/words';

export interface ListedBook {
  fields: Omit<BookFields, 'mainCoverId' | 'sourceRef'>;
  addedAt: string | null;
  collections: string[];
}

/** What a row says about having the book. Null where it is silent. */
export interface Possession {
  owned: boolean | null;
  wishlist: boolean | null;
  isToRead: boolean;
}

interface RowRules {
  sheet: Sheet;
  orderByColumn: Map<number, DayOrder>;
  notFinishedName: string;
}

/** Reads one row into a book that is within every limit. A bad cell costs only that cell. */
export class RowReader {
  /** What was left out or shortened. */
  readonly losses: Message[] = [];
  private readonly isOwnExport;

  constructor(
    private readonly rules: RowRules,
    private readonly row: Row,
  ) {
    this.isOwnExport = rules.sheet.app.unescape !== undefined;
  }

  /** Null if the row has no title. Owned and wishlist are still to be settled. */
  read(): { book: ListedBook; possession: Possession } | null {
    const title = this.line('title', BOOK_LIMITS.title);
    if (!title) return null;
    const { word, collections } = this.groups();
    const rating = this.value('rating', readRating);
    const details = {
      title,
      subtitle: this.line('subtitle', BOOK_LIMITS.subtitle),
      authors: this.authors(),
      isbn13: this.value('isbn', readIsbn),
      publisher: this.line('publisher', BOOK_LIMITS.publisher),
      publishedYear: this.value('year', readYear),
      language: this.value('language', readLanguage),
      pageCount: this.value('pages', readPages),
      description: this.paragraphs('description', BOOK_LIMITS.description),
      owned: false,
      wishlist: false,
      rating: rating === 0 && !this.isOwnExport ? null : rating,
      shelfLocation: this.line('shelf', BOOK_LIMITS.shelfLocation),
      notes: this.paragraphs('notes', BOOK_LIMITS.notes),
    };
    const fields = Object.assign(details, this.readings(word));
    const possession = {
      owned: this.value('owned', readYesOrNo),
      wishlist: word === 'wished' || this.value('wishlist', readYesOrNo),
      isToRead: word === 'toRead',
    };
    return {
      book: { fields, addedAt: this.day(this.cells('addedAt')[0]), collections },
      possession,
    };
  }

  private cells(role: Role): Cell[] {
    return this.rules.sheet.cells(this.row, role);
  }

  private lose(key: string, { column, text }: Cell, limit = 0): null {
    const params = { column: this.rules.sheet.nameOf(column), value: excerpt(text), limit };
    this.losses.push({ key, params });
    return null;
  }

  private fit(cell: Cell, text: string, limit: number): string {
    const clipped = clip(text, limit);
    if (clipped !== text) this.lose('lists.shortened', cell, limit);
    return clipped;
  }

  private line(role: Role, limit: number): string | null {
    const [cell] = this.cells(role);
    return (cell && this.fit(cell, tidyLine(cell.text), limit)) || null;
  }

  private paragraphs(role: Role, limit: number): string | null {
    const cells = this.cells(role);
    const [last, text] = [cells.at(-1), cells.map((cell) => cell.text).join('\n\n')];
    return last ? this.fit(last, tidyParagraphs(text), limit) : null;
  }

  /** The first value that one of the role's cells gives. */
  private value<T>(role: Role, read: (text: string) => T | null | undefined): T | null {
    let bad: Cell | undefined;
    for (const cell of this.cells(role)) {
      const value = read(cell.text.trim());
      if (value === undefined) bad ??= cell;
      else if (value !== null) return value;
    }
    if (!bad) return null;
    const isRounded = role === 'isbn' && ROUNDED_ISBN.test(bad.text);
    return this.lose(isRounded ? 'lists.roundedIsbn' : 'lists.badCell', bad);
  }

  private day(cell: Cell | undefined): string | null {
    if (!cell?.text) return null;
    const order = this.rules.orderByColumn.get(cell.column) ?? 'dayFirst';
    return readDay(cell.text.trim(), order) ?? this.lose('lists.badDate', cell);
  }

  private items(cells: Cell[], split: (text: string) => string[], limit: number): string[] {
    return cells.flatMap((cell) =>
      split(cell.text).flatMap((item) => this.fit(cell, tidyLine(item), limit) || []),
    );
  }

  private authors(): string[] {
    const [[given], cells] = [this.cells('givenName'), this.cells('authors')];
    if (given) cells[0] = { ...given, text: `${given.text} ${cells[0]?.text ?? ''}` };
    const all = this.items(cells, this.rules.sheet.app.authors, BOOK_LIMITS.author);
    const names = this.isOwnExport ? all : [...new Set(all)];
    const limit = BOOK_LIMITS.authors;
    if (names.length > limit) this.losses.push({ key: 'lists.tooManyAuthors', params: { limit } });
    return names.slice(0, limit);
  }

  /** Apps keep the status among the shelves, and the reader's own shelves in the status. */
  private groups(): { word: StatusWord | undefined; collections: string[] } {
    const { sheet, notFinishedName } = this.rules;
    const [status] = this.cells('status');
    const answer = status && readYesOrNo(status.text);
    const stated =
      answer === undefined ? status && statusWord(status.text) : answer ? 'read' : 'unread';
    const shelves = [
      ...this.items(status && !stated ? [status] : [], (text) => [text], COLLECTION_NAME_LIMIT),
      ...this.items(this.cells('collections'), sheet.app.collections, COLLECTION_NAME_LIMIT),
    ];
    const isGivenUp = (name: string): boolean =>
      !this.isOwnExport && statusWord(name) === 'notFinished';
    const word = stated !== 'reading' && shelves.some(isGivenUp) ? 'notFinished' : stated;
    const repeatsStatus = (name: string): boolean =>
      !this.isOwnExport && stated !== undefined && keyOf(name) === keyOf(status?.text ?? '');
    const names = shelves.filter((name) => !repeatsStatus(name) && !isGivenUp(name));
    if (word === 'notFinished' || shelves.some(isGivenUp)) names.push(notFinishedName);
    return { word, collections: distinctNames(names) };
  }

  private readings(word: StatusWord | undefined): ReturnType<typeof placeReadings> {
    const listed = this.cells('readings').flatMap(({ column, text }) => {
      const periods = splitReadings(text);
      const limit = BOOK_LIMITS.earlierReadings - Number(!this.isOwnExport);
      if (periods.length > limit)
        this.losses.push({ key: 'lists.tooManyReadings', params: { limit } });
      return periods.slice(-limit).map(([start = '', finish = '']): ReadingDates => ({
        startedAt: this.day({ column, text: start }),
        finishedAt: this.day({ column, text: finish }),
      }));
    });
    const [[start], [finish]] = [this.cells('startedAt'), this.cells('finishedAt')];
    const latest = { startedAt: this.day(start), finishedAt: this.day(finish) };
    // "2019" or "yes" is no day, but it says that the book was read.
    const said =
      word ?? (finish && (readYesOrNo(finish.text) ?? /\d/.test(finish.text)) ? 'read' : undefined);
    return placeReadings(said, listed, latest, this.isOwnExport);
  }
}
